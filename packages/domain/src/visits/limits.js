/** A QR code is valid from this long before the visit's start. */
export const ENTRY_LEAD_MINUTES = 30;
export const MAX_VISIT_HOURS = 24;
export const MAX_RESCHEDULE_COUNT = 2;
export const SLOT_INTERVAL_MINUTES = 30;
export const MAX_PURPOSE_LENGTH = 200;
export const MIN_HOST_SEARCH_LENGTH = 2;
export const MAX_HOST_RESULT_COUNT = 10;
export const MAX_BLOCK_REASON_LENGTH = 500;
/** Staff see a visitor's phone, portrait and ID until this long after the visit's end. */
export const IDENTITY_VISIBILITY_DAYS = 30;
