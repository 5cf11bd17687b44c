import {Stack, Text} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {Icon} from '../../../components/index.js';
import {PulseRings} from '../PulseRings.jsx';

export function LocatingView() {
  const {t} = useTranslation();
  return (
    <Stack ta="center" gap="sm" role="status">
      <PulseRings tone="primary">
        <Icon name="map-marker-radius-outline" size={72} />
      </PulseRings>
      <Text component="h2" variant="title" mt="lg">
        {t('attendance.mark.locating')}
      </Text>
      <Text c="dimmed">{t('attendance.mark.locatingMessage')}</Text>
    </Stack>
  );
}
