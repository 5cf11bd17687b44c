import {getToneStyle} from '../../theme/cssVariables.js';
import {Icon} from './Icon.jsx';
import classes from './StatusChip.module.css';

export function StatusChip({label, tone = 'neutral', icon}) {
  return (
    <span className={classes.chip} style={getToneStyle(tone)}>
      {icon && <Icon name={icon} size={14} />}
      {label}
    </span>
  );
}
