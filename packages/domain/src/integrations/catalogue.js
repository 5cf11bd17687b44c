export const DATASET_NAMES = [
  'attendance',
  'leave',
  'activities',
  'visits',
  'gate-events',
  'employees',
];
/** The datasets whose records belong to a site. */
export const SITE_DATASET_NAMES = ['attendance', 'activities', 'visits', 'gate-events'];
export const EXPORT_FORMATS = ['csv', 'json'];

export const API_KEY_SCOPES = [...DATASET_NAMES.map(name => `${name}:read`), 'employees:write'];

export const WEBHOOK_EVENT_TYPES = [
  'attendance.checked_in',
  'attendance.checked_out',
  'leave.approved',
  'leave.rejected',
  'leave.cancelled',
  'gate.allowed',
  'gate.denied',
];
export const WEBHOOK_TEST_EVENT_TYPE = 'webhook.test';
export const MAX_WEBHOOK_COUNT = 10;
