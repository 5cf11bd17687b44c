export const ORGANISATION_CODE_LENGTH = 6;
export const DEFAULT_TEMP_LIMIT_C = 37.5;
export const MIN_TEMP_LIMIT_C = 35;
export const MAX_TEMP_LIMIT_C = 42;
export const MIN_SITE_RADIUS_M = 50;
export const MAX_SITE_RADIUS_M = 1000;
export const MAX_EMPLOYEE_NUMBER_LENGTH = 40;
export const MAX_IMPORT_ROW_COUNT = 20000;
export const MAX_IMPORT_FILE_BYTES = 8 * 1024 * 1024;

/** The `code` of a faulty line in an employee import. */
export const IMPORT_LINE_ERROR_CODES = [
  'EMAIL_MISSING',
  'EMAIL_INVALID',
  'EMAIL_DUPLICATED',
  'NAME_MISSING',
  'NAME_INVALID',
  'ROLE_UNKNOWN',
  'EMPLOYEE_NUMBER_INVALID',
  'EMPLOYEE_NUMBER_TAKEN',
  'EMPLOYEE_INACTIVE',
  'MANAGER_UNKNOWN',
  'TOO_MANY_FIELDS',
];
