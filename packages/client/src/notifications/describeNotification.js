import {formatTimeAgo} from '../format/index.js';
import {getTargetScreen} from '../navigation/index.js';

export const CATEGORY_APPEARANCES = {
  approvals: {icon: 'check-decagram-outline', tone: 'warning'},
  decisions: {icon: 'clipboard-text-clock-outline', tone: 'accent'},
  visits: {icon: 'badge-account-outline', tone: 'primary'},
  security: {icon: 'shield-alert-outline', tone: 'danger'},
  account: {icon: 'account-outline', tone: 'neutral'},
};

export function describeNotification(notification) {
  return {
    ...notification,
    ...CATEGORY_APPEARANCES[notification.category],
    timeText: formatTimeAgo(notification.createdAt),
    isUnread: notification.readAt === null,
    screen: getTargetScreen(notification.target),
  };
}
