import {getToneStyle} from '../../theme/cssVariables.js';
import classes from './disc.module.css';
import {Icon} from './Icon.jsx';

const ICON_SIZE_RATIO = 0.55;

export function IconDisc({icon, tone = 'primary', size = 40}) {
  return (
    <span className={classes.disc} style={{...getToneStyle(tone), '--size': `${size}px`}}>
      <Icon name={icon} size={Math.round(size * ICON_SIZE_RATIO)} />
    </span>
  );
}
