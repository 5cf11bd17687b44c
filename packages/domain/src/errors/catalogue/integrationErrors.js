export const INTEGRATION_ERRORS = {};
