import {getKioskStatus} from '@portico/domain/gate';
import {addDays, addDuration, getLocalDate} from '../../platform/time.js';
import {getSiteFilter} from '../attendance/sheetService.js';
import {countPeopleOnSite} from '../gate/onSiteQueries.js';
import {countOpenIdReviews} from '../govIds/reviewQueries.js';
import {getWorkingDates, loadWorkCalendar} from '../leave/workCalendar.js';
import {findOrganisation} from '../organisations/queries.js';
import {countOpenItems} from '../security/queries.js';
import * as queries from './queries.js';

const TREND_DAY_COUNT = 10;
// Long enough to hold TREND_DAY_COUNT working days of a one-day week.
const TREND_SEARCH_DAYS = 90;
const SPOOF_ALERT_HOURS = 24;

async function listTrendDates(db, orgId, today) {
  const range = {from: addDays(today, -TREND_SEARCH_DAYS), to: today};
  return getWorkingDates(await loadWorkCalendar(db, orgId, range), range).slice(-TREND_DAY_COUNT);
}

/** Only kiosks belong to a site, so siteId narrows no other kind. */
async function listAttentionItems(db, orgId, {now, siteId}) {
  const spoof = await queries.findLatestSpoof(
    db,
    orgId,
    addDuration(now, {hours: -SPOOF_ALERT_HOURS}),
  );
  const security = await countOpenItems(db, orgId);
  const kiosks = await queries.listKioskContacts(db, orgId, siteId);
  const offlineKiosks = kiosks.filter(kiosk => getKioskStatus(kiosk, now) === 'offline');
  const items = [
    {kind: 'spoof', ...spoof},
    {kind: 'lock', count: security.lockCount},
    {kind: 'offline_kiosk', count: offlineKiosks.length},
    {kind: 'duplicate', count: security.duplicateCount},
    {kind: 'id_review', count: await countOpenIdReviews(db, orgId, now)},
    {kind: 'reset_request', count: security.resetRequestCount},
    {kind: 'webcam', count: security.webcamCount},
    {kind: 'deletion_request', count: await queries.countOpenDeletionRequests(db, orgId)},
  ];
  return items.filter(item => item.count > 0);
}

export async function getOverview(context, {siteId}) {
  const {database, actor, clock} = context;
  const {orgId} = actor;
  const organisation = await findOrganisation(database, orgId);
  const site = await getSiteFilter(context, siteId);
  const now = clock.now();
  const {timeZone} = site ?? organisation;
  const date = getLocalDate(now, timeZone);
  const dates = await listTrendDates(database, orgId, date);

  const employees = await queries.countEmployees(database, orgId, {date, now, siteId});
  const {visitorCount} = await countPeopleOnSite(database, {orgId, currentTime: now, siteId});
  return {
    date,
    isWorkingDay: dates.includes(date),
    ...employees,
    notInCount: employees.employeeCount - employees.checkedInCount - employees.onLeaveCount,
    visitorCount,
    expectedVisitorCount: await queries.countExpectedVisitors(database, orgId, {now, siteId}),
    trend: await queries.selectTrend(database, orgId, {dates, siteId, timeZone}),
    attention: await listAttentionItems(database, orgId, {now, siteId}),
  };
}
