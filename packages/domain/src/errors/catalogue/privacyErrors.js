export const PRIVACY_ERRORS = {};
