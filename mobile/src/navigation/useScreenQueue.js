import {useCallback, useEffect, useState} from 'react';
import {navigateToScreen} from './navigationRef.js';

/** Returns `openScreen(name, params)`, which navigates as soon as `screens` includes the name. */
export function useScreenQueue(screens, isNavigationReady) {
  const [destinations, setDestinations] = useState([]);

  useEffect(() => {
    const reachable = destinations.filter(({name}) => screens.some(screen => screen.name === name));
    if (!isNavigationReady || reachable.length === 0) return;

    reachable.forEach(({name, params}) => navigateToScreen(name, params));
    setDestinations(queued => queued.filter(destination => !reachable.includes(destination)));
  }, [destinations, screens, isNavigationReady]);

  return useCallback((name, params) => setDestinations(queued => [...queued, {name, params}]), []);
}
