export const offlineReducer = (state = {}) => state;

export function useOfflineSync() {}
