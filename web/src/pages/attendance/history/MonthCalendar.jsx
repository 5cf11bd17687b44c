import {getWeekdayNames} from '@portico/client/format';
import {CalendarDay} from './CalendarDay.jsx';
import classes from './MonthCalendar.module.css';

export function MonthCalendar({cells, getDayPath}) {
  return (
    <div className={classes.grid}>
      {getWeekdayNames('min').map(name => (
        <span key={name} className={classes.weekday} aria-hidden>
          {name}
        </span>
      ))}
      {cells.map(cell => (
        <CalendarDay key={cell.date} cell={cell} to={getDayPath(cell.date)} />
      ))}
    </div>
  );
}
