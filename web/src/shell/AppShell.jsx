import {useNotificationOpening} from '@portico/client/notifications';
import {Suspense, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Outlet, useLocation} from 'react-router';
import {DetailSkeleton} from '../components/index.js';
import {SyncBar} from '../pages/offline/SyncBar.jsx';
import {ErrorBoundary} from '../routing/ErrorBoundary.jsx';
import {useOpenScreen} from '../routing/useOpenScreen.js';
import classes from './AppShell.module.css';
import {BottomTabs} from './BottomTabs.jsx';
import {BrandBar} from './BrandBar.jsx';
import {OfflineBar} from './OfflineBar.jsx';
import {Sidebar} from './Sidebar.jsx';
import {usePagePreloading} from './usePagePreloading.js';

export function AppShell() {
  const {t} = useTranslation();
  const {pathname} = useLocation();
  const openScreen = useOpenScreen();
  const mainRef = useRef(null);
  const previousPathnameRef = useRef(pathname);
  useNotificationOpening(({name, params}) => openScreen(name, params));
  usePagePreloading();

  // As after a full page load, reading and tabbing start from the top of the new page.
  useEffect(() => {
    if (previousPathnameRef.current === pathname) return;
    previousPathnameRef.current = pathname;
    // Focus is still inside when tabs or a split view changed the path.
    if (mainRef.current.querySelector(':focus')) return;
    mainRef.current.focus({preventScroll: true});
    window.scrollTo(0, 0);
  }, [pathname]);

  return (
    <div className={classes.shell}>
      <header className={classes.header}>
        <a className={classes.skipLink} href="#content">
          {t('navigation.skipToContent')}
        </a>
        <BrandBar />
        <Sidebar className={classes.sidebar} />
      </header>
      <main id="content" ref={mainRef} tabIndex={-1} className={classes.main}>
        <OfflineBar />
        <SyncBar />
        <div className={classes.content}>
          <ErrorBoundary resetKey={pathname}>
            <Suspense fallback={<DetailSkeleton />}>
              <Outlet />
            </Suspense>
          </ErrorBoundary>
        </div>
      </main>
      <BottomTabs />
    </div>
  );
}
