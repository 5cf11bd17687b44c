const DEFAULTS_BY_STATUS = {
  verified: {reason: null, expiryDate: '2035-06-30'},
  manual_review: {reason: 'name_mismatch', expiryDate: '2035-06-30'},
  failed: {reason: 'expired', expiryDate: '2020-06-30'},
};

function buildResult({status, ...overrides}) {
  const defaults = DEFAULTS_BY_STATUS[status];
  const {reason = defaults.reason, expiryDate = defaults.expiryDate} = overrides;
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
