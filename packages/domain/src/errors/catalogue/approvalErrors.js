export const APPROVAL_ERRORS = {};
