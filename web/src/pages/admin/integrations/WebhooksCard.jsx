import {useWebhookList} from '@portico/client/integrations';
import {useTranslation} from 'react-i18next';
import {Card, EmptyState, ListRow, PagedList} from '../../../components/index.js';
import {getPath} from '../../../routing/getPath.js';
import {AddWebhookButton} from './AddWebhookButton.jsx';

function renderWebhook({id, url, eventsText, chip}) {
  return (
    <ListRow
      icon="webhook"
      tone="accent"
      title={url}
      subtitle={eventsText}
      chip={chip}
      to={getPath('WebhookDetail', {id})}
    />
  );
}

export function WebhooksCard() {
  const {t} = useTranslation();
  const list = useWebhookList();
  return (
    <Card
      title={t('integrations.webhooks.title')}
      description={t('integrations.webhooks.description')}
      action={<AddWebhookButton />}
    >
      <PagedList
        list={list}
        renderItem={renderWebhook}
        emptyState={
          <EmptyState
            isCompact
            illustration="integrations"
            title={t('integrations.webhooks.emptyTitle')}
            message={t('integrations.webhooks.emptyMessage')}
          />
        }
      />
    </Card>
  );
}
