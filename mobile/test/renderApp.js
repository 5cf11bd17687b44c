import {STORAGE_KEYS, writeJson} from '@portico/client/storage';
import {act, render} from '@testing-library/react-native';
import {NETWORK_ERROR} from '../../test/fakeServer/axiosAdapter.js';
import {createFakeServer} from '../../test/fakeServer/createFakeServer.js';
import {createCrashReporterStub} from '../dev/createCrashReporterStub.js';
import {App} from '../src/App.js';
import {navigateToScreen, navigationRef} from '../src/navigation/navigationRef.js';
import {deviceServices} from '../src/services/deviceServices.js';
import {advanceTimers, setOffline} from './deviceActions.js';
import {deviceState} from './deviceState.js';

export const TEST_SERVER_URL = 'https://portico.example.test';

function createTestServices(server) {
  return {
    ...deviceServices,
    defaultServerUrl: TEST_SERVER_URL,
    crashReporter: createCrashReporterStub(),
    connectSocket: server.connectSocket,
    httpAdapter: config =>
      deviceState.isOffline ? Promise.reject(NETWORK_ERROR) : server.httpAdapter(config),
  };
}

/**
 * Starts the whole app against the fake server, with the phone's clock at the server's time.
 * `person` comes from a factory; `kiosk` is a stored kiosk session. With `isOffline`, the
 * connection drops after the app has started and before `screen` opens.
 */
export async function renderApp({
  server = createFakeServer(),
  person,
  kiosk,
  screen,
  params,
  isOffline = false,
  language = deviceState.language,
  theme = deviceState.colorScheme,
  services: serviceOverrides,
} = {}) {
  const services = {...createTestServices(server), ...serviceOverrides};
  const credentials =
    (person && {kind: 'person', token: person.token}) ?? (kiosk && {...kiosk, kind: 'kiosk'});

  Object.assign(deviceState, {server, language, colorScheme: theme});
  jest.setSystemTime(server.clock.now());
  if (credentials) await writeJson(services.secureStorage, STORAGE_KEYS.credentials, credentials);

  render(<App services={services} />);
  await advanceTimers(0);

  if (isOffline) await setOffline(true);
  if (screen) await act(async () => navigateToScreen(screen, params));
  return {server, services};
}

export function getCurrentScreenName() {
  return navigationRef.getCurrentRoute().name;
}
