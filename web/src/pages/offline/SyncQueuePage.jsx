import {useIsOnline} from '@portico/client/network';
import {useQueueItems} from '@portico/client/offline';
import {useTranslation} from 'react-i18next';
import {ActionButton, Card, EmptyState, Page} from '../../components/index.js';
import {QueueItemList} from './QueueItemList.jsx';

export function SyncQueuePage() {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {items, hasWaitingItems, isSyncing, syncNow} = useQueueItems();
  const syncButton = (
    <ActionButton
      label={t('offline.syncNow')}
      icon="sync"
      loading={isSyncing}
      disabled={!isOnline}
      onClick={syncNow}
    />
  );

  return (
    <Page
      title={t('offline.title')}
      subtitle={t('offline.subtitle')}
      actions={hasWaitingItems && syncButton}
      isNarrow
    >
      <Card>
        {items.length > 0 ? (
          <QueueItemList />
        ) : (
          <EmptyState
            illustration="approvals"
            title={t('offline.emptyTitle')}
            message={t('offline.emptyMessage')}
          />
        )}
      </Card>
    </Page>
  );
}
