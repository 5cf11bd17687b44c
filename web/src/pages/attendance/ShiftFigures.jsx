import {IconDisc} from '../../components/index.js';
import classes from './ShiftFigures.module.css';

const FIGURE_APPEARANCES = {
  checkIn: {icon: 'login', tone: 'success'},
  checkOut: {icon: 'logout', tone: 'accent'},
  worked: {icon: 'timer-outline', tone: 'primary'},
};

/** Side by side, or with `isStacked` one below the other where the card is wide. */
export function ShiftFigures({figures, isStacked = false}) {
  return (
    <ul className={classes.figures} data-stacked={isStacked || undefined}>
      {figures.map(({key, label, value}) => (
        <li key={key} className={classes.figure}>
          <span className={classes.icon}>
            <IconDisc {...FIGURE_APPEARANCES[key]} />
          </span>
          <span className={classes.texts}>
            <span className={classes.label}>{label}</span>{' '}
            <span className={classes.value}>{value}</span>
          </span>
        </li>
      ))}
    </ul>
  );
}
