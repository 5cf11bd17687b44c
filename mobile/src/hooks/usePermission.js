import {useEffect, useState} from 'react';
import {appState} from '../services/appState.js';
import {hasPermission, requestPermission} from '../services/permissions.js';

const convertToStatus = isGranted => (isGranted ? 'granted' : 'denied');

/** Requests a permission on mount, and checks it again on each return to the foreground. */
export function usePermission(name) {
  const [status, setStatus] = useState('pending');

  useEffect(() => {
    requestPermission(name).then(isGranted => setStatus(convertToStatus(isGranted)));
    return appState.subscribe(async isActive => {
      if (isActive) setStatus(convertToStatus(await hasPermission(name)));
    });
  }, [name]);

  return {status};
}
