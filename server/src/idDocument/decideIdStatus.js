import {hasExpiryDate} from './fields/compareFields.js';
import {hasValidChecksum} from './fields/documentNumber.js';

function findFailureReason({idType, idNumber, currentTime}, {expiryDate}) {
  if (!hasValidChecksum(idType, idNumber)) return 'invalid_number';
  // A document is valid through its expiry date.
  const currentDate = currentTime.toISOString().slice(0, 10);
  return expiryDate !== null && expiryDate < currentDate ? 'expired' : null;
}

function findReviewReason({idType, template}, findings) {
  if (!findings.isReadable) return 'unreadable';
  if (!findings.numberMatches) return 'number_mismatch';
  if (!findings.nameMatches) return 'name_mismatch';
  if (hasExpiryDate(idType) && findings.expiryDate === null) return 'expiry_unreadable';
  if (!template) return 'face_not_enrolled';
  if (!findings.hasPortrait) return 'portrait_not_found';
  return findings.portraitMatches ? null : 'portrait_mismatch';
}

/** Returns `{status, reason}` for a verifyId request and what was found on its scans. */
export function decideIdStatus(request, findings) {
  const failureReason = findFailureReason(request, findings);
  if (failureReason) return {status: 'failed', reason: failureReason};
  const reason = findReviewReason(request, findings);
  return {status: reason ? 'manual_review' : 'verified', reason};
}
