import {Divider} from '@mantine/core';
import {useKioskSettings} from '@portico/client/kiosk';
import {useTranslation} from 'react-i18next';
import {ActionButton, ChoiceField, ConfirmDialog, DetailRow} from '../../../components/index.js';
import {ThermometerSettings} from './ThermometerSettings.jsx';

export function KioskSettings({kiosk: {thermometer, guardPanel}}) {
  const {t} = useTranslation();
  const {temperatureLimit, language, exit} = useKioskSettings();
  return (
    <>
      <ThermometerSettings thermometer={thermometer} />
      <DetailRow {...temperatureLimit} />
      <Divider />
      <ChoiceField {...language} />
      <Divider />
      <ActionButton
        variant="default"
        icon="dialpad"
        label={t('kiosk.panels.pinChange')}
        onClick={guardPanel.openPinChange}
      />
      <ActionButton
        variant="light"
        color="danger"
        icon="logout"
        label={t('kiosk.exit.label')}
        onClick={() => exit.open()}
      />
      <ConfirmDialog confirmation={exit} />
    </>
  );
}
