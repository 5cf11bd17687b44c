import {offlineSlice} from './offlineSlice.js';

export const offlineReducer = offlineSlice.reducer;
export {useOfflineSync} from './useOfflineSync.js';
export {useQueueItems} from './useQueueItems.js';
export {useSyncStatus} from './useSyncStatus.js';
