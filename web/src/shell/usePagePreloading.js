import {useAudiences} from '@portico/client/navigation';
import {useEffect} from 'react';
import {isRouteAllowed} from '../routing/isRouteAllowed.js';
import {ROUTES} from '../routing/routes.js';

/** Fetches the scripts of the everyday pages, so that they open after the connection is lost. */
export function usePagePreloading() {
  const [mainAudience] = useAudiences();
  useEffect(() => {
    const routes = ROUTES.filter(route => isRouteAllowed(route, [mainAudience]));
    // A failure shows when its page is opened.
    Promise.allSettled(routes.map(route => route.loadPage()));
  }, [mainAudience]);
}
