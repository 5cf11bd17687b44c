import {useCallback, useEffect, useState} from 'react';
import {appState} from '../services/appState.js';
import {hasPermission, requestPermission} from '../services/permissions.js';

const toStatus = isGranted => (isGranted ? 'granted' : 'denied');

/** Requests a permission on mount, and checks it again on each return to the foreground. */
export function usePermission(name) {
  const [status, setStatus] = useState('pending');

  const request = useCallback(async () => {
    setStatus(toStatus(await requestPermission(name)));
  }, [name]);

  useEffect(() => {
    request();
    return appState.subscribe(async isActive => {
      if (isActive) setStatus(toStatus(await hasPermission(name)));
    });
  }, [name, request]);

  return {status, request};
}
