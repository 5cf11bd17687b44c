import {Box, Group, Text} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {ActionButton, Card, IconDisc} from '../../components/index.js';
import {getPath} from '../../routing/getPath.js';
import {OnboardingProgress} from './OnboardingProgress.jsx';

export function SetupCard({prompt: {step, screenName, icon, tone, title, message}}) {
  const {t} = useTranslation();

  return (
    <Card>
      <OnboardingProgress step={step} />
      <Group gap="md">
        <IconDisc icon={icon} tone={tone} size={48} />
        <Box flex="1 1 12rem">
          <Text component="h2" variant="heading">
            {title}
          </Text>
          <Text c="dimmed">{message}</Text>
        </Box>
        <ActionButton
          w={{base: '100%', xs: 'auto'}}
          label={t('common.continue')}
          to={getPath(screenName)}
        />
      </Group>
    </Card>
  );
}
