import {Box} from '@mantine/core';
import {useNotificationInbox} from '@portico/client/notifications';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  Card,
  EmptyState,
  ListRow,
  Page,
  PagedList,
} from '../../../components/index.js';
import {useOpenScreen} from '../../../routing/useOpenScreen.js';
import {PermissionNotice} from './PermissionNotice.jsx';

export function NotificationsPage() {
  const {t} = useTranslation();
  const openScreen = useOpenScreen();
  const {list, unreadCount, markAllRead, openNotification} = useNotificationInbox(
    ({name, params}) => openScreen(name, params),
  );
  const unreadText =
    unreadCount > 0
      ? t('notifications.unreadCount', {count: unreadCount})
      : t('notifications.allRead');

  function renderNotification(notification) {
    const {icon, tone, title, body, timeText, isUnread, screen} = notification;
    return (
      <ListRow
        icon={icon}
        tone={isUnread ? tone : 'neutral'}
        title={title}
        subtitle={body}
        caption={timeText}
        trailing={
          isUnread && (
            <Box
              role="img"
              aria-label={t('notifications.unread')}
              w={10}
              h={10}
              m={5}
              bdrs="50%"
              bg="primary"
            />
          )
        }
        onClick={isUnread || screen ? () => openNotification(notification) : undefined}
      />
    );
  }

  return (
    <Page
      title={t('navigation.screens.Notifications')}
      subtitle={!list.isLoading && !list.error && unreadText}
      actions={
        unreadCount > 0 && (
          <ActionButton
            variant="default"
            icon="check-all"
            label={t('notifications.markAllRead')}
            loading={markAllRead.isRunning}
            onClick={() => markAllRead.run()}
          />
        )
      }
    >
      <PermissionNotice />
      <Card py="sm">
        <PagedList
          list={list}
          renderItem={renderNotification}
          emptyState={
            <EmptyState
              illustration="notifications"
              title={t('notifications.emptyTitle')}
              message={t('notifications.emptyMessage')}
            />
          }
        />
      </Card>
    </Page>
  );
}
