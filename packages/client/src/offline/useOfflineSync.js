import {getYear} from '@portico/domain/leave';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {getToday} from '../format/index.js';
import {leaveApi} from '../leave/leaveApi.js';
import {useIsOffline, useIsOnline} from '../network/index.js';
import {selectIsAppActive} from '../network/useDeviceListeners.js';
import {useServices} from '../services/index.js';
import {useAccountStage} from '../session/index.js';
import {addDeletionListener} from './addDeletionListener.js';
import {isWaiting, selectFailedSyncCount, selectQueueItems} from './offlineSlice.js';
import {loadQueue} from './queueThunks.js';
import {useSyncNow} from './useSyncNow.js';

const MIN_RETRY_DELAY_MS = 2500;
const MAX_RETRY_DELAY_MS = 300000;

/** Loads the signed-in employee's queue and sends it whenever that can succeed. */
export function useOfflineSync() {
  const dispatch = useDispatch();
  const {crashReporter} = useServices();
  const syncNow = useSyncNow();
  const isEmployee = useAccountStage() === 'employee';
  const isOnline = useIsOnline();
  const isServerReachable = !useIsOffline();
  const isAppActive = useSelector(selectIsAppActive);
  const failedSyncCount = useSelector(selectFailedSyncCount);
  const hasWaitingItems = useSelector(selectQueueItems).some(isWaiting);

  // Keeps the leave types in the cache, so that a draft can be written without a connection.
  leaveApi.endpoints.getLeaveBalances.useQuerySubscription(getYear(getToday()), {
    skip: !isEmployee,
  });

  useEffect(() => dispatch(addDeletionListener()), [dispatch]);

  useEffect(() => {
    if (!isEmployee || !isAppActive) return;
    dispatch(loadQueue()).catch(error => crashReporter.recordError(error));
  }, [isEmployee, isAppActive, dispatch, crashReporter]);

  useEffect(() => {
    if (hasWaitingItems && isServerReachable && isAppActive) syncNow();
  }, [hasWaitingItems, isServerReachable, isAppActive, syncNow]);

  useEffect(() => {
    if (!hasWaitingItems || !isOnline) return undefined;
    const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** failedSyncCount, MAX_RETRY_DELAY_MS);
    const timer = setTimeout(syncNow, delayMs);
    return () => clearTimeout(timer);
  }, [hasWaitingItems, isOnline, failedSyncCount, syncNow]);
}
