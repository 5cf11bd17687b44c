import {useUnreadCount} from '@portico/client/notifications';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../buttons/IconButton.js';

export function NotificationBell() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount();
  return (
    <IconButton
      icon="bell-outline"
      badgeCount={count}
      accessibilityLabel={
        count > 0
          ? t('navigation.unreadNotifications', {count})
          : t('navigation.screens.Notifications')
      }
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
