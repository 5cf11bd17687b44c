import {ApiError} from '../errors/index.js';
import {MIN_MATCH_SCORE} from './limits.js';

const OUTCOME_ERRORS = {
  spoof: {code: 'SPOOF_DETECTED', message: 'frames must be a new capture of a live face'},
  mismatch: {code: 'FACE_MISMATCH', message: 'frames do not match the enrolled face'},
  poor_quality: {code: 'POOR_QUALITY', message: 'frames cannot be assessed; see qualityIssue'},
};

/** Returns passed, spoof, mismatch or poor_quality. An enrolment has no template to match. */
export function getAttemptOutcome({purpose, liveness, matchScore}) {
  if (liveness !== 'live') return liveness;
  return purpose === 'enrol' || matchScore >= MIN_MATCH_SCORE ? 'passed' : 'mismatch';
}

/** Whether the quality gate refused the frames, so that their liveness was never assessed. */
export function isQualityRefusal({liveness, qualityIssue}) {
  return liveness === 'poor_quality' && qualityIssue !== 'uncertain';
}

/** Whether the attempt counts toward the lock. */
export function isFailedAttempt(attempt) {
  if (attempt.purpose === 'enrol' || isQualityRefusal(attempt)) return false;
  return getAttemptOutcome(attempt) !== 'passed';
}

/** The reply to an attempt that did not pass, or null. It holds no score. */
export function createAttemptError({outcome, qualityIssue}, remainingAttempts) {
  if (outcome === 'passed') return null;
  const {code, message} = OUTCOME_ERRORS[outcome];
  return new ApiError(code, message, {remainingAttempts, qualityIssue});
}
