function getUnverifiedStatus(govId, review) {
  if (govId.status === 'failed' || review?.decision === 'failed') return 'failed';
  return govId.status === 'manual_review' && govId.hasScan ? 'manual_review' : 'rescan_needed';
}

/**
 * What a visitor's ID is worth at one organisation on a YYYY-MM-DD `date`. `review` is that
 * organisation's review, if it has one. Returns `{status, verifiedBy}`, where status is verified,
 * missing, manual_review, rescan_needed, failed or expired.
 */
export function getIdCheck(govId, review, date) {
  if (!govId) return {status: 'missing', verifiedBy: null};
  const isVerifiedByPerson = govId.status === 'manual_review' && review?.decision === 'verified';
  if (govId.status !== 'verified' && !isVerifiedByPerson) {
    return {status: getUnverifiedStatus(govId, review), verifiedBy: null};
  }
  const expiryDate = govId.extracted.expiryDate ?? review?.expiryDate;
  // A document is valid through its expiry date.
  if (expiryDate && expiryDate < date) return {status: 'expired', verifiedBy: null};
  return {status: 'verified', verifiedBy: isVerifiedByPerson ? 'person' : 'software'};
}
