const DEFAULT_EXPIRY_DATE = '2035-06-30';
const DEFAULT_REASONS = {verified: null, manual_review: 'name_mismatch', failed: 'expired'};

function buildResult({status, reason = DEFAULT_REASONS[status], expiryDate = DEFAULT_EXPIRY_DATE}) {
  const isReadable = reason !== 'unreadable';
  return {
    status,
    reason,
    checks: {
      numberMatches: isReadable && reason !== 'number_mismatch',
      nameMatches: isReadable && reason !== 'name_mismatch',
      portraitMatches: isReadable && reason !== 'portrait_mismatch',
    },
    extracted: {expiryDate: isReadable ? expiryDate : null},
  };
}

function selectStatusByNumber(idNumber) {
  if (idNumber.endsWith('0000')) return 'failed';
  return idNumber.endsWith('9999') ? 'manual_review' : 'verified';
}

/**
 * An IdVerifier that reads no image. A number that ends in 0000 fails, one that ends in 9999 goes
 * to manual review, and any other is verified, unless `setResult` has fixed the result.
 */
export function createFakeIdVerifier() {
  let fixedResult = null;
  return {
    async verifyId({idNumber}) {
      return buildResult(fixedResult ?? {status: selectStatusByNumber(idNumber)});
    },
    /** Takes `{status, reason?, expiryDate?}`. */
    setResult(result) {
      fixedResult = result;
    },
    reset() {
      fixedResult = null;
    },
    async close() {},
  };
}
