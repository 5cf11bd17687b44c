import {notificationsApi} from './notificationsApi.js';

export function useUnreadCount() {
  return notificationsApi.useGetUnreadNotificationCountQuery().data?.unreadCount ?? 0;
}
