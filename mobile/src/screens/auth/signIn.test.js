import {STORAGE_KEYS} from '@portico/client/storage';
import {screen} from '@testing-library/react-native';
import {NETWORK_ERROR, TIMEOUT_ERROR} from '../../../../test/fakeServer/axiosAdapter.js';
import {
  advanceTimers,
  deviceState,
  pressButton,
  renderApp,
  setOffline,
  typeInto,
} from '../../../test/index.js';

const EMAIL = 'meera@northwind.test';

async function requestCode() {
  await pressButton('Get started');
  await typeInto('Email', EMAIL);
  await pressButton('Send code');
}

test('opens on the welcome screen after a fresh install', async () => {
  await renderApp();

  expect(screen.getByRole('button', {name: 'Get started'})).toBeOnTheScreen();
});

test('switches the welcome screen to Spanish', async () => {
  await renderApp();

  await pressButton('Español');

  expect(screen.getByRole('button', {name: 'English'})).toBeOnTheScreen();
  expect(screen.queryByText('Get started')).toBeNull();
});

test('shows a malformed email address beside the field', async () => {
  await renderApp({screen: 'Email'});

  await typeInto('Email', 'meera@northwind');
  await pressButton('Send code');

  expect(screen.getByText('Enter an email address like name@example.com')).toBeOnTheScreen();
});

test('keeps the email address when there is no connection', async () => {
  await renderApp();
  await setOffline(true);

  await requestCode();

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});

test('signs in as soon as the sixth digit is entered', async () => {
  const {server} = await renderApp();
  await requestCode();

  await typeInto('Six-digit code', server.readSignInCode(EMAIL));

  expect(screen.getByRole('heading', {name: 'What brings you here?'})).toBeOnTheScreen();
});

test('stores the session token in the keychain', async () => {
  const {server} = await renderApp();
  await requestCode();

  await typeInto('Six-digit code', server.readSignInCode(EMAIL));

  const {token} = JSON.parse(deviceState.keychain.get(STORAGE_KEYS.credentials).password);
  expect((await server.createClient(token).get('/me')).body.email).toBe(EMAIL);
});

test('shows why an incorrect code is refused', async () => {
  await renderApp();
  await requestCode();

  await typeInto('Six-digit code', '000000');

  expect(screen.getByText('That code isn’t right. Tries left: 4.')).toBeOnTheScreen();
});

test('keeps the code for a retry after a timeout', async () => {
  const {server} = await renderApp();
  await requestCode();
  server.stubRoute('POST /auth/verify', TIMEOUT_ERROR);

  await typeInto('Six-digit code', '482 913');

  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('482913');
  expect(screen.getByRole('button', {name: 'Sign in'})).toBeEnabled();
});

test('offers no new code during the countdown', async () => {
  await renderApp();
  await requestCode();

  await advanceTimers(10000);

  expect(screen.getByText('Send a new code in 20 s')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Send a new code/})).toBeNull();
});

test('sends a new code after the countdown', async () => {
  const {server} = await renderApp();
  await requestCode();
  await advanceTimers(30000);

  await pressButton('Send a new code');

  expect(server.listRequests('POST /auth/code')).toHaveLength(2);
});

describe('in a release build without a server address', () => {
  const services = {defaultServerUrl: '', isHttpsRequired: true};

  test('asks for the address before the email', async () => {
    await renderApp({services});
    await pressButton('Get started');

    await typeInto('Server address', 'portico.northwind.test');
    await pressButton('Continue');

    expect(screen.getByRole('heading', {name: 'Sign in or register'})).toBeOnTheScreen();
    expect(screen.getByText('https://portico.northwind.test')).toBeOnTheScreen();
  });

  test('sends nothing to an http address', async () => {
    const {server} = await renderApp({services});
    await pressButton('Get started');

    await typeInto('Server address', 'http://portico.northwind.test');
    await pressButton('Continue');

    expect(server.listRequests('GET /health')).toHaveLength(0);
  });

  test('refuses an address at which no server answers', async () => {
    const {server} = await renderApp({services});
    server.stubRoute('GET /health', NETWORK_ERROR);
    await pressButton('Get started');

    await typeInto('Server address', 'portico.northwind.test');
    await pressButton('Continue');

    expect(screen.getByText('No Portico server answered at this address.')).toBeOnTheScreen();
  });
});
