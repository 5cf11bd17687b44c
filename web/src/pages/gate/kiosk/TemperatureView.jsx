import {useTemperaturePrompt} from '@portico/client/kiosk';
import {useTranslation} from 'react-i18next';
import {ActionButton, Icon} from '../../../components/index.js';
import {KioskDial} from './KioskDial.jsx';
import {KioskStage} from './KioskStage.jsx';

export function TemperatureView({kiosk}) {
  const {t} = useTranslation();
  const {title, message, tone, readingText, canType} = useTemperaturePrompt(kiosk);
  const dial = (
    <KioskDial color={tone}>{readingText ?? <Icon name="thermometer" size="48%" />}</KioskDial>
  );
  return (
    <KioskStage checkName="temperature" visual={dial} title={title} message={message}>
      {canType && (
        <ActionButton
          size="lg"
          icon="lock-outline"
          label={t('kiosk.temperature.type')}
          onClick={kiosk.guardPanel.openTemperatureEntry}
        />
      )}
      <ActionButton
        size="lg"
        variant="default"
        label={t('kiosk.startOver')}
        onClick={kiosk.flow.reset}
      />
    </KioskStage>
  );
}
