import {ApiError} from '../errors/index.js';
import {FACE_CONSENT_VERSION, MAX_DAILY_ENROLMENT_TRIES} from './limits.js';

/** Returns none, granted, outdated, declined or withdrawn for a person's latest decision. */
export function getConsentStatus({consentDecision, consentVersion}) {
  if (consentDecision === 'granted' && consentVersion !== FACE_CONSENT_VERSION) return 'outdated';
  return consentDecision ?? 'none';
}

export function assertCurrentConsentVersion(version) {
  if (version === FACE_CONSENT_VERSION) return;
  throw new ApiError(
    'CONSENT_VERSION_OUTDATED',
    `version must be ${FACE_CONSENT_VERSION}, received ${version}`,
  );
}

export function getFaceStatus({isLocked, enrolmentStatus}) {
  if (isLocked) return 'locked';
  return enrolmentStatus === 'enrolled' ? 'enrolled' : 'none';
}

function findCaptureRefusal({isLocked, consentStatus, enrolmentStatus}) {
  if (isLocked) return new ApiError('FACE_LOCKED', 'faceStatus is locked until an admin resets it');
  if (consentStatus !== 'granted') {
    return new ApiError(
      'CONSENT_REQUIRED',
      `consentStatus must be granted, received ${consentStatus}`,
    );
  }
  if (enrolmentStatus === 'held') {
    return new ApiError('ENROLMENT_HELD', 'the enrolment is held until an admin decides it');
  }
  return null;
}

/** The reason why a person cannot take a face check, or null. */
export function findCheckRefusal(faceState) {
  const refusal = findCaptureRefusal(faceState);
  if (refusal || faceState.enrolmentStatus === 'enrolled') return refusal;
  return new ApiError('FACE_NOT_ENROLLED', 'the person has no face template');
}

/** The reason why a person cannot enrol, or null. */
export function findEnrolmentRefusal(faceState) {
  const refusal = findCaptureRefusal(faceState);
  if (refusal) return refusal;
  if (faceState.needsReset) {
    return new ApiError('FACE_RESET_REQUIRED', 'an employee re-enrols only after an admin reset');
  }
  if (faceState.remainingEnrolmentTries > 0) return null;
  return new ApiError(
    'ENROLMENT_LIMIT_REACHED',
    `enrolment allows ${MAX_DAILY_ENROLMENT_TRIES} attempts per day`,
    {retryAt: faceState.enrolmentRetryAt},
  );
}
