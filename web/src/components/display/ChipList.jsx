import {Group} from '@mantine/core';
import {StatusChip} from './StatusChip.jsx';

export function ChipList({chips}) {
  return (
    <Group component="span" display="inline-flex" gap={6} justify="var(--chip-alignment, start)">
      {chips.map(chip => (
        <StatusChip key={chip.label} {...chip} />
      ))}
    </Group>
  );
}
