import {useTranslation} from 'react-i18next';
import {Page} from '../../../components/index.js';
import {ApiKeysCard} from './ApiKeysCard.jsx';
import {WebhooksCard} from './WebhooksCard.jsx';

export function IntegrationsPage() {
  const {t} = useTranslation();
  return (
    <Page title={t('navigation.screens.Integrations')} subtitle={t('integrations.subtitle')}>
      <ApiKeysCard />
      <WebhooksCard />
    </Page>
  );
}
