import {expect, test} from 'vitest';
import {createEmployee, createOrganisation} from '../../../../test/factories/accounts.js';
import {
  approveRequest,
  rejectRequest,
  setApprovalChain,
} from '../../../../test/factories/approvals.js';
import {
  correctAttendance,
  createRegularisation,
  markAttendance,
} from '../../../../test/factories/attendance.js';
import {FACE_RESULTS} from '../../../../test/factories/face.js';
import {checkAtGate, listGateEvents} from '../../../../test/factories/gate.js';
import {addHistory, createHistory} from '../../../../test/factories/history.js';
import {createWebhook} from '../../../../test/factories/integrations.js';
import {createLeaveRequest} from '../../../../test/factories/leave.js';
import {blockVisitor, bookVisit, submitGovId} from '../../../../test/factories/visits.js';
import {deleteEmployee} from '../../../../test/factories/privacy.js';
import {unwrapBody} from '../../../../test/support/apiClient.js';
import {findTablesContaining} from '../../../../test/support/searchDatabase.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();
// Larger than any hash or secret, and smaller than a template or an image.
const MIN_BLOB_BYTES = 400;

/** Every encrypted image and template in the database, as hex. */
async function listStoredBlobs() {
  const columns = await server.database.queryRows(
    `SELECT table_name, column_name FROM information_schema.columns
     WHERE table_schema = 'public' AND data_type = 'bytea'`,
  );
  const selects = columns.map(
    ({tableName, columnName}) =>
      `SELECT encode(${columnName}, 'hex') AS hex FROM ${tableName} WHERE length(${columnName}) > $1`,
  );
  const rows = await server.database.queryRows(selects.join(' UNION '), [MIN_BLOB_BYTES]);
  return rows.map(row => row.hex).sort();
}

async function listTraces(values) {
  const traces = [];
  for (const value of values) {
    const tables = await findTablesContaining(server.database, value);
    traces.push(...tables.map(table => `${value} in ${table}`));
  }
  return traces;
}

/** The webhook's deliveries stay pending, because no job runs. */
async function createOrganisationWithWebhook() {
  const organisation = await createOrganisation(server);
  await createWebhook(organisation, 'https://hooks.example.test/events');
  return organisation;
}

async function createEmployeeWithTraces({name, freeText, lat}) {
  const history = await addHistory(server, await createOrganisationWithWebhook(), {
    employee: {name, roles: ['approver', 'admin']},
    leave: {reason: freeText},
    activity: {note: freeText, lat},
  });
  const {organisation, admin, employee} = history;
  await unwrapBody(markAttendance(employee, {lat}, {'Idempotency-Key': 'mark'}));
  const regularisation = await createRegularisation(employee, {reason: freeText});
  await approveRequest(admin, 'regularisation', regularisation.id);
  await correctAttendance(admin, employee, {date: '2027-02-24', reason: freeText});

  const report = await createEmployee(server, organisation, {managerId: employee.id});
  await setApprovalChain(organisation, 'leave', [[employee]]);
  await rejectRequest(employee, 'leave', (await createLeaveRequest(report)).id, freeText);
  await createLeaveRequest(report);
  await correctAttendance(employee, report, {reason: freeText});
  return history;
}

async function createVisitorWithTraces({freeText, ...profile}) {
  const history = await addHistory(server, await createOrganisationWithWebhook(), {
    visitor: profile,
    visit: {purpose: freeText},
  });
  const {organisation, admin, visitor} = history;
  const booking = {start: '2027-03-08T09:00:00Z', end: '2027-03-08T10:00:00Z', purpose: freeText};
  await rejectRequest(
    admin,
    'visit',
    (await bookVisit(visitor, organisation, booking)).id,
    freeText,
  );
  await bookVisit(visitor, organisation, booking);
  await blockVisitor(organisation, visitor, freeText);
  return history;
}

async function deleteVisitor({visitor}) {
  await unwrapBody(visitor.api.post('/me/deletion-request'));
  server.clock.advanceTime({days: 3});
  await server.runScheduledJob('run-due-deletions');
}

test("leaves an employee's id, name, email, free text and coordinates in no table", async () => {
  const personalData = {
    name: 'Zofia Quillon',
    freeText: 'hospital appointment',
    lat: '51.50751234',
  };
  const history = await createEmployeeWithTraces(personalData);
  const values = [history.employee.id, history.employee.email, ...Object.values(personalData)];
  expect((await listTraces(values)).length).toBeGreaterThan(values.length);

  await deleteEmployee(history.admin, history.employee);

  expect(await listTraces(values)).toEqual([]);
});

test("leaves a visitor's id, name, email, phone, company and free text in no table", async () => {
  const personalData = {
    name: 'Xavier Umbral',
    phone: '+44 7700 900999',
    company: 'Umbral Holdings',
    freeText: 'confidential merger',
  };
  const history = await createVisitorWithTraces(personalData);
  const values = [history.visitor.id, history.visitor.email, ...Object.values(personalData)];
  expect((await listTraces(values)).length).toBeGreaterThan(values.length);

  await deleteVisitor(history);

  expect(await listTraces(values)).toEqual([]);
});

test('leaves no template, portrait, photo, evidence frame or ID scan', async () => {
  const initialBlobs = await listStoredBlobs();
  const history = await createHistory(server);
  server.faceEngine.setResult(FACE_RESULTS.spoof);
  await markAttendance(history.employee);
  await checkAtGate(history.kiosk, history.visit);
  await submitGovId(server, history.visitor, {status: 'manual_review'});
  expect(await listStoredBlobs()).not.toEqual(initialBlobs);

  await deleteEmployee(history.admin, history.employee);
  await deleteVisitor(history);

  expect(await listStoredBlobs()).toEqual(initialBlobs);
});

test('does not replay a stored reply that describes the deleted person', async () => {
  const history = await createHistory(server);
  const {admin, employee} = history;
  const reactivateEmployee = () =>
    admin.api.post(`/employees/${employee.id}/reactivate`, {}, {'Idempotency-Key': 'key'});
  await reactivateEmployee();

  await deleteEmployee(history.admin, history.employee);

  expect(await reactivateEmployee()).toMatchObject({status: 204, body: undefined});
});

test('keeps attendance totals unchanged', async () => {
  const history = await createHistory(server);
  const getTotals = () =>
    unwrapBody(history.admin.api.get('/attendance/totals', {from: '2027-02-01', to: '2027-02-28'}));
  const expectedTotals = {recordCount: 1, workedMinutes: 510};
  expect(await getTotals()).toMatchObject(expectedTotals);

  await deleteEmployee(history.admin, history.employee);

  expect(await getTotals()).toMatchObject(expectedTotals);
});

test("keeps a visitor's gate events without their name", async () => {
  const history = await createHistory(server);

  await deleteVisitor(history);

  expect(await listGateEvents(history.organisation)).toMatchObject([
    {result: 'allowed', visitorName: null},
  ]);
});
