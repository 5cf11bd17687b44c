import moment from 'moment';
import {DATE_FORMAT} from '../validation/index.js';

const FAULTY_STATUSES = ['partial', 'absent'];

export function addDays(date, dayCount) {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

function isEmployedOn(date, {joinedOn, leftOn, inactivePeriods = []}) {
  if (date < joinedOn || (leftOn && date >= leftOn)) return false;
  return !inactivePeriods.some(period => period.leftOn <= date && date < period.returnedOn);
}

function getDayStatus({date, record, holidayName, leaveDays}, calendar) {
  const {workingDates, today} = calendar;
  if (record?.inAt) return record.status;
  if (holidayName) return 'holiday';
  if (leaveDays > 0) return 'leave';
  if (!workingDates.includes(date)) return 'day_off';
  if (date > today || !isEmployedOn(date, calendar)) return 'none';
  return date === today ? 'not_in' : 'absent';
}

/**
 * One person's day as `{date, status, record, holidayName, leaveDays}`. `status` is present,
 * partial, absent, leave, holiday, day_off, not_in (today), or none (in the future or outside the
 * employment). `calendar` is `{records, leaveDays, holidays, workingDates, today, joinedOn, leftOn,
 * inactivePeriods: [{leftOn, returnedOn}]}`.
 */
export function describeDay(date, calendar) {
  const findByDate = rows => rows.find(row => row.date === date) ?? null;
  const leaveDay = findByDate(calendar.leaveDays);
  const leaveDayLength = leaveDay?.halfDay ? 0.5 : 1;
  const day = {
    date,
    record: findByDate(calendar.records),
    holidayName: findByDate(calendar.holidays)?.name ?? null,
    leaveDays: leaveDay ? leaveDayLength : 0,
  };
  return {...day, status: getDayStatus(day, calendar)};
}

export function isFaultyDay(day) {
  return FAULTY_STATUSES.includes(day.status);
}

export function summariseDays(days) {
  const countStatus = status => days.filter(day => day.status === status).length;
  const completedDayCount = days.filter(day => day.record?.outAt).length;
  const workedMinutes = days.reduce((sum, day) => sum + (day.record?.workedMinutes ?? 0), 0);
  return {
    presentDays: countStatus('present'),
    partialDays: countStatus('partial'),
    absentDays: countStatus('absent'),
    leaveDays: days.reduce((sum, day) => sum + day.leaveDays, 0),
    workedMinutes,
    averageMinutes: completedDayCount > 0 ? Math.round(workedMinutes / completedDayCount) : 0,
  };
}

/** The record that Home shows: today's, or a night shift that is in progress or ended today. */
export function findCurrentRecord({records, today}) {
  const startedRecords = records.filter(record => record.inAt);
  const isCurrentNightShift = ({outAt, status}) =>
    outAt ? outAt.startsWith(today) : status === 'present';
  return (
    startedRecords.find(record => record.date === today) ??
    startedRecords.find(isCurrentNightShift) ??
    null
  );
}
