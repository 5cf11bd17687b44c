import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {isWaiting, selectIsSyncing, selectQueueItems} from './offlineSlice.js';

/** The `{tone, icon, text}` of the sync bar, or null when the queue is empty. */
export function useSyncStatus() {
  const {t} = useTranslation();
  const items = useSelector(selectQueueItems);
  const isSyncing = useSelector(selectIsSyncing);
  const count = items.filter(isWaiting).length;
  const refusedCount = items.length - count;

  if (items.length === 0) return null;
  if (refusedCount > 0) {
    return {
      tone: 'danger',
      icon: 'sync-alert',
      text: t('offline.bar.refused', {count: refusedCount}),
    };
  }
  if (isSyncing) return {tone: 'primary', icon: 'sync', text: t('offline.bar.syncing', {count})};
  return {tone: 'primary', icon: 'cloud-upload-outline', text: t('offline.bar.waiting', {count})};
}
