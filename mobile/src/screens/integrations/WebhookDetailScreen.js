import {useWebhookDetail} from '@portico/client/integrations';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  ChipList,
  ConfirmationSheet,
  EmptyState,
  IconButton,
  ListRow,
  PagedList,
  Screen,
  SectionHeader,
  StackHeader,
} from '../../components/index.js';

export function WebhookDetailScreen({navigation, route}) {
  const {t} = useTranslation();
  const {webhook, deliveries, testing, deletion} = useWebhookDetail(route.params.id, {
    onDeleted: navigation.goBack,
  });

  const deleteButton = (
    <IconButton
      icon="delete-outline"
      color="danger"
      accessibilityLabel={t('integrations.webhooks.delete')}
      onPress={deletion.open}
    />
  );
  const summary = webhook && (
    <>
      <Card>
        <ListRow isPadded={false} icon="webhook" title={webhook.url} />
        <ChipList chips={webhook.eventChips} />
        <Button
          label={t('integrations.webhooks.test')}
          icon="send-outline"
          variant="tonal"
          isCompact
          isLoading={testing.isRunning}
          onPress={testing.run}
        />
      </Card>
      <SectionHeader title={t('integrations.deliveries.title')} />
    </>
  );

  return (
    <Screen
      header={
        <StackHeader
          title={t('integrations.webhooks.webhook')}
          trailing={webhook && deleteButton}
        />
      }
      isScrollable={false}
      isPadded={false}
    >
      <PagedList
        list={deliveries}
        header={summary}
        renderItem={({title, outcomeText, timeText, chip}) => (
          <ListRow accessible title={title} subtitle={outcomeText} caption={timeText} chip={chip} />
        )}
        emptyState={
          <EmptyState
            isCompact
            illustration="integrations"
            title={t('integrations.deliveries.emptyTitle')}
            message={t('integrations.deliveries.emptyMessage')}
          />
        }
      />
      <ConfirmationSheet confirmation={deletion} />
    </Screen>
  );
}
