import {Button, Group} from '@mantine/core';

export function DecisionButtons({actions, ...groupProps}) {
  return (
    <Group gap="sm" {...groupProps}>
      {actions.map(({label, accessibilityLabel, isRefusal, run}) => (
        <Button
          key={label}
          aria-label={accessibilityLabel}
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
