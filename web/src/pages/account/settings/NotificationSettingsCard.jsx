import {useNotificationCategories} from '@portico/client/settings';
import {useTranslation} from 'react-i18next';
import {Card, RowList, SwitchField} from '../../../components/index.js';
import {PermissionNotice} from '../notifications/PermissionNotice.jsx';

export function NotificationSettingsCard() {
  const {t} = useTranslation();
  const categories = useNotificationCategories();
  return (
    <Card title={t('settings.notifications')} description={t('settings.notificationsHint')}>
      <PermissionNotice explainsDenial />
      <RowList>
        {categories.map(({key, label, hint, value, onChange}) => (
          <SwitchField
            key={key}
            py="sm"
            label={label}
            hint={hint}
            value={value}
            onChange={onChange}
          />
        ))}
      </RowList>
    </Card>
  );
}
