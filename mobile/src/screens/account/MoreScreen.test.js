import {screen} from '@testing-library/react-native';
import {createEmployee, createOrganisation} from '../../../../test/factories/accounts.js';
import {createFakeServer, renderApp} from '../../../test/index.js';

test('lists the admin screens for an admin', async () => {
  const server = createFakeServer();
  const {admin} = await createOrganisation(server);

  await renderApp({server, person: admin, screen: 'More'});

  expect(screen.getByRole('button', {name: 'Employees'})).toBeOnTheScreen();
});

test('hides the admin screens from an employee', async () => {
  const server = createFakeServer();
  const employee = await createEmployee(server, await createOrganisation(server));

  await renderApp({server, person: employee, screen: 'More'});

  expect(screen.getByRole('button', {name: 'Regularise'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Employees'})).toBeNull();
});
