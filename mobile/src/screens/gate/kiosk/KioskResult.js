import {useKioskResult} from '@portico/client/kiosk';
import {Column, Icon, Row, Text} from '../../../components/index.js';
import {ThemeOverride} from '../../../theme/index.js';
import {CheckPill} from './CheckPill.js';
import {KioskDial} from './KioskDial.js';
import {KioskFrame} from './KioskFrame.js';
import {KioskMessage} from './KioskMessage.js';
import {useKioskLayout} from './useKioskLayout.js';

/** Green and red are the same in both themes, so that a guard reads them from a distance. */
export function KioskResult({flow}) {
  const {tone, icon, title, message, checks, countdownText} = useKioskResult(flow);
  const {visualSize, isTablet, isLandscape} = useKioskLayout();
  const dialSize = (isLandscape ? 0.45 : 0.55) * visualSize;
  const countdown = (
    <Text color="onPrimary" align="center">
      {countdownText}
    </Text>
  );

  return (
    <ThemeOverride scheme="light">
      <KioskFrame tone={tone} footer={countdown}>
        <Column gap={isLandscape && !isTablet ? 'sm' : 'xl'} align="center">
          <KioskDial size={dialSize} color="surface">
            <Icon name={icon} size={0.36 * dialSize} color={tone} />
          </KioskDial>
          <KioskMessage title={title} message={message} color="onPrimary" align="center" />
          <Row gap="sm" justify="center" isWrapping>
            {checks.map(check => (
              <CheckPill key={check.label} {...check} />
            ))}
          </Row>
        </Column>
      </KioskFrame>
    </ThemeOverride>
  );
}
