import {Row} from '../layout/Row.js';
import {Chip} from '../selectors/Chip.js';
import {FieldFrame} from './FieldFrame.js';

function toggleValue(values, value) {
  return values.includes(value) ? values.filter(other => other !== value) : [...values, value];
}

/** With `isMultiple`, `value` is an array. */
export function ChoiceChips({label, options, value, onChange, isMultiple = false, error, hint}) {
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <Row gap="sm" isWrapping>
        {options.map(option => (
          <Chip
            key={String(option.value)}
            label={option.label}
            role={isMultiple ? 'checkbox' : 'radio'}
            isSelected={isMultiple ? value.includes(option.value) : value === option.value}

            onPress={() => onChange(isMultiple ? toggleValue(value, option.value) : option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
