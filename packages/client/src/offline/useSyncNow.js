import {useCallback} from 'react';
import {useDispatch} from 'react-redux';
import {i18n} from '../i18n/index.js';
import {useServices} from '../services/index.js';
import {syncQueue} from './queueThunks.js';

export function useSyncNow() {
  const dispatch = useDispatch();
  const {crashReporter, toast} = useServices();

  return useCallback(async () => {
    try {
      const count = await dispatch(syncQueue());
      if (count > 0) toast.show({tone: 'success', message: i18n.t('offline.wasSynced', {count})});
    } catch (error) {
      crashReporter.recordError(error);
    }
  }, [dispatch, crashReporter, toast]);
}
