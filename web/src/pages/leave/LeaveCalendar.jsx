import {Group} from '@mantine/core';
import {getWeekdayNames} from '@portico/client/format';
import {useTranslation} from 'react-i18next';
import {Card, MonthSwitcher, Notice, StatusChip} from '../../components/index.js';
import {CalendarDay} from './CalendarDay.jsx';
import {CalendarDayDialog} from './CalendarDayDialog.jsx';
import classes from './LeaveCalendar.module.css';

export function LeaveCalendar({calendar, onApply}) {
  const {t} = useTranslation();
  const {month, setMonth, days, selectedDay, selectDay, errorText, legend} = calendar;

  function applyForSelectedDay() {
    selectDay(null);
    onApply(selectedDay.date);
  }

  return (
    <Card aria-label={t('leave.calendar.title')}>
      <Group justify="space-between" gap="md">
        <MonthSwitcher month={month} onChange={setMonth} />
        <Group gap="sm">
          {legend.map(chip => (
            <StatusChip key={chip.tone} {...chip} />
          ))}
        </Group>
      </Group>
      {errorText && (
        <Notice
          tone="warning"
          message={errorText}
          action={{label: t('common.retry'), onClick: calendar.refetch}}
        />
      )}
      <div className={classes.container}>
        <div className={classes.grid}>
          {getWeekdayNames('short').map(name => (
            <div key={name} className={classes.weekday} aria-hidden>
              {name}
            </div>
          ))}
          {days.map(day => (
            <CalendarDay key={day.date} day={day} onClick={() => selectDay(day)} />
          ))}
        </div>
      </div>
      {selectedDay && (
        <CalendarDayDialog
          day={selectedDay}
          onClose={() => selectDay(null)}
          onApply={applyForSelectedDay}
        />
      )}
    </Card>
  );
}
