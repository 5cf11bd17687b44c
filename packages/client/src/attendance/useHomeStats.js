import {useTranslation} from 'react-i18next';
import {useTodayActivityCount} from '../activities/index.js';
import {usePendingApprovalCount} from '../approvals/index.js';

const UNKNOWN_COUNT_TEXT = '–';

export function useHomeStats() {
  const {t} = useTranslation();
  const approvalCount = usePendingApprovalCount();
  const activityCount = useTodayActivityCount();
  return [
    {
      screen: 'Approvals',
      icon: 'check-decagram-outline',
      tone: 'warning',
      label: t('attendance.home.toApprove'),
      value: approvalCount ?? UNKNOWN_COUNT_TEXT,
    },
    {
      screen: 'Activities',
      icon: 'clipboard-text-outline',
      tone: 'accent',
      label: t('attendance.home.activities', {count: activityCount ?? 0}),
      value: activityCount ?? UNKNOWN_COUNT_TEXT,
    },
  ];
}
