import {ApiError} from '@portico/domain/errors';
import {
  createAttemptError,
  FAILED_ATTEMPT_WINDOW_MINUTES,
  findCheckRefusal,
  MAX_FAILED_FACE_ATTEMPTS,
} from '@portico/domain/face';
import {addDuration} from '../../platform/time.js';
import {notifyAdmins} from '../notifications/service.js';
import {lockPerson} from '../people/queries.js';
import {recordAttempt} from './attempts.js';
import {publishFaceChange, readFaceState, refreshFaceStatus} from './faceState.js';
import {buildLockNotification} from './notifications.js';
import {countFailedAttempts} from './queries/attempts.js';
import {findActiveEnrolment} from './queries/enrolments.js';
import {insertFaceLock} from './queries/faceState.js';
import {selectSessionCamera} from './webcams.js';

/** The ApiError that a check of `{personId, orgId}` would be refused with, or null. */
export async function findFaceCheckRefusal(db, subject) {
  return findCheckRefusal(await readFaceState(db, subject));
}

export async function assertFaceCheckAllowed(db, subject) {
  const refusal = await findFaceCheckRefusal(db, subject);
  if (refusal) throw refusal;
}

/**
 * Runs inference, before the transaction opens, and returns the input of `recordFaceCheck`.
 * Frames of a person who is locked, not enrolled or without consent are not analysed.
 */
export async function compareFace(context, {personId, orgId, purpose, frames, kioskCameraType}) {
  const {database, encryption, faceEngine} = context;
  const request = {personId, orgId, purpose, frames};
  const refusal = await findFaceCheckRefusal(database, {personId, orgId});
  const enrolment = refusal ? null : await findActiveEnrolment(database, personId);
  if (!enrolment) return {...request, enrolmentId: null, assessment: null};

  const camera = kioskCameraType
    ? {cameraType: kioskCameraType, isCameraApproved: true}
    : await selectSessionCamera(context, personId, enrolment);
  const template = encryption.decrypt(enrolment.template);
  const assessment = await faceEngine.verifyFace({frames, template, ...camera});
  return {...request, enrolmentId: enrolment.id, assessment};
}

/** Locks the face when no attempt remains. Returns the number that remain. */
async function applyFailureLimit(context, db, person, orgId) {
  const subject = {personId: person.id, orgId};
  const currentTime = context.clock.now();
  const windowStart = addDuration(currentTime, {minutes: -FAILED_ATTEMPT_WINDOW_MINUTES});
  const failureCount = await countFailedAttempts(db, subject, windowStart);
  if (failureCount < MAX_FAILED_FACE_ATTEMPTS) return MAX_FAILED_FACE_ATTEMPTS - failureCount;

  await insertFaceLock(db, {...subject, lockedAt: currentTime});
  await refreshFaceStatus(context, db, person);
  await notifyAdmins(context, db, orgId, buildLockNotification(person));
  publishFaceChange(context, db, subject);
  return 0;
}

/**
 * Decides and records a comparison inside the caller's transaction. Returns `{outcome, error}`;
 * `error` is null only for the outcome `passed`. To refuse the request, return `error` from the
 * transaction: throwing it would roll the attempt back.
 */
export async function recordFaceCheck(context, db, comparison) {
  const {personId, orgId} = comparison;
  // The row lock serialises one person's attempts, which makes the failure limit exact.
  const person = await lockPerson(db, personId);
  const faceState = await readFaceState(db, {personId, orgId});
  const refusal = findCheckRefusal(faceState);
  if (refusal) {
    const outcome = faceState.isLocked ? 'locked' : 'not_enrolled';
    return {outcome, error: refusal};
  }
  if (faceState.enrolmentId !== comparison.enrolmentId) {
    const error = new ApiError('FACE_TEMPLATE_CHANGED', 'the enrolment changed during the check');
    return {outcome: 'template_changed', error};
  }

  const attempt = await recordAttempt(context, db, {...comparison, person});
  if (attempt.outcome === 'passed') return {outcome: 'passed', error: null};

  const remainingAttempts = await applyFailureLimit(context, db, person, orgId);
  const error = createAttemptError(attempt, remainingAttempts);
  return {outcome: attempt.outcome, error};
}
