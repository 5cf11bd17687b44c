import {describeProgress} from '@portico/client/kiosk';
import {Icon} from '../../../components/index.js';
import {getToneStyle} from '../../../theme/cssVariables.js';
import classes from './KioskProgress.module.css';

export function KioskProgress({checkName}) {
  return (
    <ol className={classes.steps}>
      {describeProgress(checkName).map(({label, tone, icon, isCurrent}) => (
        <li key={label} aria-current={isCurrent && 'step'} style={getToneStyle(tone)}>
          <span className={classes.disc}>
            <Icon name={icon} size="55%" />
          </span>
          {label}
        </li>
      ))}
    </ol>
  );
}
