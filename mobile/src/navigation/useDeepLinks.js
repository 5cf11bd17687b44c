import {getStateFromPath} from '@react-navigation/native';
import {useEffect} from 'react';
import {Linking} from 'react-native';
import {SCREENS} from './screens.js';

const URL_PREFIX = 'portico://';

const LINK_CONFIG = {
  screens: Object.fromEntries(
    SCREENS.filter(screen => screen.path).map(screen => [screen.name, screen.path]),
  ),
};

function findRoute(url) {
  if (!url?.startsWith(URL_PREFIX)) return undefined;
  try {
    return getStateFromPath(url.slice(URL_PREFIX.length), LINK_CONFIG)?.routes[0];
  } catch (error) {
    // Any app can send a link, including one with a malformed percent escape.
    if (error instanceof URIError) return undefined;
    throw error;
  }
}

/** NavigationContainer's own linking would drop a link that arrives before sign-in. */
export function useDeepLinks(openScreen) {
  useEffect(() => {
    function openUrl(url) {
      const route = findRoute(url);
      if (route) openScreen(route.name, route.params);
    }

    Linking.getInitialURL().then(openUrl);
    const subscription = Linking.addEventListener('url', event => openUrl(event.url));
    return () => subscription.remove();
  }, [openScreen]);
}
