import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  FloatingButton,
  Screen,
  StackHeader,
  Toolbar,
  UnderlineTabs,
} from '../../components/index.js';
import {ApiKeyList} from './ApiKeyList.js';
import {WebhookList} from './WebhookList.js';

const FORM_SCREENS = {apiKeys: 'ApiKeyForm', webhooks: 'WebhookForm'};

export function IntegrationsScreen({navigation}) {
  const {t} = useTranslation();
  const [tab, setTab] = useState('apiKeys');
  const tabOptions = Object.keys(FORM_SCREENS).map(value => ({
    value,
    label: t(`integrations.${value}.title`),
  }));

  return (
    <Screen
      header={
        <StackHeader
          title={t('navigation.screens.Integrations')}
          subtitle={t('integrations.subtitle')}
        />
      }
      floatingAction={
        <FloatingButton
          label={t(`integrations.${tab}.create`)}
          onPress={() => navigation.navigate(FORM_SCREENS[tab])}
        />
      }
      isScrollable={false}
      isPadded={false}
    >
      <Toolbar>
        <UnderlineTabs options={tabOptions} value={tab} onChange={setTab} />
      </Toolbar>
      {tab === 'apiKeys' ? <ApiKeyList /> : <WebhookList />}
    </Screen>
  );
}
