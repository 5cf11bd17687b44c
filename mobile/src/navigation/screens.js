import {accountScreens} from '../screens/account/accountScreens.js';
import {activitiesScreens} from '../screens/activities/activitiesScreens.js';
import {approvalsScreens} from '../screens/approvals/approvalsScreens.js';
import {attendanceScreens} from '../screens/attendance/attendanceScreens.js';
import {faceScreens} from '../screens/face/faceScreens.js';
import {gateScreens} from '../screens/gate/gateScreens.js';
import {launchScreens} from '../screens/launch/launchScreens.js';
import {leaveScreens} from '../screens/leave/leaveScreens.js';
import {overviewScreens} from '../screens/overview/overviewScreens.js';
import {visitsScreens} from '../screens/visits/visitsScreens.js';

/**
 * Each entry is `{name, component, audiences, path?, options?, useBadgeCount?}`. `path` is its
 * deep link. An audience without tabs starts on the first screen that lists it.
 */
export const SCREENS = [
  ...launchScreens,
  ...accountScreens,
  ...attendanceScreens,
  ...leaveScreens,
  ...approvalsScreens,
  ...activitiesScreens,
  ...faceScreens,
  ...visitsScreens,
  ...gateScreens,
  ...overviewScreens,
];

/** Returns the screens that an account can open at its stage. */
export function listAvailableScreens({stage, isAdmin}) {
  const audience = stage === 'choosePath' ? 'onboarding' : stage;
  return SCREENS.filter(
    ({audiences}) =>
      audiences.includes(audience) ||
      (stage === 'employee' && isAdmin && audiences.includes('admin')),
  );
}
