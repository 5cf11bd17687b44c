import {describe, expect, test} from 'vitest';
import {
  createInvitation,
  createOrganisation,
  reloadPerson,
} from '../../../../test/factories/accounts.js';
import {createHistory} from '../../../../test/factories/history.js';
import {getErrorOutcome, unwrapBody} from '../../../../test/support/apiClient.js';
import {findTablesContaining} from '../../../../test/support/searchDatabase.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();

describe('POST /organisations', () => {
  test('makes the caller its admin', async () => {
    const {id, admin} = await createOrganisation(server);

    expect(admin).toMatchObject({orgId: id, roles: ['employee', 'approver', 'admin']});
  });

  test('returns 409 ALREADY_EMPLOYEE for a member of an organisation', async () => {
    const {admin} = await createOrganisation(server);

    const response = await admin.api.post('/organisations', {
      name: 'Second',
      adminName: admin.name,
      timeZone: 'UTC',
    });

    expect(getErrorOutcome(response)).toEqual([409, 'ALREADY_EMPLOYEE']);
  });
});

describe('PUT /organisation', () => {
  test('changes the temperature limit', async () => {
    const {admin, name, timeZone} = await createOrganisation(server);

    await admin.api.put('/organisation', {name, timeZone, tempLimitC: 38});

    expect((await admin.api.get('/organisation')).body.tempLimitC).toBe(38);
  });
});

describe('GET /organisation/setup', () => {
  test('reports the steps that are done', async () => {
    const organisation = await createOrganisation(server);
    await createInvitation(organisation);

    const response = await organisation.admin.api.get('/organisation/setup');

    expect(response.body).toMatchObject({hasSite: true, hasEmployee: true, hasKiosk: false});
  });
});

describe('DELETE /organisation', () => {
  async function closeOrganisationWithHistory() {
    const {organisation, admin, employee} = await createHistory(server);
    await admin.api.post(`/employees/${employee.id}/deactivate`);
    await unwrapBody(admin.api.delete('/organisation'));
    return organisation;
  }

  test('returns 409 ORGANISATION_HAS_MEMBERS while another employee is active', async () => {
    const {admin} = await createHistory(server);

    expect(getErrorOutcome(await admin.api.delete('/organisation'))).toEqual([
      409,
      'ORGANISATION_HAS_MEMBERS',
    ]);
  });

  test('deletes all its records', async () => {
    const {id} = await closeOrganisationWithHistory();

    expect(await findTablesContaining(server.database, id)).toEqual([]);
  });

  test("keeps the admin's account, without a membership", async () => {
    const {admin} = await closeOrganisationWithHistory();

    expect(await reloadPerson(admin)).toMatchObject({kind: null, organisation: null, roles: []});
  });
});
