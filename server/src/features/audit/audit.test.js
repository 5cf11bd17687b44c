import {expect, test} from 'vitest';
import {
  createEmployee,
  createOrganisation,
  createSite,
  listAuditEvents,
} from '../../../../test/factories/accounts.js';
import {createApiKey} from '../../../../test/factories/integrations.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();

async function listActions(organisation, query) {
  return (await listAuditEvents(organisation, query)).map(event => event.action);
}

async function readLatestDescription(organisation, language) {
  await organisation.admin.api.patch('/me/preferences', {language});
  return (await listAuditEvents(organisation))[0].description;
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

test("names each of an API key's scopes", async () => {
  const organisation = await createOrganisation(server);

  await createApiKey(server, organisation);

  expect(await readLatestDescription(organisation, 'en')).toBe(
    'Created the API key Payroll (read attendance, read leave, read activities, read visits, read gate events, read employees, manage employees)',
  );
});

test.each([
  ['en', 'Exported leave (CSV, from 1 Feb 2027 to 28 Feb 2027)'],
  ['es', 'Exportó los permisos (CSV, desde el 1 feb 2027 hasta el 28 feb 2027)'],
])("formats an export's period in %s", async (language, expectedDescription) => {
  const organisation = await createOrganisation(server);

  await organisation.admin.api.get('/exports/leave', {
    format: 'csv',
    from: '2027-02-01',
    to: '2027-02-28',
  });

  expect(await readLatestDescription(organisation, language)).toBe(expectedDescription);
});

test('formats tempLimitC with a decimal comma in Spanish', async () => {
  const organisation = await createOrganisation(server);

  await organisation.admin.api.put('/organisation', {
    name: 'Northwind',
    timeZone: 'UTC',
    tempLimitC: 37.8,
  });

  expect(await readLatestDescription(organisation, 'es')).toContain('37,8 °C');
});
