import {useWebhookForm} from '@portico/client/integrations';
import {useTranslation} from 'react-i18next';
import {ChoiceField, TextField} from '../../components/index.js';
import {SecretFormScreen} from './SecretFormScreen.js';

export function WebhookFormScreen() {
  const {t} = useTranslation();
  const {form, eventOptions, secret} = useWebhookForm();

  return (
    <SecretFormScreen
      title={t('integrations.webhooks.create')}
      description={t('integrations.webhooks.description')}
      form={form}
      secret={secret}
    >
      <TextField
        form={form}
        name="url"
        label={t('integrations.webhooks.url')}
        placeholder={t('integrations.webhooks.urlPlaceholder')}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ChoiceField
        form={form}
        name="eventTypes"
        label={t('integrations.webhooks.events')}
        options={eventOptions}
        isMultiple
      />
    </SecretFormScreen>
  );
}
