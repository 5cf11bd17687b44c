import {isAdmin} from '@portico/domain/accounts';
import {findCurrentRecord, RECENT_DAY_COUNT, summariseDays} from '@portico/domain/attendance';
import {getMonthRange} from '@portico/domain/leave';
import {assertFound} from '../../platform/database/assertFound.js';
import {addDays, formatZonedTimestamp, getLocalDate} from '../../platform/time.js';
import {listPendingRegularisations} from '../regularisations/queries.js';
import {describeAttendee, loadCalendar} from './calendars.js';
import {describeCorrection, describePunch} from './describeRecord.js';
import {listCorrections} from './queries/corrections.js';
import {findAttendee} from './queries/employees.js';
import {listPunches} from './queries/punches.js';

/** A person's attendance is visible to them, to their manager and to the admins. */
async function getVisibleEmployee({database, actor}, personId = actor.id) {
  const employee = await findAttendee(database, actor.orgId, personId);
  const isVisible = isAdmin(actor) || [employee?.id, employee?.managerId].includes(actor.id);
  return assertFound(isVisible ? employee : null, 'employee');
}

export async function getTodayAttendance(context) {
  const employee = await getVisibleEmployee(context);
  const now = context.clock.now();
  const today = getLocalDate(now, employee.timeZone);
  const range = {from: addDays(today, 1 - RECENT_DAY_COUNT), to: today};
  const recentDays = await loadCalendar(context, employee, range);
  const records = recentDays.flatMap(day => day.record ?? []);
  return {
    ...recentDays.at(-1),
    recentDays,
    record: findCurrentRecord({records, today}),
    serverTime: formatZonedTimestamp(now, employee.timeZone),
  };
}

async function describeViewedPerson({database, clock}, employee) {
  return {
    person: describeAttendee(employee),
    today: getLocalDate(clock.now(), employee.timeZone),
    pendingRegularisations: await listPendingRegularisations(database, employee.id),
  };
}

export async function getMonth(context, month, personId) {
  const employee = await getVisibleEmployee(context, personId);
  const days = await loadCalendar(context, employee, getMonthRange(month));
  const summary = summariseDays(days);
  return {month, days, summary, ...(await describeViewedPerson(context, employee))};
}

export async function getDay(context, date, personId) {
  const employee = await getVisibleEmployee(context, personId);
  const [day] = await loadCalendar(context, employee, {from: date, to: date});
  const punches = await listPunches(context.database, employee.id, date);
  const corrections = await listCorrections(context.database, employee.id, date);
  return {
    ...day,
    ...(await describeViewedPerson(context, employee)),
    punches: punches.map(describePunch),
    corrections: corrections.map(describeCorrection),
  };
}
