import {beforeEach, describe, expect, onTestFinished, test, vi} from 'vitest';
import {
  createEmployee,
  createOrganisation,
  listNotifications,
  reloadPerson,
} from '../../../../test/factories/accounts.js';
import {markAttendance} from '../../../../test/factories/attendance.js';
import {
  createEnrolledEmployee,
  createFrames,
  enrolFace,
  FACE_RESULTS,
  grantConsent,
} from '../../../../test/factories/face.js';
import {failFaceChecks, listSecurityItems, lockFace} from '../../../../test/factories/security.js';
import {createVisitor} from '../../../../test/factories/visits.js';
import {getErrorOutcome} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';
import {compareFace, recordFaceCheck} from './faceCheck.js';

const server = setUpTestServer();
let organisation;
let employee;

async function listAdminAlerts(kind) {
  const notifications = await listNotifications(organisation.admin);
  return notifications.filter(notification => notification.kind === kind);
}

beforeEach(async () => {
  organisation = await createOrganisation(server);
  employee = await createEnrolledEmployee(server, organisation);
});

describe('the decision', () => {
  test.each([
    [0.8, [200, undefined]],
    [0.799, [422, 'FACE_MISMATCH']],
  ])('for matchScore %d is %j', async (matchScore, expectedOutcome) => {
    server.faceEngine.setResult({matchScore});

    expect(getErrorOutcome(await markAttendance(employee))).toEqual(expectedOutcome);
  });

  test('reveals no score', async () => {
    const response = await failFaceChecks(server, employee, 1);

    expect(response.body.error.details).toEqual({remainingAttempts: 4, qualityIssue: null});
  });

  test('is 409 FACE_NOT_ENROLLED without a template', async () => {
    const newcomer = await createEmployee(server, organisation);
    await grantConsent(newcomer);

    expect(getErrorOutcome(await markAttendance(newcomer))).toEqual([409, 'FACE_NOT_ENROLLED']);
  });

  test('keeps no frame of a passed check', async () => {
    await markAttendance(employee);

    const attempts = await server.database.queryRows(
      `SELECT outcome, evidence_frame FROM face_attempts
       WHERE person_id = $1 AND purpose = 'attendance'`,
      [employee.id],
    );
    expect(attempts).toEqual([{outcome: 'passed', evidenceFrame: null}]);
  });

  test.each([
    ['spoof', 2],
    ['uncertain', 0],
    ['mismatch', 0],
  ])('of two %s results sends %i spoof alerts', async (resultName, expectedCount) => {
    await failFaceChecks(server, employee, 2, FACE_RESULTS[resultName]);

    expect(await listAdminAlerts('face.spoof')).toHaveLength(expectedCount);
  });
});

describe('resubmitted frames', () => {
  test('are a spoof even when only one of the three is old', async () => {
    const frames = createFrames();
    await markAttendance(employee, {frames});
    server.clock.advanceTime({days: 60});

    const response = await markAttendance(employee, {frames: createFrames().with(1, frames[0])});

    expect(getErrorOutcome(response)).toEqual([422, 'SPOOF_DETECTED']);
    expect(await listSecurityItems(organisation, 'attempts')).toMatchObject([
      {spoofReason: 'resubmitted_frames'},
    ]);
  });

  test('are not a spoof when the quality gate refuses them', async () => {
    const frames = createFrames();
    server.faceEngine.setResult(FACE_RESULTS.tooDark);
    await markAttendance(employee, {frames});

    expect(getErrorOutcome(await markAttendance(employee, {frames}))).toEqual([
      422,
      'POOR_QUALITY',
    ]);
  });

  test('count once when they are retried concurrently with one Idempotency-Key', async () => {
    const request = [employee, {frames: createFrames()}, {'Idempotency-Key': 'first-capture'}];
    server.faceEngine.setResult(FACE_RESULTS.mismatch);

    const responses = await Promise.all([markAttendance(...request), markAttendance(...request)]);

    expect(responses[1].body).toEqual(responses[0].body);
    expect(await listSecurityItems(organisation, 'attempts')).toMatchObject([
      {outcome: 'mismatch'},
    ]);
  });
});

