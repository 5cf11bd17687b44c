import {useNotificationPermission} from '@portico/client/notifications';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/index.js';

export function PermissionNotice({explainsDenial = false}) {
  const {t} = useTranslation();
  const {status, request} = useNotificationPermission();
  if (status === 'denied' && explainsDenial) {
    return (
      <Notice
        tone="neutral"
        icon="bell-off-outline"
        message={t('notifications.permission.deniedInBrowser')}
      />
    );
  }
  if (status !== 'undetermined') return null;
  return (
    <Notice
      icon="bell-ring-outline"
      message={t('notifications.permission.undetermined')}
      action={{label: t('notifications.permission.allow'), onClick: request}}
    />
  );
}
