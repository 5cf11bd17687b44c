import {useKioskSettings} from '@portico/client/kiosk';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ChoiceChips,
  ConfirmationSheet,
  DetailRow,
  Divider,
} from '../../../components/index.js';
import {ThermometerSettings} from './ThermometerSettings.js';

export function KioskSettings({kiosk: {thermometer, guardPanel}}) {
  const {t} = useTranslation();
  const {temperatureLimit, language, exit} = useKioskSettings();
  return (
    <>
      <ThermometerSettings thermometer={thermometer} />
      <DetailRow {...temperatureLimit} />
      <Divider />
      <ChoiceChips {...language} />
      <Divider />
      <Button
        variant="outlined"
        icon="dialpad"
        label={t('kiosk.panels.pinChange')}
        isCompact
        onPress={guardPanel.openPinChange}
      />
      <Button
        variant="outlined"
        tone="danger"
        icon="logout"
        label={t('kiosk.exit.label')}
        isCompact
        onPress={exit.open}
      />
      <ConfirmationSheet confirmation={exit} />
    </>
  );
}
