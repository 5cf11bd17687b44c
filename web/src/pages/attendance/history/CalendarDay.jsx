import {Link} from 'react-router';
import {Icon} from '../../../components/index.js';
import {getToneStyle} from '../../../theme/cssVariables.js';
import classes from './MonthCalendar.module.css';

export function CalendarDay({cell: {dayNumber, weekday, mark, label, isToday, isFuture}, to}) {
  const style = {gridColumn: weekday, ...(mark && getToneStyle(mark.tone))};
  const content = (
    <>
      {dayNumber}
      {mark && <Icon name={mark.icon} size={13} />}
    </>
  );

  if (isFuture)
    return (
      <span className={classes.day} style={style} role="img" title={label}>
        {content}
      </span>
    );
  return (
    <Link
      className={classes.day}
      style={style}
      to={to}
      aria-label={label}
      aria-current={isToday ? 'date' : undefined}
    >
      {content}
    </Link>
  );
}
