import {Text} from '@mantine/core';
import {useWebhookDetail} from '@portico/client/integrations';
import {useTranslation} from 'react-i18next';
import {useParams} from 'react-router';
import {
  ActionButton,
  Card,
  ChipList,
  ConfirmDialog,
  DataTable,
  EmptyState,
  Page,
  QueryView,
  StatusChip,
} from '../../../components/index.js';
import {getPath} from '../../../routing/getPath.js';
import {useOpenScreen} from '../../../routing/useOpenScreen.js';

export function WebhookPage() {
  const {t} = useTranslation();
  const openScreen = useOpenScreen();
  const {query, webhook, deliveries, testing, deletion} = useWebhookDetail(useParams().id, {
    onDeleted: () => openScreen('Integrations'),
  });
  const columns = [
    {
      key: 'event',
      header: t('integrations.deliveries.event'),
      render: ({title}) => <Text variant="label">{title}</Text>,
    },
    {key: 'time', header: t('integrations.deliveries.time'), render: ({timeText}) => timeText},
    {
      key: 'outcome',
      header: t('integrations.deliveries.outcome'),
      render: ({outcomeText}) => outcomeText,
    },
    {key: 'status', header: t('common.status'), render: ({chip}) => <StatusChip {...chip} />},
  ];
  const actions = (
    <>
      <ActionButton
        variant="default"
        c="danger"
        icon="trash-can-outline"
        label={t('integrations.webhooks.delete')}
        onClick={() => deletion.open()}
      />
      <ActionButton
        icon="send-outline"
        label={t('integrations.webhooks.test')}
        loading={testing.isRunning}
        onClick={() => testing.run()}
      />
    </>
  );

  return (
    <Page
      title={t('integrations.webhooks.webhook')}
      subtitle={webhook?.url}
      backTo={getPath('Integrations')}
      actions={webhook && actions}
    >
      <QueryView query={query}>
        {() => (
          <>
            <Card title={t('integrations.webhooks.events')}>
              <ChipList chips={webhook.eventChips} />
            </Card>
            <Card title={t('integrations.deliveries.title')}>
              <DataTable
                label={t('integrations.deliveries.title')}
                list={deliveries}
                columns={columns}
                emptyState={
                  <EmptyState
                    isCompact
                    illustration="integrations"
                    title={t('integrations.deliveries.emptyTitle')}
                    message={t('integrations.deliveries.emptyMessage')}
                  />
                }
              />
            </Card>
          </>
        )}
      </QueryView>
      <ConfirmDialog confirmation={deletion} />
    </Page>
  );
}
