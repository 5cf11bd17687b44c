import {formatTemperature} from '@portico/client/format';
import {useKioskDetails, useKioskExit} from '@portico/client/kiosk';
import {useAppearanceSettings} from '@portico/client/settings';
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
  const {tempLimitC} = useKioskDetails();
  const {language} = useAppearanceSettings();
  const exit = useKioskExit();
  return (
    <>
      <ThermometerSettings thermometer={thermometer} />
      <DetailRow label={t('kiosk.settings.limit')} value={formatTemperature(tempLimitC)} />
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
