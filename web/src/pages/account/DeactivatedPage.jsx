import {usePerson} from '@portico/client/session';
import {useTranslation} from 'react-i18next';
import {IconDisc} from '../../components/index.js';
import {AccountLayout} from './AccountLayout.jsx';
import {PrivacyCard} from './settings/PrivacyCard.jsx';

export function DeactivatedPage() {
  const {t} = useTranslation();
  const {organisation} = usePerson();
  return (
    <AccountLayout
      artwork={<IconDisc icon="account-off-outline" tone="warning" size={64} />}
      title={t('account.deactivated.title')}
      message={t('account.deactivated.message', {organisationName: organisation.name})}
    >
      <PrivacyCard />
    </AccountLayout>
  );
}
