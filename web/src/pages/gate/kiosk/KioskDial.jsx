import {getColor} from '../../../theme/cssVariables.js';
import classes from './KioskDial.module.css';

/** A disc of `color` inside two fainter rings. It fills its container's width. */
export function KioskDial({color, children}) {
  return (
    <div className={classes.dial} style={{'--dial-color': getColor(color)}}>
      <div className={classes.disc}>{children}</div>
    </div>
  );
}
