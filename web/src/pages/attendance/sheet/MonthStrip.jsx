import {Icon} from '../../../components/index.js';
import {getToneStyle} from '../../../theme/cssVariables.js';
import classes from './MonthStrip.module.css';

/** One cell per day of the month. Screen readers get the counts in the next columns instead. */
export function MonthStrip({marks}) {
  return (
    <div className={classes.strip} aria-hidden>
      {marks.map((mark, index) => (
        <span
          key={index}
          className={classes.day}
          style={mark ? getToneStyle(mark.tone) : undefined}
          title={mark?.label}
        >
          {index + 1}
          {mark && <Icon name={mark.icon} size={11} />}
        </span>
      ))}
    </div>
  );
}
