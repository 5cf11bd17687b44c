import {accountScreens} from '../screens/account/accountScreens.js';
import {activitiesScreens} from '../screens/activities/activitiesScreens.js';
import {approvalsScreens} from '../screens/approvals/approvalsScreens.js';
import {attendanceScreens} from '../screens/attendance/attendanceScreens.js';
import {authScreens} from '../screens/auth/authScreens.js';
import {employeesScreens} from '../screens/employees/employeesScreens.js';
import {faceScreens} from '../screens/face/faceScreens.js';
import {gateScreens} from '../screens/gate/gateScreens.js';
import {integrationsScreens} from '../screens/integrations/integrationsScreens.js';
import {launchScreens} from '../screens/launch/launchScreens.js';
import {leaveScreens} from '../screens/leave/leaveScreens.js';
import {organisationScreens} from '../screens/organisation/organisationScreens.js';
import {overviewScreens} from '../screens/overview/overviewScreens.js';
import {recordsScreens} from '../screens/records/recordsScreens.js';
import {visitsScreens} from '../screens/visits/visitsScreens.js';

/**
 * Each entry is `{name, component, audiences, path?, options?, useBadgeCount?}`. `path` is its
 * deep link. An audience without tabs starts on the first screen that lists it.
 */
export const SCREENS = [
  ...launchScreens,
  ...authScreens,
  ...accountScreens,
  ...attendanceScreens,
  ...leaveScreens,
  ...approvalsScreens,
  ...activitiesScreens,
  ...faceScreens,
  ...visitsScreens,
  ...gateScreens,
  ...overviewScreens,
  ...organisationScreens,
  ...employeesScreens,
  ...integrationsScreens,
  ...recordsScreens,
];

export function listScreensFor(audiences) {
  return SCREENS.filter(screen => screen.audiences.some(audience => audiences.includes(audience)));
}
