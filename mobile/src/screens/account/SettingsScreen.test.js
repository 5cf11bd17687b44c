import {COLORS} from '@portico/client/theme';
import {screen} from '@testing-library/react-native';
import {openSettings} from 'react-native-permissions';
import Share from 'react-native-share';
import {createEmployee, reloadPerson} from '../../../../test/factories/accounts.js';
import {
  denyPermission,
  deviceState,
  pressButton,
  pressByRole,
  renderApp,
  setUpOrganisation,
} from '../../../test/index.js';

async function renderSettings() {
  const {server, organisation} = await setUpOrganisation();
  const employee = await createEmployee(server, organisation, {email: 'arjun@northwind.test'});
  await renderApp({server, person: employee, screen: 'Settings'});
  return {server, employee};
}

async function requestDeletion() {
  await pressButton('Delete my data');
  await pressButton('Delete my data');
}

test('switches the language of the app and of the account', async () => {
  const {employee} = await renderSettings();

  await pressByRole('radio', 'Español');

  expect(screen.getByRole('heading', {name: 'Ajustes'})).toBeOnTheScreen();
  expect((await reloadPerson(employee)).language).toBe('es');
});

test('keeps the chosen theme after a restart', async () => {
  const {server} = await renderSettings();
  await pressByRole('radio', 'Dark');
  screen.unmount();

  await renderApp({server, screen: 'Settings'});

  expect(screen.getByRole('heading', {name: 'Settings'})).toHaveStyle({color: COLORS.dark.text});
});

test('mutes a notification category', async () => {
  const {employee} = await renderSettings();

  await pressByRole('switch', 'Visits');

  expect(screen.getByRole('switch', {name: 'Visits'})).not.toBeChecked();
  expect((await reloadPerson(employee)).mutedCategories).toEqual(['visits']);
});

test('offers the system settings after notifications are refused', async () => {
  denyPermission('notifications');
  await renderSettings();

  await pressButton('Turn on alerts');
  await pressButton('Open settings');

  expect(openSettings).toHaveBeenCalled();
});

test('shares the downloaded personal data', async () => {
  const {server} = await renderSettings();
  server.stubRoute('GET /me/data', {account: {name: 'Arjun Rao'}});

  await pressButton('Download my data');

  const [{url}] = Share.open.mock.lastCall;
  expect(deviceState.files.get(url.replace('file://', ''))).toContain('Arjun Rao');
});

test('shows the due date after deletion is requested', async () => {
  await renderSettings();

  await requestDeletion();

  expect(screen.getByText('Your data will be deleted by 29 Mar 2027.')).toBeOnTheScreen();
});

test('cancels a deletion request', async () => {
  const {employee} = await renderSettings();
  await requestDeletion();

  await pressButton('Keep my data');

  expect((await reloadPerson(employee)).deletionRequest).toBeNull();
});

test('tells the last admin why their data cannot be deleted', async () => {
  const {server, organisation, renderAsAdmin} = await setUpOrganisation();
  await createEmployee(server, organisation);
  await renderAsAdmin('Settings');

  await requestDeletion();

  expect(screen.getByText(/The organisation needs an admin/)).toBeOnTheScreen();
});

test('removes the token from the keychain on sign-out', async () => {
  await renderSettings();

  await pressButton('Sign out');
  await pressButton('Sign out');

  expect(screen.getByRole('button', {name: 'Get started'})).toBeOnTheScreen();
  expect(deviceState.keychain.size).toBe(0);
});
