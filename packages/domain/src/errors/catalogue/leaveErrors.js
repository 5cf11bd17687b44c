export const LEAVE_ERRORS = {};
