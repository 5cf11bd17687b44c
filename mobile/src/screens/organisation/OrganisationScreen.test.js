import {screen} from '@testing-library/react-native';
import Share from 'react-native-share';
import {createEmployee} from '../../../../test/factories/accounts.js';
import {pressButton, setUpOrganisation, TEST_SERVER_URL, typeInto} from '../../../test/index.js';

test('counts the finished setup steps', async () => {
  const {renderAsAdmin} = await setUpOrganisation();

  await renderAsAdmin('Setup');

  expect(screen.getByRole('progressbar', {name: '1 of 5 done'})).toBeOnTheScreen();
});

test('shares the booking link', async () => {
  const {organisation, renderAsAdmin} = await setUpOrganisation();
  await renderAsAdmin('Organisation');

  await pressButton('Share booking link');

  const [{message}] = Share.open.mock.lastCall;
  expect(message).toContain(`${TEST_SERVER_URL}/visit/${organisation.code}`);
});

test('saves a temperature limit typed with a decimal comma', async () => {
  const {renderAsAdmin} = await setUpOrganisation();
  await renderAsAdmin('Organisation');
  await pressButton('Edit');

  await typeInto('Temperature limit', '37,8');
  await pressButton('Save');

  expect(screen.getByText('37.8 °C')).toBeOnTheScreen();
});

test('refuses a temperature limit above 42', async () => {
  const {renderAsAdmin} = await setUpOrganisation();
  await renderAsAdmin('Organisation');
  await pressButton('Edit');

  await typeInto('Temperature limit', '99.5');
  await pressButton('Save');

  expect(screen.getByText('Enter 42 or less')).toBeOnTheScreen();
});

test('disables closing the organisation while it has other members', async () => {
  const {server, organisation, renderAsAdmin} = await setUpOrganisation();
  await createEmployee(server, organisation);

  await renderAsAdmin('Organisation');

  expect(screen.getByRole('button', {name: 'Close organisation'})).toBeDisabled();
});

test('signs the only member out after closing the organisation', async () => {
  const {server, renderAsAdmin} = await setUpOrganisation();
  server.stubRoute('DELETE /organisation', undefined);
  await renderAsAdmin('Organisation');

  await pressButton('Close organisation');
  await pressButton('Close organisation');

  expect(screen.getByRole('button', {name: 'Get started'})).toBeOnTheScreen();
});
