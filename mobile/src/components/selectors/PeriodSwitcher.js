import {IconButton} from '../buttons/IconButton.js';
import {Text} from '../display/Text.js';
import {Row} from '../layout/Row.js';

/** An arrow without a handler is disabled. */
export function PeriodSwitcher({label, previousLabel, nextLabel, onPrevious, onNext}) {
  return (
    <Row gap="xs">
      <Text role="heading" aria-live="polite" variant="heading" isFlexible>
        {label}
      </Text>
      <IconButton
        icon="chevron-left"
        accessibilityLabel={previousLabel}
        isDisabled={!onPrevious}
        onPress={onPrevious}
      />
      <IconButton
        icon="chevron-right"
        accessibilityLabel={nextLabel}
        isDisabled={!onNext}
        onPress={onNext}
      />
    </Row>
  );
}
