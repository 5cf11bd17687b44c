import {useTemperaturePrompt} from '@portico/client/kiosk';
import {useTranslation} from 'react-i18next';
import {Button, Icon, Text} from '../../../components/index.js';
import {KioskActions} from './KioskActions.js';
import {KioskDial} from './KioskDial.js';
import {KioskStage} from './KioskStage.js';
import {useKioskLayout} from './useKioskLayout.js';

export function TemperatureView({kiosk}) {
  const {t} = useTranslation();
  const {visualSize, isTablet} = useKioskLayout();
  // A phone needs the height for the buttons.
  const dialSize = (isTablet ? 1 : 0.7) * visualSize;
  const {title, message, tone, readingText, canType} = useTemperaturePrompt(kiosk);
  const readingStyle = {fontSize: 0.14 * dialSize, lineHeight: 0.2 * dialSize};
  const dial = (
    <KioskDial size={dialSize} color={tone}>
      {readingText ? (
        <Text variant="display" color="onPrimary" allowFontScaling={false} style={readingStyle}>
          {readingText}
        </Text>
      ) : (
        <Icon name="thermometer" size={0.34 * dialSize} color="onPrimary" />
      )}
    </KioskDial>
  );

  return (
    <KioskStage checkName="temperature" title={title} message={message} visual={dial}>
      <KioskActions>
        {canType && (
          <Button
            label={t('kiosk.temperature.type')}
            icon="lock-outline"
            onPress={kiosk.guardPanel.openTemperatureEntry}
          />
        )}
        <Button label={t('kiosk.startOver')} variant="outlined" onPress={kiosk.flow.reset} />
      </KioskActions>
    </KioskStage>
  );
}
