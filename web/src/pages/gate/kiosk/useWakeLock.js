import {useDocumentVisibility} from '@mantine/hooks';
import {useEffect} from 'react';

/** Keeps the screen on. A browser drops the lock whenever the page is hidden. */
export function useWakeLock() {
  const isVisible = useDocumentVisibility() === 'visible';
  useEffect(() => {
    if (!isVisible || !navigator.wakeLock) return undefined;
    // A refusal, as in battery saver mode, leaves the kiosk usable.
    const request = navigator.wakeLock.request('screen').catch(() => null);
    return () => {
      request.then(lock => lock?.release());
    };
  }, [isVisible]);
}
