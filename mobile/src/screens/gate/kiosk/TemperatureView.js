import {useTemperaturePrompt} from '@portico/client/kiosk';
import {useTranslation} from 'react-i18next';
import {Button, Icon, Row, Text} from '../../../components/index.js';
import {KioskDial} from './KioskDial.js';
import {KioskStage} from './KioskStage.js';
import {useKioskLayout} from './useKioskLayout.js';

export function TemperatureView({kiosk}) {
  const {t} = useTranslation();
  const {visualSize} = useKioskLayout();
  const {title, message, tone, readingText, canType} = useTemperaturePrompt(kiosk);
  const readingStyle = {fontSize: 0.14 * visualSize, lineHeight: 0.2 * visualSize};
  const dial = (
    <KioskDial size={visualSize} color={tone}>
      {readingText ? (
        <Text variant="display" color="onPrimary" allowFontScaling={false} style={readingStyle}>
          {readingText}
        </Text>
      ) : (
        <Icon name="thermometer" size={0.34 * visualSize} color="onPrimary" />
      )}
    </KioskDial>
  );

  return (
    <KioskStage checkName="temperature" title={title} message={message} visual={dial}>
      <Row gap="sm" justify="center" isWrapping>
        {canType && (
          <Button
            label={t('kiosk.temperature.type')}
            icon="lock-outline"
            onPress={kiosk.guardPanel.openTemperatureEntry}
          />
        )}
        <Button label={t('kiosk.startOver')} variant="outlined" onPress={kiosk.flow.reset} />
      </Row>
    </KioskStage>
  );
}
