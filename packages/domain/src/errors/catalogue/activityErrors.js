export const ACTIVITY_ERRORS = {};
