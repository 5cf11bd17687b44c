import {ClientProvider} from '@portico/client/store';
import {BrowserRouter} from 'react-router';
import {AppRoutes} from './routing/AppRoutes.jsx';
import {ToastRegion} from './shell/ToastRegion.jsx';
import {ThemeProvider} from './theme/ThemeProvider.jsx';

export function App({store, services}) {
  return (
    <ClientProvider store={store} services={services}>
      <ThemeProvider>
        <BrowserRouter>
          <AppRoutes />
        </BrowserRouter>
        <ToastRegion />
      </ThemeProvider>
    </ClientProvider>
  );
}
