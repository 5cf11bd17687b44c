import moment from 'moment';
import {DATE_FORMAT} from '../validation/index.js';

const FAULTY_STATUSES = ['partial', 'absent'];

export function addCalendarDays(date, dayCount) {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

export function getMonthRange(month) {
  return {from: `${month}-01`, to: moment.utc(month).endOf('month').format(DATE_FORMAT)};
}

function getDayStatus({date, record, holidayName, isWorkingWeekday, leave}, employment) {
  const {today, joinedOn, leftOn} = employment;
  if (record?.inAt) return record.status;
  if (holidayName) return 'holiday';
  if (!isWorkingWeekday) return 'day_off';
  if (leave) return 'leave';
  if (date < joinedOn || date > today || (leftOn && date >= leftOn)) return 'none';
  return date === today ? 'not_in' : 'absent';
}

/**
 * One person's day as `{date, status, holidayName, isHalfDayLeave, record}`. `status` is present,
 * partial, absent, leave, holiday, day_off, not_in (today), or none (in the future or outside the
 * employment). `records` have their `status`; `leaves` are approved.
 */
export function describeDay(date, {records, leaves, holidays, workingDays, ...employment}) {
  const record = records.find(candidate => candidate.date === date) ?? null;
  const leave = leaves.find(({from, to}) => from <= date && date <= to);
  const holidayName = holidays.find(holiday => holiday.date === date)?.name ?? null;
  const isWorkingWeekday = workingDays.includes(moment.utc(date).isoWeekday());
  return {
    date,
    status: getDayStatus({date, record, holidayName, isWorkingWeekday, leave}, employment),
    holidayName,
    isHalfDayLeave: Boolean(leave?.halfDay) && isWorkingWeekday && !holidayName,
    record,
  };
}

export function listDates({from, to}) {
  const dayCount = moment.utc(to).diff(moment.utc(from), 'days') + 1;
  return Array.from({length: dayCount}, (_, index) => addCalendarDays(from, index));
}

export function isFaultyDay(day) {
  return FAULTY_STATUSES.includes(day.status);
}

function countLeaveDays({status, isHalfDayLeave}) {
  if (isHalfDayLeave) return 0.5;
  return status === 'leave' ? 1 : 0;
}

export function summariseDays(days) {
  const countStatus = status => days.filter(day => day.status === status).length;
  const completedDayCount = days.filter(day => day.record?.outAt).length;
  const workedMinutes = days.reduce((sum, day) => sum + (day.record?.workedMinutes ?? 0), 0);
  return {
    presentDays: countStatus('present'),
    partialDays: countStatus('partial'),
    absentDays: countStatus('absent'),
    leaveDays: days.reduce((sum, day) => sum + countLeaveDays(day), 0),
    workedMinutes,
    averageMinutes: completedDayCount > 0 ? Math.round(workedMinutes / completedDayCount) : 0,
  };
}
