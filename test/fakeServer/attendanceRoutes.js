import {
  addDays,
  applyPunch,
  findCurrentRecord,
  findPreviousShift,
  markSchema,
  planPunch,
  RECENT_DAY_COUNT,
  summariseDays,
} from '@portico/domain/attendance';
import {resolveSite} from '@portico/domain/geofence';
import {getMonthRange} from '@portico/domain/leave';
import {validateInput} from '@portico/domain/validation';
import {
  describeRecord,
  formatInstant,
  getUtcDate,
  listCorrections,
  listDays,
  listPunches,
  saveRecord,
} from './attendanceRecords.js';
import {describeAttendee, registerAttendanceSheetRoutes} from './attendanceSheetRoutes.js';
import {assertFaceCheckAllowed, assertFrameCount, checkFace} from './faceChecks.js';
import {filterRecords, getRecord} from './records.js';
import {listPendingRegularisations, registerRegularisationRoutes} from './regularisationRoutes.js';

function planMark({state, clock}, actor, body) {
  const {punchType, ...location} = validateInput(markSchema, body);
  const {site, distanceM} = resolveSite(filterRecords(state.sites, {orgId: actor.orgId}), location);
  const records = filterRecords(state.attendanceRecords, {personId: actor.id});
  const now = clock.now();
  const today = getUtcDate(now);
  return {
    ...planPunch({records, today, now, punchType}),
    previousShift: findPreviousShift(records, today, now),
    punch: {at: now, siteId: site.id, lat: location.lat, lng: location.lng, distanceM},
    siteName: site.name,
  };
}

function registerMarkRoutes(fake) {
  fake.addRoute('POST /attendance/precheck', 'employee', ({actor, body}) => {
    assertFaceCheckAllowed(fake, {personId: actor.id, orgId: actor.orgId});
    const {type, siteName, punch, previousShift} = planMark(fake, actor, body);
    return {
      punchType: type,
      siteName,
      distanceM: punch.distanceM,
      previousShift: previousShift && describeRecord(fake, previousShift),
    };
  });

  fake.addRoute('POST /attendance/mark', 'employee', async ({actor, body}) => {
    const {id: personId, orgId} = actor;
    assertFrameCount(body.frames);
    const {type, date, record, punch, previousShift} = planMark(fake, actor, body);
    const {error} = await checkFace(fake, {
      personId,
      orgId,
      purpose: 'attendance',
      frames: body.frames,
    });
    if (error) throw error;

    fake.state.punches.push({...punch, id: fake.createId(), personId, date, type});
    if (type === 'in' && previousShift) previousShift.openUntil = punch.at;
    return {
      ...saveRecord(fake, personId, date, applyPunch(record, punch)),
      punch: listPunches(fake, personId, date).at(-1),
    };
  });
}

function registerHistoryRoutes(fake) {
  const getToday = () => getUtcDate(fake.clock.now());
  const getViewedPerson = ({id, orgId}, {personId = id}) =>
    getRecord(fake.state.people, {id: personId, orgId});
  const describeViewedPerson = person => ({
    person: describeAttendee(person),
    today: getToday(),
    pendingRegularisations: listPendingRegularisations(fake, person.id),
  });

  fake.addRoute('GET /attendance/today', 'employee', ({actor}) => {
    const today = getToday();
    const recentDays = listDays(fake, actor, {
      from: addDays(today, 1 - RECENT_DAY_COUNT),
      to: today,
    });
    const record = findCurrentRecord({records: recentDays.flatMap(day => day.record ?? []), today});
    return {...recentDays.at(-1), recentDays, record, serverTime: formatInstant(fake.clock.now())};
  });

  fake.addRoute('GET /attendance/months/:month', 'employee', ({actor, params: {month}, query}) => {
    const person = getViewedPerson(actor, query);
    const days = listDays(fake, person, getMonthRange(month));
    return {month, days, summary: summariseDays(days), ...describeViewedPerson(person)};
  });

  fake.addRoute('GET /attendance/days/:date', 'employee', ({actor, params: {date}, query}) => {
    const person = getViewedPerson(actor, query);
    return {
      ...listDays(fake, person, {from: date, to: date})[0],
      ...describeViewedPerson(person),
      punches: listPunches(fake, person.id, date),
      corrections: listCorrections(fake, person.id, date),
    };
  });
}

export function registerAttendanceRoutes(fake) {
  Object.assign(fake.state, {attendanceRecords: [], punches: [], corrections: []});
  registerMarkRoutes(fake);
  registerHistoryRoutes(fake);
  registerAttendanceSheetRoutes(fake);
  registerRegularisationRoutes(fake);
}
