import {
  FLAGGED_OUTCOMES,
  getAttemptOutcome,
  isFailedAttempt,
  isQualityRefusal,
} from '@portico/domain/face';
import {normaliseImage} from '../../platform/images.js';
import {notifyAdmins} from '../notifications/service.js';
import {buildSpoofNotification} from './notifications.js';
import {insertAttempt, insertFrameHashes} from './queries/attempts.js';

const FRAME_HASH_BYTES = 16;
const EVIDENCE_MAX_SIDE_PIXELS = 640;
const RESUBMISSION_VERDICT = {
  liveness: 'spoof',
  spoofReason: 'resubmitted_frames',
  qualityIssue: null,
};

async function applyResubmissionCheck({encryption}, db, assessment) {
  // A covered camera produces the same black frame every time, which is not a replay.
  if (isQualityRefusal(assessment)) return assessment;
  const hashes = assessment.frameFingerprints.map(fingerprint =>
    encryption.computeHmac('face-frame', fingerprint).subarray(0, FRAME_HASH_BYTES),
  );
  const knownCount = await insertFrameHashes(db, hashes);
  return knownCount > 0 ? {...assessment, ...RESUBMISSION_VERDICT} : assessment;
}

async function createEvidenceFrame({encryption}, [firstFrame]) {
  return encryption.encrypt(await normaliseImage(firstFrame, EVIDENCE_MAX_SIDE_PIXELS));
}

/**
 * Stores the engine's `assessment` of `frames` as a FaceAttempt and alerts the admins of orgId to
 * a spoof. orgId is null for a visitor's enrolment. The caller holds the person's row lock.
 */
export async function recordAttempt(context, db, {person, orgId, purpose, frames, assessment}) {
  const verdict = {...(await applyResubmissionCheck(context, db, assessment)), purpose};
  const outcome = getAttemptOutcome(verdict);
  const isReviewable = orgId !== null && FLAGGED_OUTCOMES.includes(outcome);
  const attempt = await insertAttempt(db, {
    ...verdict,
    personId: person.id,
    orgId,
    outcome,
    isCounted: purpose === 'enrol' || isFailedAttempt(verdict),
    evidenceFrame: isReviewable ? await createEvidenceFrame(context, frames) : null,
    at: context.clock.now(),
  });
  if (!isReviewable) return attempt;

  if (outcome === 'spoof')
    await notifyAdmins(context, db, orgId, buildSpoofNotification(person, purpose));
  context.realtime.publishChange(db, {topics: ['Security'], orgId});
  return attempt;
}
