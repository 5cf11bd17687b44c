import {accountRoutes} from '../pages/account/routes.js';
import {activitiesRoutes} from '../pages/activities/routes.js';
import {adminRoutes} from '../pages/admin/routes.js';
import {approvalsRoutes} from '../pages/approvals/routes.js';
import {attendanceRoutes} from '../pages/attendance/routes.js';
import {faceRoutes} from '../pages/face/routes.js';
import {gateRoutes} from '../pages/gate/routes.js';
import {leaveRoutes} from '../pages/leave/routes.js';
import {overviewRoutes} from '../pages/overview/routes.js';
import {visitsRoutes} from '../pages/visits/routes.js';

/** Every page, as `{name, path, audiences, loadPage, isFullScreen}`. */
export const ROUTES = [
  ...accountRoutes,
  ...activitiesRoutes,
  ...adminRoutes,
  ...approvalsRoutes,
  ...attendanceRoutes,
  ...faceRoutes,
  ...gateRoutes,
  ...leaveRoutes,
  ...overviewRoutes,
  ...visitsRoutes,
];
