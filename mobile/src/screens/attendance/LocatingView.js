import {useTranslation} from 'react-i18next';
import {Column, IconDisc, Text} from '../../components/index.js';
import {useAnnouncement} from '../../hooks/useAnnouncement.js';
import {DISC_SIZE, PulseRings} from './PulseRings.js';

export function LocatingView() {
  const {t} = useTranslation();
  useAnnouncement(t('attendance.mark.locating'));
  return (
    <Column gap="xl" aria-busy>
      <PulseRings tone="primary">
        <IconDisc icon="map-marker-radius-outline" size={DISC_SIZE} />
      </PulseRings>
      <Column gap="sm">
        <Text role="heading" variant="title" align="center">
          {t('attendance.mark.locating')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('attendance.mark.locatingMessage')}
        </Text>
      </Column>
    </Column>
  );
}
