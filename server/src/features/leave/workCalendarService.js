import {getYear, getYearRange} from '@portico/domain/leave';
import {assertFound} from '../../platform/database/assertFound.js';
import {addDays, getLocalDate} from '../../platform/time.js';
import {recordAuditEvent} from '../audit/service.js';
import {lockOrganisation} from '../organisations/queries.js';
import {buildHolidayChangeEvent, buildWorkingWeekChangeEvent} from './auditEvents.js';
import {getOrganisationDate} from './balanceService.js';
import * as queries from './policyQueries.js';
import {recomputeLeaveDays} from './queries.js';

async function recomputeAffectedLeave({actor: {orgId}, realtime}, db, range) {
  const personIds = await recomputeLeaveDays(db, orgId, range);
  realtime.publishChange(db, {topics: ['Leave', 'Attendance', 'Organisation'], personIds, orgId});
}

async function recordHolidayChange(context, db, change, holiday) {
  await recomputeAffectedLeave(context, db, {from: holiday.date, to: holiday.date});
  await recordAuditEvent(context, db, buildHolidayChangeEvent(change, holiday));
}

/** A year is one page, since it holds at most one holiday per date. */
export async function listYearHolidays(context, query) {
  const {database, actor} = context;
  const year = query.year ?? getYear(await getOrganisationDate(context, database));
  const items = await queries.listHolidays(database, actor.orgId, getYearRange(year));
  return {items, nextCursor: null};
}

export function createHoliday(context, input) {
  const {orgId} = context.actor;
  return context.transact(async db => {
    await lockOrganisation(db, orgId);
    const holiday = await queries.insertHoliday(db, orgId, input);
    await recordHolidayChange(context, db, 'created', holiday);
    return holiday;
  });
}

export function editHoliday(context, holidayId, input) {
  const {orgId} = context.actor;
  return context.transact(async db => {
    await lockOrganisation(db, orgId);
    const previous = assertFound(await queries.findHoliday(db, orgId, holidayId), 'holiday');
    const holiday = await queries.updateHoliday(db, holidayId, input);
    await recomputeAffectedLeave(context, db, {from: previous.date, to: previous.date});
    await recordHolidayChange(context, db, 'updated', holiday);
    return holiday;
  });
}

export function removeHoliday(context, holidayId) {
  const {orgId} = context.actor;
  return context.transact(async db => {
    await lockOrganisation(db, orgId);
    const holiday = assertFound(await queries.deleteHoliday(db, orgId, holidayId), 'holiday');
    await recordHolidayChange(context, db, 'deleted', holiday);
  });
}

/** Applies from today. Earlier dates keep the working week of their time. */
export function editWorkingWeek(context, input) {
  const {orgId} = context.actor;
  const workingDays = [...new Set(input.workingDays)].sort();
  return context.transact(async db => {
    const {timeZone, createdAt} = await lockOrganisation(db, orgId);
    const today = getLocalDate(context.clock.now(), timeZone);
    // On an organisation's first day, the default week has applied to no date.
    if (today > getLocalDate(createdAt, timeZone)) {
      await queries.archiveWorkingWeek(db, orgId, addDays(today, -1));
    }
    await queries.setWorkingDays(db, orgId, workingDays);
    await recomputeAffectedLeave(context, db, {from: today});
    await recordAuditEvent(context, db, buildWorkingWeekChangeEvent(workingDays));
    return {workingDays};
  });
}
