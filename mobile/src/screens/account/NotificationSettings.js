import {useNotificationCategories} from '@portico/client/settings';
import {useTranslation} from 'react-i18next';
import {ListCard, SectionHeader, SwitchRow, Text} from '../../components/index.js';
import {NotificationPermissionNotice} from './NotificationPermissionNotice.js';

export function NotificationSettings() {
  const {t} = useTranslation();
  const categories = useNotificationCategories();

  return (
    <>
      <SectionHeader title={t('settings.notifications')} />
      <NotificationPermissionNotice />
      <ListCard>
        {categories.map(({key, ...category}) => (
          <SwitchRow key={key} {...category} />
        ))}
      </ListCard>
      <Text variant="caption" color="textSecondary">
        {t('settings.notificationsHint')}
      </Text>
    </>
  );
}
