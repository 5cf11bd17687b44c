import {usePagedList} from '../api/index.js';
import {useAction} from '../forms/index.js';
import {describeNotification} from './describeNotification.js';
import {notificationsApi} from './notificationsApi.js';
import {useUnreadCount} from './useUnreadCount.js';

/** `openScreen({name, params})` is called when a notification about a record is opened. */
export function useNotificationInbox(openScreen) {
  const [markRead] = notificationsApi.useMarkNotificationReadMutation();
  const [markAllRead] = notificationsApi.useMarkAllNotificationsReadMutation();
  return {
    list: usePagedList(notificationsApi.endpoints.listNotifications, undefined, {
      mapItem: describeNotification,
    }),
    unreadCount: useUnreadCount(),
    markAllRead: useAction(() => markAllRead().unwrap()),
    openNotification({id, isUnread, screen}) {
      if (isUnread) markRead(id);
      if (screen) openScreen(screen);
    },
  };
}
