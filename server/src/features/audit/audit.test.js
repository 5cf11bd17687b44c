import {expect, test} from 'vitest';
import {
  createEmployee,
  createOrganisation,
  createSite,
  listAuditEvents,
} from '../../../../test/factories/accounts.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();

async function listActions(organisation, query) {
  return (await listAuditEvents(organisation, query)).map(event => event.action);
}

test("lists the organisation's own events, newest first", async () => {
  await createOrganisation(server);
  const organisation = await createOrganisation(server);

  expect(await listActions(organisation)).toEqual(['site.created', 'organisation.created']);
});

test('searches descriptions', async () => {
  const organisation = await createOrganisation(server);

  expect(await listActions(organisation, {search: 'north office'})).toEqual(['site.created']);
});

test("searches the actor's and the subject's name", async () => {
  const organisation = await createOrganisation(server);
  const employee = await createEmployee(server, organisation, {name: 'Tomás Álvarez'});
  await organisation.admin.api.post(`/employees/${employee.id}/deactivate`);

  expect(await listActions(organisation, {search: 'tomas'})).toEqual([
    'employee.deactivated',
    'invitation.accepted',
  ]);
});

test("filters by dates in the organisation's time zone", async () => {
  const organisation = await createOrganisation(server, {
    timeZone: 'Australia/Brisbane',
    hasSite: false,
  });
  server.clock.setTime('2027-03-01T14:00:00Z');
  await createSite(organisation.admin);

  expect(await listActions(organisation, {from: '2027-03-02', to: '2027-03-02'})).toEqual([
    'site.created',
  ]);
});

test("describes events in the reader's language", async () => {
  const organisation = await createOrganisation(server, {hasSite: false});

  await organisation.admin.api.patch('/me/preferences', {language: 'es'});

  expect(await listAuditEvents(organisation)).toMatchObject([
    {description: 'Creó la organización'},
  ]);
});
