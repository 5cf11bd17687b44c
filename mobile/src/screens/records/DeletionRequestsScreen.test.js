import {screen} from '@testing-library/react-native';
import {createEmployee} from '../../../../test/factories/accounts.js';
import {pressButton, setUpOrganisation} from '../../../test/index.js';

async function renderWithRequest() {
  const {server, organisation, renderAsAdmin} = await setUpOrganisation();
  const employee = await createEmployee(server, organisation, {email: 'arjun@northwind.test'});
  await employee.api.post('/me/deletion-request');
  await renderAsAdmin('DeletionRequests');
}

test('shows the empty state without requests', async () => {
  const {renderAsAdmin} = await setUpOrganisation();

  await renderAsAdmin('DeletionRequests');

  expect(screen.getByText('No deletion requests')).toBeOnTheScreen();
});

test('shows when an open request is due', async () => {
  await renderWithRequest();

  expect(screen.getByText('Due 29 Mar 2027')).toBeOnTheScreen();
});

test('shows a confirmed request without the name', async () => {
  await renderWithRequest();

  await pressButton('Delete now');
  await pressButton('Delete now');

  expect(screen.getByText('Deleted 1 Mar 2027')).toBeOnTheScreen();
  expect(screen.queryByText('Arjun Rao')).toBeNull();
});
