import {getFirstName} from '@portico/client/format';
import {useTranslation} from 'react-i18next';
import {getToneStyle} from '../../theme/cssVariables.js';
import classes from './LeaveCalendar.module.css';

const MAX_SHOWN_NAME_COUNT = 2;

export function CalendarDay({day, onClick}) {
  const {t} = useTranslation();
  const {holiday, ownLeave, teamLeave} = day;
  const hiddenNameCount = teamLeave.length - MAX_SHOWN_NAME_COUNT;

  return (
    <button
      type="button"
      className={classes.day}
      style={{gridColumn: day.weekday}}
      aria-label={day.label}
      aria-current={day.isToday ? 'date' : undefined}
      data-day-off={!day.isWorkingDay || undefined}
      onClick={onClick}
    >
      <span className={classes.number}>{day.dayNumber}</span>
      <span className={classes.entries}>
        {holiday && (
          <span className={classes.entry} style={getToneStyle('warning')} data-holiday>
            {holiday.name}
          </span>
        )}
        {ownLeave && (
          <span
            className={classes.entry}
            style={getToneStyle('primary')}
            data-status={ownLeave.status}
          >
            {ownLeave.typeName}
          </span>
        )}
        {teamLeave.slice(0, MAX_SHOWN_NAME_COUNT).map(({id, name}) => (
          <span key={id} className={classes.entry} style={getToneStyle('accent')}>
            {getFirstName(name)}
          </span>
        ))}
        {hiddenNameCount > 0 && (
          <span className={classes.more}>{t('leave.calendar.more', {count: hiddenNameCount})}</span>
        )}
      </span>
    </button>
  );
}
