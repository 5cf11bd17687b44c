import moment from 'moment';
import {DATE_FORMAT} from '../validation/index.js';

// Dates are YYYY-MM-DD strings, which compare in calendar order.

export function getYear(date) {
  return Number(date.slice(0, 4));
}

/** The length of an inclusive range, in calendar days. */
export function countDates(from, to) {
  return moment.utc(to, DATE_FORMAT).diff(moment.utc(from, DATE_FORMAT), 'days') + 1;
}

export function listDates(from, to) {
  return Array.from({length: countDates(from, to)}, (_value, offset) =>
    moment.utc(from, DATE_FORMAT).add(offset, 'days').format(DATE_FORMAT),
  );
}

export function getMonthRange(month) {
  const from = `${month}-01`;
  return {from, to: moment.utc(from, DATE_FORMAT).endOf('month').format(DATE_FORMAT)};
}

export function getYearRange(year) {
  return {from: `${year}-01-01`, to: `${year}-12-31`};
}

export function doRangesOverlap(first, second) {
  return first.from <= second.to && second.from <= first.to;
}

function getWorkingDaysOn(date, {workingDays, pastWorkingWeeks = []}) {
  return pastWorkingWeeks.find(week => date <= week.lastDate)?.workingDays ?? workingDays;
}

/**
 * `calendar` is `{workingDays, pastWorkingWeeks, holidayDates}`. `workingDays` holds ISO weekdays:
 * 1 is Monday, 7 is Sunday. `pastWorkingWeeks` is `[{lastDate, workingDays}]`, oldest first.
 */
export function isWorkingDay(date, calendar) {
  const weekday = moment.utc(date, DATE_FORMAT).isoWeekday();
  return (
    getWorkingDaysOn(date, calendar).includes(weekday) && !calendar.holidayDates.includes(date)
  );
}

export function listWorkingDates({from, to}, calendar) {
  return listDates(from, to).filter(date => isWorkingDay(date, calendar));
}
