import {useIsOnline} from '@portico/client/network';
import {useQueueItems} from '@portico/client/offline';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, Screen, StackHeader} from '../../components/index.js';
import {QueueItemList} from './QueueItemList.js';

export function SyncQueueScreen() {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {items, hasWaitingItems, isSyncing, syncNow} = useQueueItems();
  const footer = hasWaitingItems && (
    <Button
      label={t('offline.syncNow')}
      icon="sync"
      isLoading={isSyncing}
      isDisabled={!isOnline}
      onPress={syncNow}
    />
  );

  return (
    <Screen header={<StackHeader title={t('offline.title')} />} footer={footer}>
      <QueueItemList />
      {items.length === 0 && (
        <EmptyState
          illustration="approvals"
          title={t('offline.emptyTitle')}
          message={t('offline.emptyMessage')}
        />
      )}
    </Screen>
  );
}
