import {useNotificationPermission} from '@portico/client/notifications';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/index.js';
import {openSystemSettings} from '../../services/permissions.js';

export function NotificationPermissionNotice() {
  const {t} = useTranslation();
  const {status, request} = useNotificationPermission();

  if (status === 'undetermined') {
    return (
      <Notice
        icon="bell-ring-outline"
        message={t('notifications.permission.undetermined')}
        action={{label: t('notifications.permission.allow'), onPress: request}}
      />
    );
  }
  if (status === 'denied') {
    return (
      <Notice
        tone="warning"
        icon="bell-off-outline"
        message={t('notifications.permission.denied')}
        action={{label: t('common.openSettings'), onPress: openSystemSettings}}
      />
    );
  }
  return null;
}
