import {describeDay} from '@portico/domain/attendance';
import {listDates} from '@portico/domain/leave';
import {getLocalDate} from '../../platform/time.js';
import {getWorkingDates, loadWorkCalendar} from '../leave/workCalendar.js';
import {describeRecord} from './describeRecord.js';
import {listInactivePeriods, listLeaveDays} from './queries/calendar.js';
import {listRecords} from './queries/records.js';

export function describeAttendee({id, name, employeeNumber}) {
  return {id, name, employeeNumber};
}

function describeInactivePeriod({deactivatedAt, reactivatedAt}, timeZone) {
  return {
    leftOn: getLocalDate(deactivatedAt, timeZone),
    returnedOn: getLocalDate(reactivatedAt, timeZone),
  };
}

/** Returns one list of days per employee. The query count does not depend on their number. */
export async function loadCalendars({database, clock}, employees, range) {
  if (employees.length === 0) return [];
  const [{orgId}] = employees;
  const personIds = employees.map(employee => employee.id);
  const [records, leaveDays, inactivePeriods, workCalendar] = await Promise.all([
    listRecords(database, personIds, range),
    listLeaveDays(database, personIds, range),
    listInactivePeriods(database, orgId, personIds),
    loadWorkCalendar(database, orgId, range),
  ]);
  const now = clock.now();
  const dates = listDates(range.from, range.to);
  const workingDates = getWorkingDates(workCalendar, range);

  return employees.map(({id, timeZone, joinedAt, deactivatedAt}) => {
    const calendar = {
      records: records.filter(row => row.personId === id).map(row => describeRecord(row, now)),
      leaveDays: leaveDays.filter(row => row.personId === id),
      holidays: workCalendar.holidays,
      workingDates,
      today: getLocalDate(now, timeZone),
      joinedOn: getLocalDate(joinedAt, timeZone),
      leftOn: deactivatedAt && getLocalDate(deactivatedAt, timeZone),
      inactivePeriods: inactivePeriods
        .filter(row => row.personId === id)
        .map(row => describeInactivePeriod(row, timeZone)),
    };
    return dates.map(date => describeDay(date, calendar));
  });
}

export async function loadCalendar(context, employee, range) {
  const [days] = await loadCalendars(context, [employee], range);
  return days;
}
