import {Button, Group} from '@mantine/core';

export function DecisionButtons({actions, ...groupProps}) {
  return (
    <Group gap="sm" {...groupProps}>
      {actions.map(({label, accessibleLabel, isRefusal, run}) => (
        <Button
          key={label}
          aria-label={accessibleLabel}
          variant={isRefusal ? 'default' : 'light'}
          c={isRefusal ? 'danger' : undefined}
          onClick={run}
        >
          {label}
        </Button>
      ))}
    </Group>
  );
}
