import {Button} from '@mantine/core';

export function ActionButtons({actions, size}) {
  return actions.map(({label, run, isRunning, tone, isSecondary}) => (
    <Button
      key={label}
      size={size}
      variant={isSecondary ? 'default' : 'filled'}
      c={tone}
      loading={isRunning}
      onClick={() => run()}
    >
      {label}
    </Button>
  ));
}