describe('the lock', () => {
  test.each([
    ['spoof', 'locked'],
    ['mismatch', 'locked'],
    ['uncertain', 'locked'],
    ['tooDark', 'enrolled'],
  ])('after five %s results faceStatus is %s', async (resultName, expectedStatus) => {
    await failFaceChecks(server, employee, 5, FACE_RESULTS[resultName]);

    expect((await reloadPerson(employee)).faceStatus).toBe(expectedStatus);
  });

  test.each([
    [3599, 'locked'],
    [3600, 'enrolled'],
  ])('with a fifth failure after %i s faceStatus is %s', async (seconds, expectedStatus) => {
    await failFaceChecks(server, employee, 4);
    server.clock.advanceTime({seconds});

    await failFaceChecks(server, employee, 1);

    expect((await reloadPerson(employee)).faceStatus).toBe(expectedStatus);
  });

  test('returns 423 FACE_LOCKED for a live face, also days later', async () => {
    await lockFace(server, employee);
    server.clock.advanceTime({days: 3});

    expect(getErrorOutcome(await markAttendance(employee))).toEqual([423, 'FACE_LOCKED']);
  });

  test('lets exactly five of twelve concurrent failures through', async () => {
    server.faceEngine.setResult(FACE_RESULTS.mismatch);

    const responses = await Promise.all(Array.from({length: 12}, () => markAttendance(employee)));

    const statuses = responses.map(response => response.status).sort();
    expect(statuses).toEqual([...Array(5).fill(422), ...Array(7).fill(423)]);
  });

  test('is announced to the admins once', async () => {
    await failFaceChecks(server, employee, 7);

    expect(await listAdminAlerts('face.locked')).toHaveLength(1);
  });
});

describe("a visitor's check", () => {
  let visitor;

  function compareAtGate({id: orgId}) {
    const request = {personId: visitor.id, orgId, purpose: 'gate', kioskCameraType: 'phone'};
    return compareFace(server.context, {...request, frames: createFrames()});
  }

  async function recordOutcome(comparison) {
    const {context} = server;
    return (await context.transact(db => recordFaceCheck(context, db, comparison))).outcome;
  }

  async function lockAtGate() {
    server.faceEngine.setResult(FACE_RESULTS.mismatch);
    for (let index = 0; index < 5; index++) await recordOutcome(await compareAtGate(organisation));
    server.faceEngine.reset();
  }

  beforeEach(async () => {
    visitor = await createVisitor(server);
  });

  test('passes at one organisation while locked at another', async () => {
    await lockAtGate();

    expect(await recordOutcome(await compareAtGate(await createOrganisation(server)))).toBe(
      'passed',
    );
  });

  test('stays locked after withdrawal and re-enrolment', async () => {
    await lockAtGate();
    await visitor.api.delete('/me/consent');
    await enrolFace(visitor);

    expect(await recordOutcome(await compareAtGate(organisation))).toBe('locked');
  });

  test('runs no inference while locked', async () => {
    await lockAtGate();
    const verifyFace = vi.spyOn(server.faceEngine, 'verifyFace');
    onTestFinished(() => verifyFace.mockRestore());

    await compareAtGate(organisation);

    expect(verifyFace).not.toHaveBeenCalled();
  });

  test('does not pass when the template is replaced during inference', async () => {
    const comparison = await compareAtGate(organisation);
    await enrolFace(visitor);

    expect(await recordOutcome(comparison)).toBe('template_changed');
  });

  test('does not pass when consent is withdrawn during inference', async () => {
    const comparison = await compareAtGate(organisation);
    await visitor.api.delete('/me/consent');

    expect(await recordOutcome(comparison)).toBe('not_enrolled');
  });
});
