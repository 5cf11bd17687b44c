import {activitiesFeature} from './activities/index.js';
import {apiKeysFeature} from './apiKeys/index.js';
import {approvalsFeature} from './approvals/index.js';
import {attendanceFeature} from './attendance/index.js';
import {auditFeature} from './audit/index.js';
import {authFeature} from './auth/index.js';
import {employeeImportFeature} from './employeeImport/index.js';
import {employeesFeature} from './employees/index.js';
import {exportsFeature} from './exports/index.js';
import {facesFeature} from './faces/index.js';
import {gateFeature} from './gate/index.js';
import {govIdsFeature} from './govIds/index.js';
import {healthFeature} from './health/index.js';
import {integrationApiFeature} from './integrationApi/index.js';
import {invitationsFeature} from './invitations/index.js';
import {kiosksFeature} from './kiosks/index.js';
import {leaveFeature} from './leave/index.js';
import {meFeature} from './me/index.js';
import {notificationsFeature} from './notifications/index.js';
import {organisationsFeature} from './organisations/index.js';
import {overviewFeature} from './overview/index.js';
import {privacyFeature} from './privacy/index.js';
import {regularisationsFeature} from './regularisations/index.js';
import {securityFeature} from './security/index.js';
import {sitesFeature} from './sites/index.js';
import {visitorsFeature} from './visitors/index.js';
import {visitsFeature} from './visits/index.js';
import {webhooksFeature} from './webhooks/index.js';

/**
 * A feature has any of these members. `db` is a transaction, or the database for a read.
 *
 * - `routes`: an Express router, or a list of them, mounted under /api.
 * - `jobs`: job definitions; see platform/jobQueue.js.
 * - `constraintErrors`: the error code for each database constraint that a request can violate.
 * - `tokenType`: `{prefix, findCaller(context, token)}` for a kind of bearer token.
 * - `approvalSubject`: plugs a kind of request into the approvals feature.
 * - `describePerson(context, db, person)`: returns fields to add to `GET /me`.
 * - `describeSetup(context, db, orgId)`: returns fields to add to `GET /organisation/setup`.
 * - `onOrganisationCreated(context, db, organisation)`: inserts the organisation's defaults.
 * - `onOrganisationClosing(context, db, lastMember)`: runs before its records are deleted.
 * - `onEmployeeJoined`, `onEmployeeUpdated`, `onEmployeeDeactivated(context, db, person)`.
 * - `onSiteArchived(context, db, site)`.
 * - `onFaceChanged(context, db, person)`: a face template was stored or deleted.
 * - `onVisitorIdentityChanged(context, db, visitor)`: their ID was replaced or needs a new check.
 * - `onGovIdReviewed(context, db, visitor)`: the caller's organisation decided on their ID.
 * - `onDeletionRequested(context, db, person)`.
 * - `exportPersonalData(context, db, person)`: returns sections for "Download my data".
 * - `erasePersonalData(context, db, person)`: removes what deleting the person's row would leave.
 */
export const FEATURES = [
  healthFeature,
  authFeature,
  meFeature,
  organisationsFeature,
  sitesFeature,
  invitationsFeature,
  employeesFeature,
  employeeImportFeature,
  facesFeature,
  securityFeature,
  leaveFeature,
  attendanceFeature,
  regularisationsFeature,
  activitiesFeature,
  visitorsFeature,
  govIdsFeature,
  visitsFeature,
  // After its subjects, so that it reassigns only the requests that their hooks have not withdrawn.
  approvalsFeature,
  kiosksFeature,
  gateFeature,
  overviewFeature,
  exportsFeature,
  apiKeysFeature,
  integrationApiFeature,
  privacyFeature,
  // Last, so that erasure also removes what the other features' hooks have just written.
  webhooksFeature,
  notificationsFeature,
  auditFeature,
];
