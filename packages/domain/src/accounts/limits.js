export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MINUTES = 10;
export const MAX_SIGN_IN_CODE_ATTEMPTS = 5;
export const SESSION_TTL_DAYS = 90;
export const LANGUAGES = ['en', 'es'];
export const DEFAULT_LANGUAGE = 'en';
