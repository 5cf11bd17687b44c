import {offlineSlice} from './offlineSlice.js';

export const offlineReducer = offlineSlice.reducer;
export function useOfflineSync() {}
export {useQueueItems} from './useQueueItems.js';
export {useSyncStatus} from './useSyncStatus.js';
