import {useAccountStage} from '@portico/client/session';
import {Suspense} from 'react';
import {useLocation} from 'react-router';
import {Splash} from '../shell/Splash.jsx';
import {UnreachablePage} from '../shell/UnreachablePage.jsx';
import {AudienceRoutes} from './AudienceRoutes.jsx';
import {ErrorBoundary} from './ErrorBoundary.jsx';

export function AppRoutes() {
  const stage = useAccountStage();
  const {pathname} = useLocation();
  if (stage === 'loading') return <Splash />;
  if (stage === 'unreachable') return <UnreachablePage />;
  return (
    <ErrorBoundary resetKey={pathname}>
      <Suspense fallback={<Splash />}>
        <AudienceRoutes />
      </Suspense>
    </ErrorBoundary>
  );
}
