import {lazy} from 'react';
import {Navigate} from 'react-router';
import {loadAllTranslations} from '../services/loadTranslations.js';
import {getPath} from './getPath.js';
import {isRouteAllowed} from './isRouteAllowed.js';
import {ROUTES} from './routes.js';

const START_SCREENS = {kiosk: 'Kiosk', visitor: 'Visits'};
const SHELL_AUDIENCES = ['employee', 'visitor'];

function createLazyElement(loadComponent, needsAllTexts = true) {
  const Component = lazy(async () => {
    const [component] = await Promise.all([
      loadComponent(),
      needsAllTexts && loadAllTranslations(),
    ]);
    return {default: component};
  });
  return <Component />;
}

const shellElement = createLazyElement(
  async () => (await import('../shell/AppShell.jsx')).AppShell,
);
const notFoundElement = createLazyElement(
  async () => (await import('../shell/NotFoundPage.jsx')).NotFoundPage,
);
const pageElements = new Map(
  ROUTES.map(route => [route, createLazyElement(route.loadPage, route.name !== 'SignIn')]),
);

const createPageRoute = route => ({path: route.path, element: pageElements.get(route)});

/** The React Router route objects of the pages that `audiences` may open. */
export function createRouteTree(audiences) {
  const [mainAudience] = audiences;
  const routes = ROUTES.filter(route => isRouteAllowed(route, audiences));
  const startPath = mainAudience in START_SCREENS ? getPath(START_SCREENS[mainAudience]) : '/';
  const createRedirect = path => ({path, element: <Navigate to={startPath} replace />});

  // Of two routes with one path the first wins, so a redirect never hides a page.
  if (!SHELL_AUDIENCES.includes(mainAudience)) {
    return [...routes.map(createPageRoute), createRedirect('*')];
  }
  const shellRoutes = routes.filter(route => !route.isFullScreen).map(createPageRoute);
  const redirectedPaths = ['/', ...ROUTES.map(route => route.path)].filter(
    path => path !== '*' && path !== startPath,
  );
  return [
    ...routes.filter(route => route.isFullScreen).map(createPageRoute),
    {
      element: shellElement,
      children: [...shellRoutes, {path: '*', element: notFoundElement}],
    },
    ...redirectedPaths
      .filter(path => !routes.some(route => route.path === path))
      .map(createRedirect),
  ];
}
