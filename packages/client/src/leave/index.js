export {
  describeBalance,
  describeLeaveRequest,
  describeTeamLeave,
  listLeaveDetailRows,
  listRequestBalances,
} from './describeLeave.js';
export {leaveApi} from './leaveApi.js';
export {useHolidayForm} from './useHolidayForm.js';
export {useHolidayList} from './useHolidayList.js';
export {useHolidayRemoval} from './useHolidayRemoval.js';
export {useLeaveCancellation} from './useLeaveCancellation.js';
export {useLeaveDashboard} from './useLeaveDashboard.js';
export {useCurrentBalancesQuery, useLeaveForm} from './useLeaveForm.js';
export {useLeaveTypeActions} from './useLeaveTypeActions.js';
export {useLeaveTypeForm} from './useLeaveTypeForm.js';
export {useLeaveTypeList} from './useLeaveTypeList.js';
export {usePolicyTabs} from './usePolicyTabs.js';
export {useWorkingWeekForm} from './useWorkingWeekForm.js';
