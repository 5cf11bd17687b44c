export const MIN_CHECK_OUT_INTERVAL_MINUTES = 30;
/** For this long after a check-in the shift can be ended, also on the next date. */
export const MAX_OPEN_SHIFT_HOURS = 16;
/** The days of hours that Home shows. */
export const RECENT_DAY_COUNT = 7;
export const REGULARISATION_WINDOW_DAYS = 30;
export const MAX_PENDING_REGULARISATIONS = 3;
export const MAX_CORRECTION_REASON_LENGTH = 500;
export const MAX_TOTALS_RANGE_DAYS = 366;
