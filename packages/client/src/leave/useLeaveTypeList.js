import {usePagedList} from '../api/index.js';
import {i18n} from '../i18n/index.js';
import {CATEGORY_APPEARANCES, formatDayCount} from './formatLeave.js';
import {leavePolicyApi} from './leavePolicyApi.js';

const ARCHIVED_APPEARANCE = {icon: 'archive-outline', tone: 'neutral'};

function describeLeaveType(leaveType) {
  const isArchived = leaveType.archivedAt !== null;
  return {
    ...leaveType,
    ...(isArchived ? ARCHIVED_APPEARANCE : CATEGORY_APPEARANCES[leaveType.category]),
    isArchived,
    subtitle: isArchived
      ? i18n.t('leave.types.archived')
      : i18n.t('leave.types.allowance', {days: formatDayCount(leaveType.yearlyDays)}),
  };
}

export function useLeaveTypeList() {
  return usePagedList(leavePolicyApi.endpoints.listLeaveTypes, undefined, {
    mapItem: describeLeaveType,
  });
}
