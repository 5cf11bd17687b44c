import {Box, Group, Text} from '@mantine/core';
import {joinDetails} from '@portico/client/format';
import {useTranslation} from 'react-i18next';
import {getColor} from '../../theme/cssVariables.js';

export function StepProgress({stepNumber, stepCount, label}) {
  const {t} = useTranslation();
  return (
    <div>
      <Group gap="xs" grow mb="sm">
        {Array.from({length: stepCount}, (_, index) => (
          <Box
            key={index}
            h={6}
            bdrs={3}
            bg={getColor(index < stepNumber ? 'primary' : 'border')}
          />
        ))}
      </Group>
      <Text variant="smallLabel" c="dimmed">
        {joinDetails(t('common.stepOf', {step: stepNumber, total: stepCount}), label)}
      </Text>
    </div>
  );
}
