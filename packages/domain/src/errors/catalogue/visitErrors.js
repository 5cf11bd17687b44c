export const VISIT_ERRORS = {};
