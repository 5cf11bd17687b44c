import {
  CAPTURE_FRAME_COUNT,
  createAttemptError,
  FAILED_ATTEMPT_WINDOW_MINUTES,
  findCheckRefusal,
  getAttemptOutcome,
  getFaceStatus,
  isFailedAttempt,
  isQualityRefusal,
  MAX_FAILED_FACE_ATTEMPTS,
} from '@portico/domain/face';
import {createFieldError} from '@portico/domain/validation';
import moment from 'moment';
import {filterRecords, getRecord} from './records.js';

/** The person's mutable consent and enrolment record. */
export function getFaceProfile({state}, personId) {
  state.faceProfiles[personId] ??= {
    consentStatus: 'none',
    consentDecidedAt: null,
    enrolmentStatus: 'none',
    enrolment: null,
    needsReset: false,
    isResetRequested: false,
  };
  return state.faceProfiles[personId];
}

export function readFaceState(fake, {personId, orgId}) {
  const isLocked = filterRecords(fake.state.faceLocks, {personId, orgId}).length > 0;
  return {...getFaceProfile(fake, personId), isLocked};
}

export function refreshFaceStatus(fake, person) {
  person.faceStatus = getFaceStatus(
    readFaceState(fake, {personId: person.id, orgId: person.orgId}),
  );
}

export function readPortrait(fake, personId) {
  const {enrolment, enrolmentStatus} = getFaceProfile(fake, personId);
  if (enrolmentStatus !== 'enrolled') return null;
  return `data:image/jpeg;base64,${enrolment.portrait.toString('base64')}`;
}

export function findFaceCheckRefusal(fake, subject) {
  return findCheckRefusal(readFaceState(fake, subject));
}

export function assertFaceCheckAllowed(fake, subject) {
  const refusal = findFaceCheckRefusal(fake, subject);
  if (refusal) throw refusal;
}

export function assertFrameCount(frames = []) {
  if (frames.length >= CAPTURE_FRAME_COUNT) return;
  const message = `frames must hold ${CAPTURE_FRAME_COUNT} files, received ${frames.length}`;
  throw createFieldError('frames', 'minItems', message, {min: CAPTURE_FRAME_COUNT});
}

function applyResubmissionCheck({state}, assessment) {
  if (isQualityRefusal(assessment)) return assessment;
  const hashes = assessment.frameFingerprints.map(fingerprint => fingerprint.toString('hex'));
  const isResubmission = hashes.some(hash => state.frameHashes.has(hash));
  hashes.forEach(hash => state.frameHashes.add(hash));
  return isResubmission ? {...assessment, liveness: 'spoof', qualityIssue: null} : assessment;
}

export function recordAttempt(fake, {personId, orgId, purpose}, assessment) {
  const {liveness, matchScore, qualityIssue} = applyResubmissionCheck(fake, assessment);
  const verdict = {purpose, liveness, matchScore, qualityIssue};
  const outcome = getAttemptOutcome(verdict);
  const attempt = {id: fake.createId(), personId, orgId, ...verdict, outcome, at: fake.clock.now()};
  fake.state.faceAttempts.push(attempt);
  return attempt;
}

function applyFailureLimit(fake, subject) {
  const windowStart = moment(fake.clock.now()).subtract(FAILED_ATTEMPT_WINDOW_MINUTES, 'minutes');
  const failures = filterRecords(fake.state.faceAttempts, subject).filter(
    attempt => isFailedAttempt(attempt) && windowStart.isBefore(attempt.at),
  );
  if (failures.length === MAX_FAILED_FACE_ATTEMPTS) {
    fake.state.faceLocks.push(subject);
    refreshFaceStatus(fake, getRecord(fake.state.people, {id: subject.personId}));
  }
  return MAX_FAILED_FACE_ATTEMPTS - failures.length;
}

/** The real server's `compareFace` and `recordFaceCheck` in one step. */
export async function checkFace(fake, {personId, orgId, purpose, frames}) {
  assertFrameCount(frames);
  const refusal = findFaceCheckRefusal(fake, {personId, orgId});
  if (refusal) {
    return {outcome: refusal.code === 'FACE_LOCKED' ? 'locked' : 'not_enrolled', error: refusal};
  }
  const assessment = await fake.faceEngine.verifyFace({frames});
  const attempt = recordAttempt(fake, {personId, orgId, purpose}, assessment);
  const remainingAttempts = applyFailureLimit(fake, {personId, orgId});
  return {outcome: attempt.outcome, error: createAttemptError(attempt, remainingAttempts)};
}
