import {ACCOUNT_ERRORS} from './catalogue/accountErrors.js';
import {ACTIVITY_ERRORS} from './catalogue/activityErrors.js';
import {APPROVAL_ERRORS} from './catalogue/approvalErrors.js';
import {ATTENDANCE_ERRORS} from './catalogue/attendanceErrors.js';
import {FACE_ERRORS} from './catalogue/faceErrors.js';
import {GATE_ERRORS} from './catalogue/gateErrors.js';
import {INTEGRATION_ERRORS} from './catalogue/integrationErrors.js';
import {LEAVE_ERRORS} from './catalogue/leaveErrors.js';
import {ORGANISATION_ERRORS} from './catalogue/organisationErrors.js';
import {PRIVACY_ERRORS} from './catalogue/privacyErrors.js';
import {REQUEST_ERRORS} from './catalogue/requestErrors.js';
import {VISIT_ERRORS} from './catalogue/visitErrors.js';

/** The error catalogue: every code that the API returns, with its HTTP status. */
export const ERROR_STATUSES = {
  ...ACCOUNT_ERRORS,
  ...ACTIVITY_ERRORS,
  ...APPROVAL_ERRORS,
  ...ATTENDANCE_ERRORS,
  ...FACE_ERRORS,
  ...GATE_ERRORS,
  ...INTEGRATION_ERRORS,
  ...LEAVE_ERRORS,
  ...ORGANISATION_ERRORS,
  ...PRIVACY_ERRORS,
  ...REQUEST_ERRORS,
  ...VISIT_ERRORS,
};
