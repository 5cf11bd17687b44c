import {ApiError} from '@portico/domain/errors';
import {assertFound} from '../../platform/database/assertFound.js';
import {runFeatureHooks} from '../../platform/featureHooks.js';
import {recordAuditEvent} from '../audit/service.js';
import {isLastAdmin} from '../employees/membership.js';
import {removeEnrolledFace, resetEmployeeFace} from '../faces/enrolledFace.js';
import {publishFaceChange, readFaceState, refreshFaceStatus} from '../faces/faceState.js';
import {clearAttemptCounts} from '../faces/queries/attempts.js';
import {releaseEnrolment} from '../faces/queries/enrolments.js';
import {
  deleteFaceLock,
  insertResetRequirement,
  setResetRequestedAt,
} from '../faces/queries/faceState.js';
import {notifyPeople} from '../notifications/service.js';
import {findOrganisation} from '../organisations/queries.js';
import {lockPerson} from '../people/queries.js';
import {buildDecisionEvent} from './auditEvents.js';
import {buildDecisionNotification} from './notifications.js';
import {findHeldEnrolment, findWebcam, updateWebcamStatus} from './queries.js';

/** Locks the person whom a decision concerns. Only a sole admin decides about themselves. */
async function lockSubject({actor}, db, personId) {
  if (personId === actor.id && !(await isLastAdmin(db, actor.orgId, actor.id))) {
    throw new ApiError('OWN_SECURITY_DECISION', 'another admin must decide about the caller');
  }
  return assertFound(await lockPerson(db, personId), 'person');
}

async function lockEmployee(context, db, personId) {
  const person = await lockSubject(context, db, personId);
  return assertFound(person.orgId === context.actor.orgId && person, 'person');
}

/** Audits a decision and tells its subject. */
async function publishDecision(context, db, person, action) {
  const organisation = await findOrganisation(db, context.actor.orgId);
  await recordAuditEvent(context, db, buildDecisionEvent(action, person));
  await notifyPeople(context, db, [person.id], buildDecisionNotification(action, organisation));
  publishFaceChange(context, db, {personId: person.id, orgId: organisation.id});
}

export function unlockFace(context, personId) {
  const subject = {personId, orgId: context.actor.orgId};
  return context.transact(async db => {
    const person = await lockSubject(context, db, personId);
    assertFound(await deleteFaceLock(db, subject), 'person');
    await clearAttemptCounts(db, subject);
    await refreshFaceStatus(context, db, person);
    await publishDecision(context, db, person, 'face.unlocked');
  });
}

export function decideDuplicate(context, enrolmentId, decision) {
  const {orgId} = context.actor;
  return context.transact(async db => {
    const {personId} = assertFound(await findHeldEnrolment(db, orgId, enrolmentId), 'duplicate');
    const person = await lockEmployee(context, db, personId);
    // Another admin may have decided while this transaction waited for the lock.
    assertFound(await findHeldEnrolment(db, orgId, enrolmentId), 'duplicate');

    if (decision === 'allowed') {
      await releaseEnrolment(db, personId);
      await insertResetRequirement(db, person);
      await runFeatureHooks(
        context,
        'onFaceChanged',
        db,
        await refreshFaceStatus(context, db, person),
      );
    } else {
      await removeEnrolledFace(context, db, person);
    }
    await publishDecision(context, db, person, `face.duplicate_${decision}`);
  });
}

/** Decides a request, or reverses an earlier decision. */
export function decideWebcam(context, webcamId, decision) {
  return context.transact(async db => {
    const webcam = assertFound(await findWebcam(db, context.actor.orgId, webcamId), 'webcam');
    const person = await lockEmployee(context, db, webcam.personId);
    const hasChanged = await updateWebcamStatus(db, webcamId, decision);
    if (hasChanged) await publishDecision(context, db, person, `face.webcam_${decision}`);
  });
}

export function resetFace(context, personId) {
  return context.transact(async db => {
    const person = await lockEmployee(context, db, personId);
    await resetEmployeeFace(context, db, person);
    await publishDecision(context, db, person, 'face.reset');
  });
}

export function refuseResetRequest(context, personId) {
  return context.transact(async db => {
    const person = await lockEmployee(context, db, personId);
    const {isResetRequested} = await readFaceState(db, {personId, orgId: person.orgId});
    assertFound(isResetRequested, 'reset request');
    await setResetRequestedAt(db, personId, null);
    await publishDecision(context, db, person, 'face.reset_refused');
  });
}
