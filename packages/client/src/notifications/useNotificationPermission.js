import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectIsAppActive} from '../network/useDeviceListeners.js';
import {useServices} from '../services/index.js';

/** `status` is null until known, then 'granted', 'denied', 'undetermined' or 'unsupported'. */
export function useNotificationPermission() {
  const {notifier} = useServices();
  const isAppActive = useSelector(selectIsAppActive);
  const [status, setStatus] = useState(null);

  // Runs again when the person returns from the system's settings.
  useEffect(() => {
    if (isAppActive) notifier.getPermission().then(setStatus);
  }, [notifier, isAppActive]);

  return {status, request: () => notifier.requestPermission().then(setStatus)};
}
