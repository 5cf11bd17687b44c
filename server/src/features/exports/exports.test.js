import {DATASET_NAMES} from '@portico/domain/integrations';
import Papa from 'papaparse';
import {expect, test} from 'vitest';
import {
  createOrganisation,
  createSite,
  listAuditEvents,
} from '../../../../test/factories/accounts.js';
import {createHistory} from '../../../../test/factories/history.js';
import {getErrorOutcome} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();

async function exportJson(admin, datasetName, query) {
  return (await admin.api.get(`/exports/${datasetName}`, {format: 'json', ...query})).body;
}

async function exportCsv(admin, datasetName) {
  return (await admin.api.get(`/exports/${datasetName}`)).body;
}

const parseCsv = text => Papa.parse(text, {header: true, skipEmptyLines: true}).data;

test.each(DATASET_NAMES)('exports the same %s columns as CSV and as JSON', async datasetName => {
  const {admin} = await createHistory(server);

  const [csvRecord] = parseCsv(await exportCsv(admin, datasetName));

  const [jsonRecord] = await exportJson(admin, datasetName);
  expect(Object.keys(csvRecord)).toEqual(Object.keys(jsonRecord));
});

test("leaves out other organisations' records", async () => {
  await createHistory(server);
  const {admin} = await createOrganisation(server);

  expect(await exportJson(admin, 'attendance')).toEqual([]);
});

test.each([
  ['UTC', '2027-02-25T09:02:00+00:00'],
  ['Asia/Kolkata', '2027-02-25T14:32:00+05:30'],
  ['America/St_Johns', '2027-02-25T05:32:00-03:30'],
])("writes times with the site's offset in %s", async (timeZone, inAt) => {
  const {admin} = await createHistory(server, {organisation: {timeZone}});

  expect(await exportJson(admin, 'attendance')).toMatchObject([{inAt, workedMinutes: 510}]);
});

test.each([
  ['attendance', '2027-02-25', 1],
  ['attendance', '2027-02-26', 0],
  ['leave', '2027-03-16', 1],
  ['leave', '2027-03-18', 0],
  ['gate-events', '2027-03-01', 1],
  ['visits', '2027-03-02', 0],
])('filters %s by the date %s', async (datasetName, date, expectedCount) => {
  const {admin} = await createHistory(server);

  expect(await exportJson(admin, datasetName, {from: date, to: date})).toHaveLength(expectedCount);
});

test('filters by site', async () => {
  const {admin} = await createHistory(server);
  const depot = await createSite(admin, {name: 'Depot'});

  expect(await exportJson(admin, 'attendance', {siteId: depot.id})).toEqual([]);
});

test('exports every row of a dataset that spans several batches', async () => {
  const {id, admin} = await createOrganisation(server);
  await server.database.execute(
    `INSERT INTO people (email, name, org_id, kind, language, created_at)
     SELECT 'bulk-' || number || '@example.test', 'Bulk', $1, 'employee', 'en', now()
     FROM generate_series(1, 1999) number`,
    [id],
  );

  expect(await exportJson(admin, 'employees')).toHaveLength(2000);
});

test('starts a CSV file with a byte-order mark', async () => {
  const {admin} = await createOrganisation(server, {adminName: 'Tomás Álvarez'});

  expect(await exportCsv(admin, 'employees')).toMatch(/^\ufeffid,name,.*Tomás Álvarez/s);
});

test.each(['=1+1', '+1', '-1', '@A1', '=1+1\nsecond line'])(
  'makes the note %j inert',
  async note => {
    const {admin} = await createHistory(server, {activity: {note}});

    expect(parseCsv(await exportCsv(admin, 'activities'))).toMatchObject([{note: `'${note}`}]);
  },
);

test('exports employees in a form that another organisation imports unchanged', async () => {
  const employee = {name: '=Tomás "Tom", Jr', roles: ['employee', 'approver']};
  const {admin} = await createHistory(server, {employee});
  const file = Buffer.from(await exportCsv(admin, 'employees'));
  const {admin: otherAdmin} = await createOrganisation(server);

  const response = await otherAdmin.api.postForm('/invitations/import', {file});

  expect(response.body.rows).toContainEqual(
    expect.objectContaining({...employee, employeeNumber: '007', managerEmail: admin.email}),
  );
});

test('records an audit event', async () => {
  const organisation = await createOrganisation(server);

  await exportCsv(organisation.admin, 'leave');

  expect((await listAuditEvents(organisation))[0].description).toBe('Exported leave (CSV)');
});

test('returns 400 VALIDATION_FAILED for a reversed date range', async () => {
  const {admin} = await createOrganisation(server);

  const response = await admin.api.get('/exports/leave', {from: '2027-03-02', to: '2027-03-01'});

  expect(getErrorOutcome(response)).toEqual([400, 'VALIDATION_FAILED']);
});
