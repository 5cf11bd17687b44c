import {screen, waitForElementToBeRemoved} from '@testing-library/react-native';
import {createEmployee, createInvitation} from '../../../../test/factories/accounts.js';
import {
  getCurrentScreenName,
  getTopLayer,
  pressButton,
  pressByRole,
  pressTab,
  setUpOrganisation,
  typeInto,
} from '../../../test/index.js';

const LONG_NAME = 'María de los Ángeles Fernández-Villaverde y Rodríguez Montoya';
const INVITEE = {name: 'Lena Fischer', email: 'lena@northwind.test'};

async function renderDirectory() {
  const {server, organisation, renderAsAdmin} = await setUpOrganisation();
  await createEmployee(server, organisation, {
    email: 'arjun@northwind.test',
    employeeNumber: 'E-104',
  });
  await createEmployee(server, organisation, {
    name: LONG_NAME,
    email: 'maria@northwind.test',
    roles: ['approver'],
  });
  await createInvitation(organisation, INVITEE);
  await renderAsAdmin('Employees');
  return server;
}

async function sendInvitation({name, email}) {
  await pressButton('Invite employee');
  await typeInto('Full name', name);
  await typeInto('Email', email);
  await pressButton('Send invitation');
}

describe('the directory', () => {
  test('shows "Invite your first employee" in a new organisation', async () => {
    const {renderAsAdmin} = await setUpOrganisation();

    await renderAsAdmin('Employees');

    expect(screen.getByText('Invite your first employee')).toBeOnTheScreen();
  });

  test('lists each active employee with their face status', async () => {
    await renderDirectory();

    expect(screen.getAllByText('Not enrolled')).toHaveLength(3);
  });

  test('searches by name', async () => {
    await renderDirectory();

    await typeInto('Search', 'arjun');
    await waitForElementToBeRemoved(() => screen.queryByText(LONG_NAME));

    expect(screen.getByText('Arjun Rao')).toBeOnTheScreen();
  });

  test('says when a search finds nobody', async () => {
    await renderDirectory();

    await typeInto('Search', 'zoltan');

    expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
  });

  test('filters by role', async () => {
    await renderDirectory();

    await pressByRole('radio', 'Approver');

    expect(screen.getByText(LONG_NAME)).toBeOnTheScreen();
    expect(screen.queryByText('Arjun Rao')).toBeNull();
  });
});

describe('an invitation', () => {
  test('is listed once it is sent', async () => {
    await renderDirectory();

    await sendInvitation({name: 'Tomás Silva', email: 'tomas@northwind.test'});

    expect(screen.getByRole('tab', {name: 'Invited'})).toBeSelected();
    expect(screen.getByText('Tomás Silva')).toBeOnTheScreen();
  });

  test('is refused for an address that is already invited', async () => {
    await renderDirectory();

    await sendInvitation(INVITEE);

    expect(screen.getByText('This person is already invited.')).toBeOnTheScreen();
  });

  test('shows when it was sent', async () => {
    await renderDirectory();
    await pressTab('Invited');

    await pressButton(INVITEE.name);

    expect(getTopLayer().getByText('Today')).toBeOnTheScreen();
  });

  test('can be resent', async () => {
    await renderDirectory();
    await pressTab('Invited');
    await pressButton(INVITEE.name);

    await pressButton('Resend invitation');

    expect(screen.getByText(`Invitation sent to ${INVITEE.email}`)).toBeOnTheScreen();
  });

  test('can be revoked', async () => {
    await renderDirectory();
    await pressTab('Invited');
    await pressButton(INVITEE.name);

    await pressButton('Revoke invitation');
    await pressButton('Revoke invitation');

    expect(screen.getByText('No open invitations')).toBeOnTheScreen();
  });
});

describe('an employee', () => {
  test('is not offered as their own manager', async () => {
    await renderDirectory();
    await pressButton('Arjun Rao');
    await pressButton('Edit');

    await pressButton('Manager');

    expect(getTopLayer().getByText('Meera Nair')).toBeOnTheScreen();
    expect(getTopLayer().queryByText('Arjun Rao')).toBeNull();
  });

  test('can be given a manager', async () => {
    await renderDirectory();
    await pressButton('Arjun Rao');
    await pressButton('Edit');

    await pressButton('Manager');
    await pressButton(LONG_NAME);
    await pressButton('Save');

    expect(screen.getByRole('heading', {name: 'Arjun Rao'})).toBeOnTheScreen();
    expect(screen.getByText(LONG_NAME)).toBeOnTheScreen();
  });

  test('links to their attendance', async () => {
    await renderDirectory();
    await pressButton('Arjun Rao');

    await pressButton('Attendance');

    expect(getCurrentScreenName()).toBe('EmployeeAttendance');
  });

  test('is not deactivated before the admin confirms', async () => {
    const server = await renderDirectory();
    await pressButton(LONG_NAME);

    await pressButton('Deactivate');

    expect(screen.getByText(/their face data is deleted/)).toBeOnTheScreen();
    expect(server.listRequests('POST /employees/:id/deactivate')).toHaveLength(0);
  });

  test('can be deactivated', async () => {
    await renderDirectory();
    await pressButton(LONG_NAME);

    await pressButton('Deactivate');
    await pressButton('Deactivate');

    expect(screen.getByRole('button', {name: 'Reactivate'})).toBeOnTheScreen();
  });
});
