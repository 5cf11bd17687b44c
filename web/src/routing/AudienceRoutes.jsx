import {useAudiences} from '@portico/client/navigation';
import {useEntryScreen} from '@portico/client/session';
import {useMemo} from 'react';
import {useRoutes} from 'react-router';
import {createRouteTree} from './createRouteTree.jsx';
import {useOpenScreen} from './useOpenScreen.js';

export function AudienceRoutes() {
  const audiences = useAudiences();
  const routeTree = useMemo(() => createRouteTree(audiences), [audiences]);
  useEntryScreen(useOpenScreen());
  return useRoutes(routeTree);
}
