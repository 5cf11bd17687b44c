import {useServices} from '@portico/client/services';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {raiseBrightness} from '../../services/brightness.js';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Holds the screen at full brightness while the calling screen is in view. */
export function useFullBrightness(isEnabled) {
  const {crashReporter} = useServices();
  // iOS ignores a change of brightness from the background, so it is restored on "inactive".
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const isInView = useIsFocused() && appState === 'active';

  useEffect(() => {
    if (!isEnabled || !isInView) return undefined;
    const reportError = error => crashReporter.recordError(error);
    const restorePromise = raiseBrightness().catch(reportError);
    return () => {
      restorePromise.then(restoreBrightness => restoreBrightness?.()).catch(reportError);
    };
  }, [isEnabled, isInView, crashReporter]);
}
