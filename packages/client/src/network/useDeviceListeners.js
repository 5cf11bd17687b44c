import {useEffect} from 'react';
import {useSelector, useStore} from 'react-redux';
import {api} from '../api/index.js';
import {useServices} from '../services/index.js';
import {connectivityChanged, selectIsOnline, selectIsServerReachable} from './networkSlice.js';

const SERVER_RETRY_INTERVAL_MS = 30000;

export const selectIsAppActive = state => state[api.reducerPath].config.focused;

/** Reports connectivity and foreground changes to the store, which refetches on either. */
export function useDeviceListeners() {
  const {dispatch, getState} = useStore();
  const {network, appState} = useServices();
  const isServerDown = useSelector(
    state => selectIsOnline(state) && !selectIsServerReachable(state),
  );

  useEffect(() => {
    const {onOnline, onOffline} = api.internalActions;
    return network.subscribe(isOnline => {
      if (isOnline === selectIsOnline(getState())) return;
      dispatch(connectivityChanged(isOnline));
      dispatch(isOnline ? onOnline() : onOffline());
    });
  }, [network, dispatch, getState]);

  useEffect(() => {
    const {onFocus, onFocusLost} = api.internalActions;
    return appState.subscribe(isActive => {
      if (isActive !== selectIsAppActive(getState()))
        dispatch(isActive ? onFocus() : onFocusLost());
    });
  }, [appState, dispatch, getState]);

  // No device event announces that the server is back.
  useEffect(() => {
    if (!isServerDown) return undefined;
    const refetchQueries = () => dispatch(api.internalActions.onOnline());
    const timer = setInterval(refetchQueries, SERVER_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isServerDown, dispatch]);
}
