import {useSelector} from 'react-redux';
import {selectIsOnline, selectIsServerReachable} from './networkSlice.js';

export {selectIsOnline};

/** Whether the device has a network connection. */
export function useIsOnline() {
  return useSelector(selectIsOnline);
}

/** Whether the device has no connection or the last request did not reach the server. */
export function useIsOffline() {
  return useSelector(state => !selectIsOnline(state) || !selectIsServerReachable(state));
}
