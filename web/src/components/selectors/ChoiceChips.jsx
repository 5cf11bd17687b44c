import {useId} from 'react';
import {Icon} from '../display/Icon.jsx';
import classes from './ChoiceChips.module.css';

/** Radio buttons, or with `isMultiple` checkboxes, drawn as chips. */
export function ChoiceChips({options, value, onChange, isMultiple = false, ...groupProps}) {
  const name = useId();
  const isChecked = option => (isMultiple ? value.includes(option.value) : value === option.value);

  function selectOption(option) {
    if (!isMultiple) onChange(option.value);
    else if (isChecked(option)) onChange(value.filter(entry => entry !== option.value));
    else onChange([...value, option.value]);
  }

  return (
    <div className={classes.chips} role={isMultiple ? 'group' : 'radiogroup'} {...groupProps}>
      {options.map(option => (
        <label key={option.value} className={classes.chip}>
          <input
            type={isMultiple ? 'checkbox' : 'radio'}
            name={name}
            checked={isChecked(option)}

            onChange={() => selectOption(option)}
          />
          {isMultiple && <Icon name={isChecked(option) ? 'check' : 'plus'} size={16} />}
          {option.label}
          {option.count > 0 && <span className={classes.count}>{option.count}</span>}
        </label>
      ))}
    </div>
  );
}
