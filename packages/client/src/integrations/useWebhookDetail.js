import {useTranslation} from 'react-i18next';
import {usePagedList} from '../api/index.js';
import {useAction, useConfirmation} from '../forms/index.js';
import {describeDelivery, describeWebhook} from './describeWebhook.js';
import {integrationsApi} from './integrationsApi.js';

export function useWebhookDetail(webhookId, {onDeleted}) {
  const {t} = useTranslation();
  const query = integrationsApi.useGetWebhookQuery(webhookId);
  const [testWebhook] = integrationsApi.useTestWebhookMutation();
  const [deleteWebhook] = integrationsApi.useDeleteWebhookMutation();
  return {
    query,
    webhook: query.data && describeWebhook(query.data),
    deliveries: usePagedList(integrationsApi.endpoints.listWebhookDeliveries, webhookId, {
      mapItem: describeDelivery,
    }),
    testing: useAction(() => testWebhook(webhookId).unwrap(), {
      successMessage: t('integrations.webhooks.testQueued'),
    }),
    deletion: useConfirmation({
      describe: () => ({
        title: t('integrations.webhooks.deleteTitle'),
        message: t('integrations.webhooks.deleteMessage'),
        confirmLabel: t('integrations.webhooks.delete'),
      }),
      async onConfirm() {
        await deleteWebhook(webhookId).unwrap();
        onDeleted();
      },
      successMessage: t('integrations.webhooks.deleted'),
    }),
  };
}
