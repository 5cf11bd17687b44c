import {useAudiences} from '@portico/client/navigation';
import {usePendingEntryScreen} from '@portico/client/session';
import {useEffect, useMemo} from 'react';
import {Navigate, useLocation, useRoutes} from 'react-router';
import {Splash} from '../shell/Splash.jsx';
import {createRouteTree} from './createRouteTree.jsx';
import {getPath} from './getPath.js';

export function AudienceRoutes() {
  const audiences = useAudiences();
  const {pathname} = useLocation();
  const {entryScreen, clearEntryScreen} = usePendingEntryScreen();
  const page = useRoutes(useMemo(() => createRouteTree(audiences), [audiences]));
  const entryPath = entryScreen && getPath(entryScreen);

  useEffect(() => {
    if (pathname === entryPath) clearEntryScreen();
  }, [pathname, entryPath, clearEntryScreen]);

  if (!entryPath || pathname === entryPath) return page;
  // `page` is not rendered meanwhile, as it can be a redirect that would overrule this one.
  return (
    <>
      <Navigate to={entryPath} replace />
      <Splash />
    </>
  );
}
