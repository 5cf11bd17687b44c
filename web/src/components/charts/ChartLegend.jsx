import {Group} from '@mantine/core';
import {StatusChip} from '../display/StatusChip.jsx';

export function ChartLegend({series}) {
  return (
    <Group gap="sm">
      {series.map(({key, label, tone}) => (
        <StatusChip key={key} label={label} tone={tone} icon="circle-medium" />
      ))}
    </Group>
  );
}
