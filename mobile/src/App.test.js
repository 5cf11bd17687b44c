import {getMenuSections} from '@portico/client/navigation';
import {screen} from '@testing-library/react-native';
import {
  getCurrentScreenName,
  openLink,
  pressButton,
  renderApp,
  setAppState,
  setOffline,
  setUpOrganisation,
  signInThroughScreens,
} from '../test/index.js';
import {listScreensFor, SCREENS} from './navigation/screens.js';
import {storage} from './services/storage.js';

describe('the session', () => {
  test('gives the crash reporter the id of the person', async () => {
    const {admin, renderAsAdmin} = await setUpOrganisation();

    const {services} = await renderAsAdmin();

    expect(services.crashReporter.userId).toBe(admin.id);
  });

  test('ends with an explanation when the server revokes it', async () => {
    const {admin, renderAsAdmin} = await setUpOrganisation();
    await renderAsAdmin('Setup');
    await setAppState('background');
    await admin.api.post('/auth/sign-out');

    await setAppState('active');

    expect(screen.getByText(/Your session has expired/)).toBeOnTheScreen();
  });

  test('offers a retry when the account has never been loaded and there is no connection', async () => {
    const {renderAsAdmin} = await setUpOrganisation();
    await setOffline(true);

    await renderAsAdmin();

    expect(screen.getByRole('heading', {name: 'No connection'})).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Try again'})).toBeOnTheScreen();
  });

  test('is not restored from a keychain item that outlived an uninstall', async () => {
    const {server, renderAsAdmin} = await setUpOrganisation();
    await renderAsAdmin();
    screen.unmount();
    await storage.clear();

    await renderApp({server});

    expect(screen.getByRole('button', {name: 'Get started'})).toBeOnTheScreen();
  });

  test('opens with the stored account after a restart without a connection', async () => {
    const {server, renderAsAdmin} = await setUpOrganisation();
    await renderAsAdmin();
    screen.unmount();
    await setOffline(true);

    await renderApp({server, screen: 'More'});

    expect(screen.getByText('Meera Nair')).toBeOnTheScreen();
  });
});

describe('a deep link', () => {
  test('opens its screen with its parameters', async () => {
    const {admin, renderAsAdmin} = await setUpOrganisation();
    await renderAsAdmin();

    await openLink(`portico://admin/employees/${admin.id}`);

    expect(screen.getByText('Joined')).toBeOnTheScreen();
  });

  test('waits for sign-in', async () => {
    const {server, admin} = await setUpOrganisation();
    await renderApp({server});
    await openLink('portico://admin/sites');

    await signInThroughScreens(server, admin.email);

    expect(getCurrentScreenName()).toBe('Sites');
  });

  test.each(['portico://no/such/screen', 'portico://admin/employees/%E0%A4%A'])(
    'is ignored when it is %s',
    async url => {
      const {renderAsAdmin} = await setUpOrganisation();
      await renderAsAdmin('More');

      await openLink(url);

      expect(getCurrentScreenName()).toBe('More');
    },
  );
});

describe('a rendering error', () => {
  async function renderCrashingScreen() {
    const {server, admin} = await setUpOrganisation();
    const crashReporter = {setUserId: jest.fn(), recordError: jest.fn()};
    server.stubRoute('GET /api-keys', {items: [null], nextCursor: null});
    await renderApp({server, person: admin, screen: 'More', services: {crashReporter}});
    // React logs the error that the boundary catches.
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    await pressButton('Integrations');
    return crashReporter;
  }

  test('is sent to the crash reporter', async () => {
    const crashReporter = await renderCrashingScreen();

    expect(crashReporter.recordError).toHaveBeenCalledWith(expect.any(TypeError));
  });

  test('leaves a way back to the start', async () => {
    await renderCrashingScreen();

    await pressButton('Back to start');

    expect(screen.getByRole('tab', {name: 'More'})).toBeOnTheScreen();
  });
});

describe('the screen list', () => {
  test('has unique names', () => {
    const names = SCREENS.map(({name}) => name);

    expect(names).toEqual([...new Set(names)]);
  });

  test('has a screen for every entry of More', async () => {
    const {admin, renderAsAdmin} = await setUpOrganisation();
    await renderAsAdmin('More');

    const menuItems = getMenuSections({...admin, hasReports: true}).flatMap(({items}) => items);

    const screenNames = listScreensFor(['employee', 'admin']).map(({name}) => name);
    expect(menuItems.filter(({name}) => !screenNames.includes(name))).toEqual([]);
  });
});
