import {useKioskResult} from '@portico/client/kiosk';
import {Icon, ThemeOverride} from '../../../components/index.js';
import {KioskDial} from './KioskDial.jsx';
import {KioskFrame} from './KioskFrame.jsx';
import {KioskMessage} from './KioskMessage.jsx';
import classes from './KioskResult.module.css';

/** Green and red are the same in both themes, so that a guard reads them from a distance. */
export function KioskResult({flow}) {
  const {tone, icon, title, message, checks, countdownText} = useKioskResult(flow);
  return (
    <ThemeOverride scheme="light">
      <KioskFrame tone={tone} footer={countdownText}>
        <div className={classes.result}>
          <div className={classes.dial}>
            <KioskDial color="surface">
              <Icon name={icon} color={tone} size="52%" />
            </KioskDial>
          </div>
          <KioskMessage title={title} message={message} />
          <ul className={classes.checks}>
            {checks.map(check => (
              <li
                key={check.label}
                aria-label={check.accessibilityLabel}
                data-passed={check.hasPassed}
              >
                <Icon name={check.icon} size="1.2em" />
                {check.label}
              </li>
            ))}
          </ul>
        </div>
      </KioskFrame>
    </ThemeOverride>
  );
}
