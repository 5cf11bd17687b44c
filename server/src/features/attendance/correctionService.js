import {assertNoShiftOverlap, deriveRecord, resolveShift} from '@portico/domain/attendance';
import {ApiError} from '@portico/domain/errors';
import moment from 'moment-timezone';
import {assertFound} from '../../platform/database/assertFound.js';
import {addDays} from '../../platform/time.js';
import {recordAuditEvent} from '../audit/service.js';
import {isLastAdmin} from '../employees/membership.js';
import {notifyPeople} from '../notifications/service.js';
import {lockPerson} from '../people/queries.js';
import {findSite, listActiveSites} from '../sites/queries.js';
import {buildCorrectionEvent} from './auditEvents.js';
import {describeRecord} from './describeRecord.js';
import {buildCorrectionNotification} from './notifications.js';
import {publishAttendanceChange} from './publishAttendanceChange.js';
import {insertCorrection} from './queries/corrections.js';
import {findAttendee} from './queries/employees.js';
import {listPunches} from './queries/punches.js';
import {closeSupersededShifts, findRecord, listRecords, upsertRecord} from './queries/records.js';

/** The chosen site; failing that the day's, the employee's usual one, or the first. */
export async function selectCorrectionSite(db, employee, {date, siteId}) {
  const record = await findRecord(db, employee.id, date);
  const knownSiteId = siteId ?? record?.siteId ?? employee.usualSiteId;
  if (knownSiteId) return assertFound(await findSite(db, employee.orgId, knownSiteId), 'site');
  const [firstSite] = await listActiveSites(db, employee.orgId);
  if (!firstSite) throw new ApiError('NO_SITE', 'the organisation must have a site');
  return firstSite;
}

export async function assertShiftFitsRecords(db, personId, shift) {
  const adjacentDates = {from: addDays(shift.date, -1), to: addDays(shift.date, 1)};
  assertNoShiftOverlap(shift, await listRecords(db, [personId], adjacentDates));
}

/** Converts `{date, inTime, outTime}` to instants at the site, and refuses impossible ones. */
export async function resolveCorrectedShift({clock}, db, {employee, site, input}) {
  const shift = resolveShift(input, clock.now(), (localDate, time) =>
    moment.tz(`${localDate}T${time}`, site.timeZone).toDate(),
  );
  await assertShiftFitsRecords(db, employee.id, {...shift, date: input.date});
  return shift;
}

/**
 * Stores `{date, siteId, inAt, outAt, origin, reason, authorId, enteredAt, regularisationId?}` and
 * derives the day's record again. The caller holds the employee's row lock.
 */
export async function applyCorrection(context, db, employee, correction) {
  const {date} = correction;
  const previousRecord = await findRecord(db, employee.id, date);
  const record = deriveRecord(await listPunches(db, employee.id, date), correction);
  const recordId = await upsertRecord(db, employee, {...record, date});
  await closeSupersededShifts(db, employee.id, date);
  await insertCorrection(db, {
    ...correction,
    orgId: employee.orgId,
    recordId,
    previousInAt: previousRecord?.inAt,
    previousOutAt: previousRecord?.outAt,
    appliedAt: context.clock.now(),
  });
  publishAttendanceChange(context, db, employee);
}

async function assertNotOwnRecord(db, admin, personId) {
  if (personId === admin.id && !(await isLastAdmin(db, admin.orgId, admin.id))) {
    throw new ApiError('OWN_CORRECTION_FORBIDDEN', 'another admin must correct this personId');
  }
}

async function resolveAbsence(db, employee, date) {
  if (!(await findRecord(db, employee.id, date))?.inAt) {
    throw new ApiError('CONFLICT', `date ${date} has no times to clear`);
  }
  return {inAt: null, outAt: null};
}

export function correctAttendance(context, input) {
  const {actor, clock} = context;
  const {personId, date, reason} = input;
  return context.transact(async db => {
    const employee = assertFound(await findAttendee(db, actor.orgId, personId), 'employee');
    await lockPerson(db, personId);
    await assertNotOwnRecord(db, actor, personId);
    const site = await selectCorrectionSite(db, employee, input);
    const shift = input.isAbsent
      ? await resolveAbsence(db, employee, date)
      : await resolveCorrectedShift(context, db, {employee, site, input});

    await applyCorrection(context, db, employee, {
      ...shift,
      date,
      siteId: site.id,
      origin: 'admin',
      reason,
      authorId: actor.id,
      enteredAt: clock.now(),
    });
    await recordAuditEvent(context, db, buildCorrectionEvent(input));
    if (personId !== actor.id) {
      await notifyPeople(context, db, [personId], buildCorrectionNotification(actor, input));
    }
    return describeRecord(await findRecord(db, personId, date), clock.now());
  });
}
