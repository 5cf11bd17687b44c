import {WEBHOOK_EVENT_TYPES, webhookSchema} from '@portico/domain/integrations';
import {useTranslation} from 'react-i18next';
import {useForm} from '../forms/index.js';
import {getEventLabel} from './describeWebhook.js';
import {integrationsApi} from './integrationsApi.js';

/** After a submit, `secret` holds the signing secret, which the server never returns again. */
export function useWebhookForm() {
  const {t} = useTranslation();
  const [createWebhook, creation] = integrationsApi.useCreateWebhookMutation();
  return {
    form: useForm({
      schema: webhookSchema,
      initialValues: {url: '', eventTypes: []},
      errorFields: {WEBHOOK_URL_REFUSED: 'url'},
      onSubmit: values => createWebhook(values).unwrap(),
    }),
    eventOptions: WEBHOOK_EVENT_TYPES.map(value => ({value, label: getEventLabel(value)})),
    secret: creation.data && {
      title: t('integrations.webhooks.secretTitle'),
      message: t('integrations.webhooks.secretMessage'),
      label: t('integrations.webhooks.secretLabel'),
      value: creation.data.secret,
      dismiss: creation.reset,
    },
  };
}
