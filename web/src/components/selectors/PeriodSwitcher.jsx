import {Group, Text} from '@mantine/core';
import {IconButton} from '../buttons/IconButton.jsx';

/** A missing `onPrevious` or `onNext` disables that arrow. */
export function PeriodSwitcher({label, previousLabel, nextLabel, onPrevious, onNext}) {
  return (
    <Group gap="xs" wrap="nowrap" justify="space-between">
      <IconButton
        icon="chevron-left"
        variant="default"
        label={previousLabel}
        disabled={!onPrevious}
        onClick={onPrevious}
      />
      <Text variant="heading" ta="center" miw="9rem" px="xs" aria-live="polite">
        {label}
      </Text>
      <IconButton
        icon="chevron-right"
        variant="default"
        label={nextLabel}
        disabled={!onNext}
        onClick={onNext}
      />
    </Group>
  );
}
