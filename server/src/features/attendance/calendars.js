import {describeDay} from '@portico/domain/attendance';
import {listDates, listWorkingDates} from '@portico/domain/leave';
import {getLocalDate} from '../../platform/time.js';
import {describeRecord} from './describeRecord.js';
import {listHolidays, listLeaveDays} from './queries/calendar.js';
import {listRecords} from './queries/records.js';

export function describeAttendee({id, name, employeeNumber}) {
  return {id, name, employeeNumber};
}

/** Returns one list of days per employee, in three queries for any number of employees. */
export async function loadCalendars({database, clock}, employees, range) {
  if (employees.length === 0) return [];
  const [{orgId, workingDays}] = employees;
  const personIds = employees.map(employee => employee.id);
  const [records, leaveDays, holidays] = await Promise.all([
    listRecords(database, personIds, range),
    listLeaveDays(database, personIds, range),
    listHolidays(database, orgId, range),
  ]);
  const now = clock.now();
  const dates = listDates(range.from, range.to);
  const holidayDates = holidays.map(holiday => holiday.date);
  const workingDates = listWorkingDates(range, {workingDays, holidayDates});

  return employees.map(({id, timeZone, joinedAt, deactivatedAt}) => {
    const calendar = {
      records: records.filter(row => row.personId === id).map(row => describeRecord(row, now)),
      leaveDays: leaveDays.filter(row => row.personId === id),
      holidays,
      workingDates,
      today: getLocalDate(now, timeZone),
      joinedOn: getLocalDate(joinedAt, timeZone),
      leftOn: deactivatedAt && getLocalDate(deactivatedAt, timeZone),
    };
    return dates.map(date => describeDay(date, calendar));
  });
}

export async function loadCalendar(context, employee, range) {
  const [days] = await loadCalendars(context, [employee], range);
  return days;
}
