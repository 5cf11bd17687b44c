import {doRangesOverlap, getMonthRange, isWorkingDay, listDates} from '@portico/domain/leave';
import {formatLongDate, parseInstant} from '../format/index.js';
import {i18n} from '../i18n/index.js';
import {describeTeamLeave} from './describeLeave.js';

const EMPTY_CALENDAR = {workingDays: [], holidays: [], ownLeave: [], teamLeave: []};

function getDayLabel({date, holiday, ownLeave, teamLeave}) {
  const parts = [
    formatLongDate(date),
    holiday?.name,
    ownLeave && i18n.t(`leave.calendar.${ownLeave.status}Leave`),
    ...teamLeave.map(({name}) => i18n.t('leave.calendar.colleagueAway', {name})),
  ];
  return parts.filter(Boolean).join('. ');
}

function getEmptyText({isWorkingDay: isWorking, holiday, ownLeave, teamLeave}) {
  if (holiday || ownLeave || teamLeave.length > 0) return null;
  return i18n.t(isWorking ? 'leave.calendar.nobodyAway' : 'leave.calendar.notWorkingDay');
}

/** One entry per date of `month`. Leave shows only on the working days that it covers. */
export function buildCalendarDays(month, today, calendar = EMPTY_CALENDAR) {
  const {holidays, ownLeave, teamLeave} = calendar;
  const {from, to} = getMonthRange(month);
  const holidayDates = holidays.map(holiday => holiday.date);

  return listDates(from, to).map((date, index) => {
    const isWorking = isWorkingDay(date, {...calendar, holidayDates});
    const coversDate = leave => isWorking && doRangesOverlap(leave, {from: date, to: date});
    const day = {
      date,
      dayNumber: index + 1,
      weekday: parseInstant(date).isoWeekday(),
      isToday: date === today,
      isWorkingDay: isWorking,
      holiday: holidays.find(holiday => holiday.date === date) ?? null,
      ownLeave: ownLeave.find(coversDate) ?? null,
      teamLeave: teamLeave.filter(coversDate).map(describeTeamLeave),
    };
    return {
      ...day,
      label: getDayLabel(day),
      emptyText: getEmptyText(day),
      canApply: isWorking && !day.ownLeave,
    };
  });
}
