import {describe, expect, test} from 'vitest';
import {createEmployee, createOrganisation} from '../../../../test/factories/accounts.js';
import {createApiKey} from '../../../../test/factories/integrations.js';
import {getErrorOutcome} from '../../../../test/support/apiClient.js';
import {findTablesContaining} from '../../../../test/support/searchDatabase.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();

async function createIntegration(scopes) {
  const organisation = await createOrganisation(server);
  const employee = await createEmployee(server, organisation, {employeeNumber: '007'});
  return {
    admin: organisation.admin,
    employee,
    apiKey: await createApiKey(server, organisation, scopes),
  };
}

/** Returns a function that reads one more record and returns every name read so far. */
function createFeedReader(apiKey) {
  const names = [];
  let cursor;
  return async function readNames() {
    const {body} = await apiKey.api.get('/v1/employees', {cursor, limit: 1});
    cursor = body.nextCursor;
    names.push(...body.items.map(employee => employee.name));
    return names;
  };
}

describe('API keys', () => {
  test('returns 403 outside the scopes of the key', async () => {
    const {apiKey} = await createIntegration(['leave:read']);

    expect(getErrorOutcome(await apiKey.api.get('/v1/attendance'))).toEqual([403, 'FORBIDDEN']);
  });

  test('returns 401 for a revoked key', async () => {
    const {admin, apiKey} = await createIntegration();

    await admin.api.delete(`/api-keys/${apiKey.id}`);

    expect((await apiKey.api.get('/v1/attendance')).status).toBe(401);
  });

  test('does not store the token', async () => {
    const {apiKey} = await createIntegration();

    expect(await findTablesContaining(server.database, apiKey.token)).toEqual([]);
  });
});

describe('change feed', () => {
  test('returns a record again after it changes', async () => {
    const {employee, apiKey} = await createIntegration();
    const readNames = createFeedReader(apiKey);
    await expect.poll(readNames).toHaveLength(2);

    await apiKey.api.patch(`/v1/employees/${employee.id}`, {name: 'Arjun Iyer'});

    await expect.poll(readNames).toEqual(['Meera Nair', 'Arjun Rao', 'Arjun Iyer']);
  });

  test('does not skip a change that commits after a later one', async () => {
    const {admin, employee, apiKey} = await createIntegration();
    const readNames = createFeedReader(apiKey);
    await expect.poll(readNames).toHaveLength(2);
    const renameSql = 'UPDATE people SET name = $2 WHERE id = $1';

    await server.context.transact(async db => {
      await db.execute(renameSql, [admin.id, 'Committed last']);
      await server.database.execute(renameSql, [employee.id, 'Committed first']);
      await readNames();
    });

    await expect.poll(readNames).toContain('Committed last');
  });
});

describe('PATCH /v1/employees/:id', () => {
  test('keeps the fields that the request omits', async () => {
    const {employee, apiKey} = await createIntegration();

    const response = await apiKey.api.patch(`/v1/employees/${employee.id}`, {name: 'Arjun Iyer'});

    expect(response.body).toMatchObject({name: 'Arjun Iyer', employeeNumber: '007'});
  });

  test('ignores roles', async () => {
    const {employee, apiKey} = await createIntegration();

    const response = await apiKey.api.patch(`/v1/employees/${employee.id}`, {roles: ['admin']});

    expect(response.body.roles).toEqual(['employee']);
  });
});

describe('POST /v1/employees/:id/reactivate', () => {
  test('returns 403 for a deactivated admin', async () => {
    const organisation = await createOrganisation(server);
    const formerAdmin = await createEmployee(server, organisation, {roles: ['admin']});
    const apiKey = await createApiKey(server, organisation);
    await organisation.admin.api.post(`/employees/${formerAdmin.id}/deactivate`);

    const response = await apiKey.api.post(`/v1/employees/${formerAdmin.id}/reactivate`);

    expect(getErrorOutcome(response)).toEqual([403, 'FORBIDDEN']);
  });
});
