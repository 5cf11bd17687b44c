import {describe, expect, test} from 'vitest';
import {
  createEmployee,
  createOrganisation,
  listNotifications,
} from '../../../../test/factories/accounts.js';
import {checkAtGate} from '../../../../test/factories/gate.js';
import {createGateScenario} from '../../../../test/factories/gateScenario.js';
import {createHistory} from '../../../../test/factories/history.js';
import {createVisitor} from '../../../../test/factories/visits.js';
import {getErrorOutcome} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';
import {connectTestSocket, waitForEvent} from '../../../../test/support/testSocket.js';
import {findOrganisation} from '../organisations/queries.js';
import {findPerson} from '../people/queries.js';

const server = setUpTestServer();

const requestDeletion = person => person.api.post('/me/deletion-request');
const isStored = async person => (await findPerson(server.database, person.id)) !== null;

async function runJobAfter(jobName, duration) {
  server.clock.advanceTime(duration);
  await server.runScheduledJob(jobName);
}

async function createEmployeeRequest() {
  const organisation = await createOrganisation(server);
  const employee = await createEmployee(server, organisation);
  const {body: request} = await requestDeletion(employee);
  return {admin: organisation.admin, employee, request};
}

describe("an employee's request", () => {
  test('notifies the admins', async () => {
    const {admin} = await createEmployeeRequest();

    expect(await listNotifications(admin)).toMatchObject([{kind: 'deletionRequested'}]);
  });

  test("is announced to the employee's other devices", async () => {
    const employee = await createEmployee(server, await createOrganisation(server));
    const topics = waitForEvent(await connectTestSocket(server, employee.token), 'dataChanged');

    await requestDeletion(employee);

    expect(await topics).toEqual(['Me']);
  });

  test.each([
    [27, true],
    [28, false],
  ])('after %i days, leaves the account stored: %s', async (days, expected) => {
    const {employee} = await createEmployeeRequest();

    await runJobAfter('run-due-deletions', {days});

    expect(await isStored(employee)).toBe(expected);
  });

  test('is not carried out after it is cancelled', async () => {
    const {employee} = await createEmployeeRequest();

    await employee.api.delete('/me/deletion-request');
    await runJobAfter('run-due-deletions', {days: 28});

    expect(await isStored(employee)).toBe(true);
  });

  test("stays in the admin's list without the person once it is confirmed", async () => {
    const {admin, request} = await createEmployeeRequest();

    await admin.api.post(`/deletion-requests/${request.id}/confirm`);

    expect((await admin.api.get('/deletion-requests')).body.items).toMatchObject([
      {status: 'done', personId: null, personName: null},
    ]);
  });

  test('returns 409 DELETION_ALREADY_REQUESTED the second time', async () => {
    const {employee} = await createEmployeeRequest();

    expect(getErrorOutcome(await requestDeletion(employee))).toEqual([
      409,
      'DELETION_ALREADY_REQUESTED',
    ]);
  });

  test('returns 409 LAST_ADMIN while other employees are active', async () => {
    const {admin} = await createEmployeeRequest();

    expect(getErrorOutcome(await requestDeletion(admin))).toEqual([409, 'LAST_ADMIN']);
  });

  test('closes the organisation of its only member', async () => {
    const {id, admin} = await createOrganisation(server);
    const {body: request} = await requestDeletion(admin);

    await admin.api.post(`/deletion-requests/${request.id}/confirm`);

    expect(await findOrganisation(server.database, id)).toBeNull();
  });
});

describe("a visitor's request", () => {
  test('is carried out at once without a recent gate event', async () => {
    const visitor = await createVisitor(server);

    const response = await requestDeletion(visitor);

    expect(response.body.status).toBe('done');
    expect(await isStored(visitor)).toBe(false);
  });

  test('is scheduled for 3 days after the last gate event', async () => {
    const {visitor} = await createHistory(server);
    server.clock.advanceTime({days: 1});

    const response = await requestDeletion(visitor);

    expect(response.body).toMatchObject({status: 'open', scheduledAt: '2027-03-04T09:00:00.000Z'});
  });

  test.each([
    [2, '2027-03-06T09:00:00.000Z'],
    [26, '2027-03-29T09:00:00.000Z'],
  ])('is postponed by a gate event %i days later, to %s', async (days, scheduledAt) => {
    const {visitor, visit, kiosk} = await createGateScenario(server);
    await checkAtGate(kiosk, visit);
    await requestDeletion(visitor);
    server.clock.advanceTime({days});
    await checkAtGate(kiosk, visit);

    await runJobAfter('run-due-deletions', {days: 1});

    expect((await visitor.api.get('/me')).body.deletionRequest).toMatchObject({scheduledAt});
  });
});

describe('retention', () => {
  test.each([
    [{months: 12}, true],
    [{months: 12, days: 1}, false],
  ])('%j after a visit began, leaves the visitor stored: %s', async (duration, expected) => {
    const {visitor} = await createHistory(server);

    await runJobAfter('delete-inactive-visitors', duration);

    expect(await isStored(visitor)).toBe(expected);
  });

  test('never deletes an employee', async () => {
    const {admin} = await createOrganisation(server);

    await runJobAfter('delete-inactive-visitors', {years: 5});

    expect(await isStored(admin)).toBe(true);
  });
});

describe('GET /me/data', () => {
  test("holds an employee's attendance, leave and activities", async () => {
    const {employee} = await createHistory(server);

    const {body} = await employee.api.get('/me/data');

    expect(JSON.stringify(body)).toMatch(/Family wedding.*2027-02-25.*Fire drill/);
  });
});
