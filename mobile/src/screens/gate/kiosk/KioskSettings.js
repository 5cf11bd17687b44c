import {useTranslation} from 'react-i18next';
import {Button, ChoiceChips, DetailRow, Divider} from '../../../components/index.js';
import {ThermometerSettings} from './ThermometerSettings.js';

export function KioskSettings({kiosk: {thermometer, guardPanel}, settings}) {
  const {t} = useTranslation();
  const {temperatureLimit, language, exit} = settings;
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
    </>
  );
}
