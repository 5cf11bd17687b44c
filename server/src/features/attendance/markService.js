import {applyPunch, findPreviousShift, planPunch} from '@portico/domain/attendance';
import {ApiError} from '@portico/domain/errors';
import {resolveSite} from '@portico/domain/geofence';
import {addDays, getLocalDate} from '../../platform/time.js';
import {assertFaceCheckAllowed, compareFace, recordFaceCheck} from '../faces/faceCheck.js';
import {lockPerson} from '../people/queries.js';
import {listActiveSites} from '../sites/queries.js';
import {emitWebhookEvent} from '../webhooks/events.js';
import {describePunch, describeRecord} from './describeRecord.js';
import {publishAttendanceChange} from './publishAttendanceChange.js';
import {insertPunch} from './queries/punches.js';
import {closeSupersededShifts, listRecords, upsertRecord} from './queries/records.js';

const WEBHOOK_TYPES = {in: 'attendance.checked_in', out: 'attendance.checked_out'};

async function locateCaller({database, actor}, location) {
  return resolveSite(await listActiveSites(database, actor.orgId), location);
}

async function loadPunchPlan({actor, clock}, db, site, punchType) {
  const now = clock.now();
  const today = getLocalDate(now, site.timeZone);
  const records = await listRecords(db, [actor.id], {from: addDays(today, -1), to: today});
  return {
    ...planPunch({records, today, now, punchType}),
    at: now,
    previousShift: findPreviousShift(records, today, now),
  };
}

/** Runs every check of a mark that needs no frames, so that a refusal comes before the camera. */
export async function precheckMark(context, {punchType, ...location}) {
  const {actor, database} = context;
  await assertFaceCheckAllowed(database, {personId: actor.id, orgId: actor.orgId});
  const {site, distanceM} = await locateCaller(context, location);
  const {type, at, previousShift} = await loadPunchPlan(context, database, site, punchType);
  return {
    punchType: type,
    siteName: site.name,
    distanceM,
    previousShift: previousShift && describeRecord(previousShift, at),
  };
}

// The frames of a duplicated request would otherwise count as a replay, and so as a failed attempt.
function assertNoConcurrentCheckOut(initialPlan, plan) {
  if (initialPlan.record?.outAt?.getTime() !== plan.record?.outAt?.getTime()) {
    throw new ApiError('CONFLICT', 'another request changed outAt during the face check');
  }
}

async function storePunch(context, db, plan, {site, ...location}) {
  const {actor} = context;
  const {type, at, date} = plan;
  const siteFields = {siteId: site.id, siteName: site.name, timeZone: site.timeZone};
  const punch = {...location, ...siteFields, orgId: actor.orgId, type, at};
  const record = {...siteFields, ...applyPunch(plan.record, punch), personId: actor.id, date};

  const recordId = await upsertRecord(db, actor, record);
  const {id: punchId} = await insertPunch(db, {...punch, recordId});
  if (type === 'in' && plan.previousShift) await closeSupersededShifts(db, actor.id, date);
  await emitWebhookEvent(context, db, {orgId: actor.orgId, type: WEBHOOK_TYPES[type], recordId});
  publishAttendanceChange(context, db, actor);
  return {
    ...describeRecord({...record, id: recordId}, at),
    punch: describePunch({...punch, id: punchId}),
  };
}

export async function markAttendance(context, {punchType, frames, ...location}) {
  const {actor, database} = context;
  const subject = {personId: actor.id, orgId: actor.orgId};
  const {site, distanceM} = await locateCaller(context, location);
  const initialPlan = await loadPunchPlan(context, database, site, punchType);
  const comparison = await compareFace(context, {...subject, purpose: 'attendance', frames});

  return context.transact(async db => {
    await lockPerson(db, actor.id);
    // Planned again under the lock and before the attempt is recorded, so that the loser of two
    // concurrent marks is refused without a failure being counted.
    const plan = await loadPunchPlan(context, db, site, punchType);
    assertNoConcurrentCheckOut(initialPlan, plan);
    const {error} = await recordFaceCheck(context, db, comparison);
    return error ?? storePunch(context, db, plan, {...location, site, distanceM});
  });
}
