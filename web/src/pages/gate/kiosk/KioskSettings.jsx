import {Divider} from '@mantine/core';
import {formatTemperature} from '@portico/client/format';
import {useKioskDetails, useKioskExit} from '@portico/client/kiosk';
import {useAppearanceSettings} from '@portico/client/settings';
import {useTranslation} from 'react-i18next';
import {ActionButton, ChoiceField, ConfirmDialog, DetailRow} from '../../../components/index.js';
import {ThermometerSettings} from './ThermometerSettings.jsx';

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
