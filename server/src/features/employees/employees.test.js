import {describe, expect, test} from 'vitest';
import {createEmployee, createOrganisation, signInAs} from '../../../../test/factories/accounts.js';
import {getErrorOutcome} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';
import {connectTestSocket, waitForEvent} from '../../../../test/support/testSocket.js';

const server = setUpTestServer();

async function createTeam(employeeOverrides) {
  const organisation = await createOrganisation(server);
  const employee = await createEmployee(server, organisation, employeeOverrides);
  return {admin: organisation.admin, employee};
}

const demoteAdmin = (admin, {id, name}) => admin.api.put(`/employees/${id}`, {name, roles: []});
const deactivateEmployee = (admin, {id}) => admin.api.post(`/employees/${id}/deactivate`);

describe('GET /employees', () => {
  test('matches a search without regard to case or accents', async () => {
    const {admin} = await createTeam({name: 'Tomás Álvarez'});

    const response = await admin.api.get('/employees', {search: 'ALVAR'});

    expect(response.body.items).toMatchObject([{name: 'Tomás Álvarez'}]);
  });

  test('treats a LIKE wildcard in the search as text', async () => {
    const {admin} = await createTeam();

    expect((await admin.api.get('/employees', {search: '%'})).body.items).toEqual([]);
  });
});

describe('PUT /employees/:id', () => {
  test('is announced to a manager who loses the report', async () => {
    const organisation = await createOrganisation(server);
    const manager = await createEmployee(server, organisation);
    const {id, name} = await createEmployee(server, organisation, {managerId: manager.id});
    const topics = waitForEvent(await connectTestSocket(server, manager.token), 'dataChanged');

    await organisation.admin.api.put(`/employees/${id}`, {name, managerId: null});

    expect(await topics).toEqual(['Me', 'Employees']);
  });

  test('sets the manager', async () => {
    const {admin, employee} = await createTeam();

    const response = await admin.api.put(`/employees/${employee.id}`, {
      name: employee.name,
      managerId: admin.id,
    });

    expect(response.body.managerName).toBe('Meera Nair');
  });

  test('returns 422 MANAGER_CYCLE when the manager is a report', async () => {
    const {admin, employee} = await createTeam();
    await admin.api.put(`/employees/${employee.id}`, {name: employee.name, managerId: admin.id});

    const response = await admin.api.put(`/employees/${admin.id}`, {
      name: admin.name,
      roles: admin.roles,
      managerId: employee.id,
    });

    expect(getErrorOutcome(response)).toEqual([422, 'MANAGER_CYCLE']);
  });

  test('returns 409 LAST_ADMIN when demoting the only admin', async () => {
    const {admin} = await createTeam();

    expect(getErrorOutcome(await demoteAdmin(admin, admin))).toEqual([409, 'LAST_ADMIN']);
  });

  test('keeps one admin when two demote each other at once', async () => {
    const {admin, employee: secondAdmin} = await createTeam({roles: ['admin']});

    const responses = await Promise.all([
      demoteAdmin(admin, secondAdmin),
      demoteAdmin(secondAdmin, admin),
    ]);

    expect(responses.filter(response => response.status === 200)).toHaveLength(1);
  });
});

describe('POST /employees/:id/deactivate', () => {
  test('ends their sessions', async () => {
    const {admin, employee} = await createTeam();

    await deactivateEmployee(admin, employee);

    expect((await employee.api.get('/me')).status).toBe(401);
  });

  test('disconnects their sockets', async () => {
    const {admin, employee} = await createTeam();
    const disconnection = waitForEvent(
      await connectTestSocket(server, employee.token),
      'disconnect',
    );

    await deactivateEmployee(admin, employee);

    expect(await disconnection).toBe('io server disconnect');
  });

  test('lets them sign in and see that they are inactive', async () => {
    const {admin, employee} = await createTeam();

    await deactivateEmployee(admin, employee);

    expect((await signInAs(server, employee.email)).active).toBe(false);
  });

  test("refuses them the organisation's data", async () => {
    const {admin, employee} = await createTeam();
    await deactivateEmployee(admin, employee);
    const {api} = await signInAs(server, employee.email);

    expect(getErrorOutcome(await api.get('/sites'))).toEqual([403, 'ACCOUNT_DEACTIVATED']);
  });

  test('returns 409 LAST_ADMIN for the only admin', async () => {
    const {admin} = await createTeam();

    expect(getErrorOutcome(await deactivateEmployee(admin, admin))).toEqual([409, 'LAST_ADMIN']);
  });
});

describe('POST /employees/:id/reactivate', () => {
  test('restores access', async () => {
    const {admin, employee} = await createTeam();
    await deactivateEmployee(admin, employee);
    const {api} = await signInAs(server, employee.email);

    await admin.api.post(`/employees/${employee.id}/reactivate`);

    expect((await api.get('/sites')).status).toBe(200);
  });
});
