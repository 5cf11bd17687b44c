import {listWorkingDates} from '@portico/domain/leave';
import {findWorkingWeeks, listHolidays} from './policyQueries.js';

/** Returns the organisation's `{workingDays, pastWorkingWeeks}` with the `holidays` in a range. */
export async function loadWorkCalendar(db, orgId, range) {
  return {...(await findWorkingWeeks(db, orgId)), holidays: await listHolidays(db, orgId, range)};
}

export function getWorkingDates({holidays, ...workingWeeks}, range) {
  const holidayDates = holidays.map(holiday => holiday.date);
  return listWorkingDates(range, {...workingWeeks, holidayDates});
}
