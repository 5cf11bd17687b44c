export const ID_TYPES = ['passport', 'national_id', 'driving_licence', 'aadhaar', 'pan'];
export const MIN_ID_NUMBER_LENGTH = 5;
export const MAX_ID_NUMBER_LENGTH = 40;
export const MAX_ID_SCAN_COUNT = 2;
/** The longer side of a scan, as clients send it and as a reviewer sees it. */
export const ID_SCAN_SIDE_PIXELS = 1600;
export const ID_SCAN_RETENTION_DAYS = 30;
export const MAX_REVIEW_COMMENT_LENGTH = 500;

/** The sides of a document that a client scans. */
export function listIdSides(idType) {
  return idType === 'national_id' ? ['front', 'back'] : ['front'];
}
