import {Loader} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {KioskDial} from './KioskDial.jsx';
import {KioskStage} from './KioskStage.jsx';

export function CheckingView({kiosk: {flow}}) {
  const {t} = useTranslation();
  const dial = (
    <KioskDial color="primary">
      <Loader color="currentcolor" size="xl" />
    </KioskDial>
  );
  return (
    <KioskStage
      visual={dial}
      title={t(`kiosk.checking.${flow.step}`)}
      message={t('kiosk.checking.message')}
    />
  );
}
