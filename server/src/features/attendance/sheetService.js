import {summariseDays} from '@portico/domain/attendance';
import {getMonthRange} from '@portico/domain/leave';
import {assertFound} from '../../platform/database/assertFound.js';
import {addDays, getStartOfDate} from '../../platform/time.js';
import {findOrganisation} from '../organisations/queries.js';
import {findSite} from '../sites/queries.js';
import {describeAttendee, loadCalendars} from './calendars.js';
import {selectSheetPage, selectTeamPage} from './queries/employees.js';
import {selectTotals} from './queries/totals.js';

/** The site that an optional siteId names, or null. Throws for another organisation's. */
export async function getSiteFilter({database, actor}, siteId) {
  return siteId ? assertFound(await findSite(database, actor.orgId, siteId), 'site') : null;
}

/** Replaces each employee of a page with `{person, ...describeDays(days)}`. */
async function describeRows(context, {items: employees, nextCursor}, range, describeDays) {
  const calendars = await loadCalendars(context, employees, range);
  const items = employees.map((employee, index) => ({
    person: describeAttendee(employee),
    ...describeDays(calendars[index]),
  }));
  return {items, nextCursor};
}

async function listSheetEmployees(context, range, query) {
  const {database, actor, clock} = context;
  const site = await getSiteFilter(context, query.siteId);
  const {timeZone} = site ?? (await findOrganisation(database, actor.orgId));
  return selectSheetPage(database, actor.orgId, {
    ...query,
    ...range,
    start: getStartOfDate(range.from, timeZone),
    end: getStartOfDate(addDays(range.to, 1), timeZone),
    now: clock.now(),
  });
}

export async function listTeamDay(context, {date, ...query}) {
  const page = await selectTeamPage(context.database, context.actor.id, query);
  return describeRows(context, page, {from: date, to: date}, ([day]) => day);
}

export async function listDaySheet(context, date, query) {
  const range = {from: date, to: date};
  const page = await listSheetEmployees(context, range, query);
  return describeRows(context, page, range, ([day]) => day);
}

// A day worked elsewhere is neither an absence nor hours of this site.
function restrictToSite(day, siteId) {
  const isElsewhere = siteId && day.record?.inAt && day.record.siteId !== siteId;
  return isElsewhere ? {...day, status: 'none', record: null} : day;
}

export async function listMonthSheet(context, month, query) {
  const range = getMonthRange(month);
  const page = await listSheetEmployees(context, range, query);
  return describeRows(context, page, range, allDays => {
    const days = allDays.map(day => restrictToSite(day, query.siteId));
    return {summary: summariseDays(days), statuses: days.map(day => day.status)};
  });
}

export async function getTotals(context, {from, to, siteId}) {
  const {database, actor, clock} = context;
  const site = await getSiteFilter(context, siteId);
  return selectTotals(database, actor.orgId, {from, to, siteId: site?.id, now: clock.now()});
}
