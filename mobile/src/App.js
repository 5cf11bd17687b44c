import {ClientProvider, createStore} from '@portico/client/store';
import {useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {ToastHost} from './components/feedback/ToastHost.js';
import {RootNavigator} from './navigation/RootNavigator.js';
import {CrashScreen} from './screens/launch/CrashScreen.js';
import {ThemeProvider} from './theme/index.js';

export function App({services}) {
  const [store] = useState(() => createStore(services));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ClientProvider store={store} services={services}>
          <ThemeProvider>
            <ErrorBoundary
              FallbackComponent={CrashScreen}
              onError={error => services.crashReporter.recordError(error)}
            >
              <RootNavigator />
            </ErrorBoundary>
            <ToastHost />
          </ThemeProvider>
        </ClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
