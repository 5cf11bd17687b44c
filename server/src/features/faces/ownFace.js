import {ApiError} from '@portico/domain/errors';
import {notifyAdmins} from '../notifications/service.js';
import {lockPerson} from '../people/queries.js';
import {readPortrait} from './enrolledFace.js';
import {publishFaceChange, readFaceState} from './faceState.js';
import {buildResetRequestNotification} from './notifications.js';
import {listPersonAttempts} from './queries/attempts.js';
import {findActiveEnrolment} from './queries/enrolments.js';
import {listConsents, setResetRequestedAt} from './queries/faceState.js';
import {readDeviceStatus} from './webcams.js';

export async function getOwnFace(context) {
  const {database, actor} = context;
  const {id: personId, orgId, deviceId} = actor;
  const {consentDecidedAt, enrolledAt} = await readFaceState(database, {personId, orgId});
  const enrolment = await findActiveEnrolment(database, personId);
  return {
    consentDecidedAt,
    enrolledAt,
    portrait: await readPortrait(context, database, personId),
    deviceStatus: await readDeviceStatus(database, {personId, deviceId}, enrolment),
  };
}

/** Asks the admins for the reset that an employee needs before enrolling again. */
export function requestReset(context) {
  const subject = {personId: context.actor.id, orgId: context.actor.orgId};
  return context.transact(async db => {
    const person = await lockPerson(db, subject.personId);
    const {needsReset, isResetRequested} = await readFaceState(db, subject);
    if (!needsReset) throw new ApiError('CONFLICT', 'the employee can enrol without a reset');
    if (isResetRequested) return;

    await setResetRequestedAt(db, person.id, context.clock.now());
    await notifyAdmins(context, db, person.orgId, buildResetRequestNotification(person));
    publishFaceChange(context, db, subject);
  });
}

export async function exportFaceData(context, db, {id}) {
  return {
    faceConsents: await listConsents(db, id),
    facePortrait: await readPortrait(context, db, id),
    faceChecks: await listPersonAttempts(db, id),
  };
}
