import {useNotificationInbox} from '@portico/client/notifications';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  IconButton,
  ListRow,
  PagedList,
  Screen,
  StackHeader,
} from '../../components/index.js';
import {useOpenScreen} from '../../navigation/useOpenScreen.js';
import {NotificationPermissionNotice} from './NotificationPermissionNotice.js';

export function NotificationsScreen() {
  const {t} = useTranslation();
  const openScreen = useOpenScreen();
  const {list, unreadCount, markAllRead, openNotification} = useNotificationInbox(
    ({name, params}) => openScreen(name, params),
  );
  const hasUnread = unreadCount > 0;

  const header = (
    <StackHeader
      title={t('navigation.screens.Notifications')}
      subtitle={hasUnread && t('notifications.unreadCount', {count: unreadCount})}
      trailing={
        hasUnread && (
          <IconButton
            icon="check-all"
            color="primary"
            accessibilityLabel={t('notifications.markAllRead')}
            onPress={markAllRead.run}
          />
        )
      }
    />
  );

  return (
    <Screen header={header} isScrollable={false} isPadded={false}>
      <PagedList
        list={list}
        header={<NotificationPermissionNotice />}
        renderItem={notification => (
          <ListRow
            icon={notification.icon}
            tone={notification.tone}
            title={notification.title}
            subtitle={notification.body}
            caption={notification.timeText}
            chip={notification.isUnread && {label: t('notifications.unread'), tone: 'primary'}}
            hasChevron={false}
            onPress={() => openNotification(notification)}
          />
        )}
        emptyState={
          <EmptyState
            illustration="notifications"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
