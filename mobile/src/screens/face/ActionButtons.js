import {Button} from '../../components/index.js';

export function ActionButtons({actions}) {
  return actions.map(({label, run, isRunning, tone, isSecondary}) => (
    <Button
      key={label}
      label={label}
      variant={isSecondary ? 'outlined' : 'filled'}
      tone={tone}
      isLoading={isRunning}
      onPress={run}
    />
  ));
}
