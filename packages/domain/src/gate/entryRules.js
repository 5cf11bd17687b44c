import moment from 'moment';
import {ApiError} from '../errors/index.js';
import {getEntryStart, getVisitStatus} from '../visits/index.js';

export const GATE_RESULTS = ['allowed', 'denied'];

/** The step of the gate check at which each denial reason arises. */
export const DENIAL_STEPS = {
  invalid_qr: 'card',
  wrong_site: 'card',
  not_approved: 'card',
  too_early: 'card',
  expired: 'card',
  blocked: 'card',
  face_locked: 'face',
  spoof: 'face',
  face_mismatch: 'face',
  temperature: 'temperature',
};
export const DENIAL_REASONS = Object.keys(DENIAL_STEPS);

export const MANUAL_TEMPERATURE_REASON = 'manual temp';
export const OVERRIDE_REASON = 'override';

const UNAPPROVED_STATUSES = ['pending', 'rejected', 'cancelled'];
const FACE_DENIAL_REASONS = {locked: 'face_locked', spoof: 'spoof'};

/**
 * Why a QR card does not admit its holder at `siteId`, or null if it does.
 * `visit` is null for a payload that is unreadable, altered or names no visit.
 */
export function findCardDenialReason(
  {visit, qrToken, isBlocked, isFaceLocked},
  siteId,
  currentTime,
) {
  if (!visit || visit.qrToken !== qrToken) return 'invalid_qr';
  if (visit.siteId !== siteId) return 'wrong_site';
  if (UNAPPROVED_STATUSES.includes(visit.status)) return 'not_approved';
  if (moment(currentTime).isBefore(getEntryStart(visit))) return 'too_early';
  if (!['approved', 'checked_in'].includes(getVisitStatus(visit, currentTime))) return 'expired';
  if (isBlocked) return 'blocked';
  return isFaceLocked ? 'face_locked' : null;
}

/** `{result, reason, faceMatch}` for the holder of a valid card. `tempC` is rounded to 0.1. */
export function decideEntry({faceOutcome, tempC, temperatureSource, tempLimitC}) {
  if (faceOutcome !== 'passed') {
    const reason = FACE_DENIAL_REASONS[faceOutcome] ?? 'face_mismatch';
    return {result: 'denied', reason, faceMatch: false};
  }
  if (tempC > tempLimitC) return {result: 'denied', reason: 'temperature', faceMatch: true};
  const reason = temperatureSource === 'manual' ? MANUAL_TEMPERATURE_REASON : null;
  return {result: 'allowed', reason, faceMatch: true};
}

export function assertManualCheckInAllowed(visit, currentTime) {
  const status = getVisitStatus(visit, currentTime);
  if (status !== 'approved') {
    throw new ApiError('MANUAL_CHECK_IN_REFUSED', `status must be approved, received ${status}`);
  }
}
