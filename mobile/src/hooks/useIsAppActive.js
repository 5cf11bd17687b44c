import {useSyncExternalStore} from 'react';
import {appState} from '../services/appState.js';

export function useIsAppActive() {
  return useSyncExternalStore(appState.subscribe, appState.isActive);
}
