import {beforeEach, describe, expect, test} from 'vitest';
import {
  createEmployee,
  createOrganisation,
  listAuditEvents,
  listNotifications,
  reloadPerson,
} from '../../../../test/factories/accounts.js';
import {markAttendance} from '../../../../test/factories/attendance.js';
import {
  createDuplicateEnrolment,
  createEnrolledEmployee,
  enrolFace,
  submitEnrolment,
} from '../../../../test/factories/face.js';
import {
  decideFirstItem,
  failFaceChecks,
  listSecurityItems,
  lockFace,
  requestWebcam,
} from '../../../../test/factories/security.js';
import {createVisitor} from '../../../../test/factories/visits.js';
import {getErrorOutcome} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const NOT_FOUND = [404, 'NOT_FOUND'];

const server = setUpTestServer();
let organisation;
let employee;

const unlockFace = ({admin}, person) => admin.api.delete(`/security/locks/${person.id}`);
const resetFace = ({admin}, person) => admin.api.post(`/security/employees/${person.id}/reset`);

beforeEach(async () => {
  organisation = await createOrganisation(server);
  employee = await createEnrolledEmployee(server, organisation);
});

describe('unlocking', () => {
  beforeEach(async () => {
    await lockFace(server, employee);
  });

  test('lets the employee check in with the same template', async () => {
    await unlockFace(organisation, employee);

    expect((await markAttendance(employee)).status).toBe(200);
  });

  test('restores all five attempts', async () => {
    await unlockFace(organisation, employee);

    const response = await failFaceChecks(server, employee, 1);

    expect(response.body.error.details.remainingAttempts).toBe(4);
  });

  test('is audited', async () => {
    await unlockFace(organisation, employee);

    expect((await listAuditEvents(organisation))[0]).toMatchObject({
      action: 'face.unlocked',
      subjectName: employee.name,
    });
  });

  test('notifies the employee', async () => {
    await unlockFace(organisation, employee);

    expect((await listNotifications(employee))[0].title).toBe('Face check unlocked');
  });

  test("returns 404 for another organisation's admin", async () => {
    const response = await unlockFace(await createOrganisation(server), employee);

    expect(getErrorOutcome(response)).toEqual(NOT_FOUND);
  });
});

describe("an admin's own lock", () => {
  beforeEach(async () => {
    await lockFace(server, await enrolFace(organisation.admin));
  });

  test('can be removed by a sole admin', async () => {
    expect((await unlockFace(organisation, organisation.admin)).status).toBe(204);
  });

  test('is left to another admin when there is one', async () => {
    await createEmployee(server, organisation, {roles: ['admin']});

    const response = await unlockFace(organisation, organisation.admin);

    expect(getErrorOutcome(response)).toEqual([403, 'OWN_SECURITY_DECISION']);
  });
});

describe('a duplicate', () => {
  let duplicate;
  let decisionPath;

  beforeEach(async () => {
    ({duplicate} = await createDuplicateEnrolment(server, organisation));
    const [{id}] = await listSecurityItems(organisation, 'duplicates');
    decisionPath = `/security/duplicates/${id}/decision`;
  });

  test('becomes enrolled when allowed', async () => {
    await decideFirstItem(organisation, 'duplicates', 'allowed');

    expect(await reloadPerson(duplicate)).toMatchObject({
      faceStatus: 'enrolled',
      face: {needsReset: true},
    });
  });

  test('can enrol another face when refused', async () => {
    await decideFirstItem(organisation, 'duplicates', 'refused');

    expect((await submitEnrolment(duplicate)).body.faceStatus).toBe('enrolled');
  });

  test('takes only the first of two concurrent decisions', async () => {
    const responses = await Promise.all(
      ['allowed', 'refused'].map(decision => organisation.admin.api.post(decisionPath, {decision})),
    );

    expect(responses.map(response => response.status).sort()).toEqual([204, 404]);
  });

  test("returns 404 for another organisation's admin", async () => {
    const {admin} = await createOrganisation(server);

    expect(getErrorOutcome(await admin.api.post(decisionPath, {decision: 'allowed'}))).toEqual(
      NOT_FOUND,
    );
  });
});

test("returns 404 for a decision on another organisation's webcam", async () => {
  await requestWebcam(server, employee);
  const [{id}] = await listSecurityItems(organisation, 'webcams');
  const {admin} = await createOrganisation(server);

  const response = await admin.api.post(`/security/webcams/${id}/decision`, {decision: 'allowed'});

  expect(getErrorOutcome(response)).toEqual(NOT_FOUND);
});

describe('a reset', () => {
  test('deletes the template and the lock, and restores the daily tries', async () => {
    await lockFace(server, employee);

    await resetFace(organisation, employee);

    expect(await reloadPerson(employee)).toMatchObject({
      faceStatus: 'none',
      face: {remainingEnrolmentTries: 5},
    });
  });

  test('allows exactly one new enrolment', async () => {
    await resetFace(organisation, employee);

    expect((await submitEnrolment(employee)).status).toBe(200);
    expect(getErrorOutcome(await submitEnrolment(employee))).toEqual([409, 'FACE_RESET_REQUIRED']);
  });

  test("closes the employee's request", async () => {
    await employee.api.post('/face/reset-request');

    await resetFace(organisation, employee);

    expect(await listSecurityItems(organisation, 'reset-requests')).toEqual([]);
  });

  test('leaves the face enrolled when its request is refused', async () => {
    await employee.api.post('/face/reset-request');

    await organisation.admin.api.delete(`/security/reset-requests/${employee.id}`);

    expect(await reloadPerson(employee)).toMatchObject({
      faceStatus: 'enrolled',
      face: {isResetRequested: false},
    });
  });

  test("returns 404 for another organisation's employee", async () => {
    expect(getErrorOutcome(await resetFace(await createOrganisation(server), employee))).toEqual(
      NOT_FOUND,
    );
  });

  test('returns 404 for a visitor', async () => {
    expect(getErrorOutcome(await resetFace(organisation, await createVisitor(server)))).toEqual(
      NOT_FOUND,
    );
  });
});
