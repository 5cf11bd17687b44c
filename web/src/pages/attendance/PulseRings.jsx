import {getToneStyle} from '../../theme/cssVariables.js';
import classes from './PulseRings.module.css';

/** A disc in two pulsing rings. `component` and the other props go to the disc. */
export function PulseRings({tone, component: Disc = 'div', ...discProps}) {
  return (
    <div className={classes.rings} style={getToneStyle(tone)}>
      <Disc className={classes.disc} {...discProps} />
    </div>
  );
}
