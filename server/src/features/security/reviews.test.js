import {beforeEach, expect, test} from 'vitest';
import {createOrganisation} from '../../../../test/factories/accounts.js';
import {markAttendance} from '../../../../test/factories/attendance.js';
import {
  createDuplicateEnrolment,
  createEnrolledEmployee,
  FACE_RESULTS,
} from '../../../../test/factories/face.js';
import {checkAtGate, createPairedKiosk} from '../../../../test/factories/gate.js';
import {
  failFaceChecks,
  listSecurityItems,
  lockFace,
  requestWebcam,
} from '../../../../test/factories/security.js';
import {createApprovedVisit} from '../../../../test/factories/visits.js';
import {getErrorOutcome, unwrapBody} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const JPEG_DATA_URL = expect.stringMatching(/^data:image\/jpeg;base64,\/9j\//);
const LIST_NAMES = ['attempts', 'locks', 'duplicates', 'webcams', 'reset-requests'];

const server = setUpTestServer();
let organisation;
let employee;

async function getLatestAttempt() {
  const [{id}] = await listSecurityItems(organisation, 'attempts');
  return unwrapBody(organisation.admin.api.get(`/security/attempts/${id}`));
}

async function runRetentionJobAfter(duration) {
  server.clock.advanceTime(duration);
  await server.runScheduledJob('delete-expired-face-evidence');
}

async function addItemToEveryList() {
  const {original} = await createDuplicateEnrolment(server, organisation);
  await requestWebcam(server, original);
  await original.api.post('/face/reset-request');
  await lockFace(server, original);
}

beforeEach(async () => {
  organisation = await createOrganisation(server);
  employee = await createEnrolledEmployee(server, organisation);
});

test('lists only spoofs and mismatches, newest first', async () => {
  for (const resultName of ['spoof', 'tooDark', 'uncertain', 'mismatch']) {
    await failFaceChecks(server, employee, 1, FACE_RESULTS[resultName]);
  }
  await markAttendance(employee);

  const attempts = await listSecurityItems(organisation, 'attempts');

  expect(attempts.map(attempt => attempt.outcome)).toEqual(['mismatch', 'spoof']);
});

test('filters attempts by outcome', async () => {
  await failFaceChecks(server, employee, 1, FACE_RESULTS.spoof);
  await failFaceChecks(server, employee, 1, FACE_RESULTS.mismatch);

  expect(await listSecurityItems(organisation, 'attempts', {outcome: 'spoof'})).toMatchObject([
    {outcome: 'spoof'},
  ]);
});

test('gives an admin the frame, the portrait and the scores', async () => {
  await failFaceChecks(server, employee, 1, {livenessScore: 0.75, matchScore: 0.25});

  expect(await getLatestAttempt()).toMatchObject({
    frame: JPEG_DATA_URL,
    portrait: JPEG_DATA_URL,
    livenessScore: 0.75,
    matchScore: 0.25,
  });
});

test('keeps the frame for 29 days', async () => {
  await failFaceChecks(server, employee, 1);

  await runRetentionJobAfter({days: 29});

  expect((await getLatestAttempt()).frame).toEqual(JPEG_DATA_URL);
});

test('deletes the frame after 30 days and keeps the attempt', async () => {
  await failFaceChecks(server, employee, 1);

  await runRetentionJobAfter({days: 30});

  expect(await getLatestAttempt()).toMatchObject({outcome: 'mismatch', frame: null});
});

test("withholds a visitor's portrait once the frame is deleted", async () => {
  const visit = await createApprovedVisit(server, organisation);
  server.faceEngine.setResult(FACE_RESULTS.spoof);
  await checkAtGate(await createPairedKiosk(server, organisation), visit);

  await runRetentionJobAfter({days: 30});

  expect(await getLatestAttempt()).toMatchObject({personKind: 'visitor', portrait: null});
});

test("returns 404 for another organisation's attempt", async () => {
  await failFaceChecks(server, employee, 1);
  const {admin} = await createOrganisation(server);

  const response = await admin.api.get(`/security/attempts/${(await getLatestAttempt()).id}`);

  expect(getErrorOutcome(response)).toEqual([404, 'NOT_FOUND']);
});

test('lists a lock with its latest failed attempt', async () => {
  await lockFace(server, employee);

  expect(await listSecurityItems(organisation, 'locks')).toMatchObject([
    {personId: employee.id, latestAttemptId: (await getLatestAttempt()).id},
  ]);
});

test('lists a duplicate with both names and both portraits', async () => {
  await createDuplicateEnrolment(server, organisation);

  expect(await listSecurityItems(organisation, 'duplicates')).toMatchObject([
    {
      personName: 'Kiran Rao',
      portrait: JPEG_DATA_URL,
      originalPersonName: 'Arjun Rao',
      originalPortrait: JPEG_DATA_URL,
    },
  ]);
});

test('counts the open items', async () => {
  await addItemToEveryList();

  const response = await organisation.admin.api.get('/security/summary');

  expect(response.body).toEqual({
    lockCount: 1,
    duplicateCount: 1,
    webcamCount: 1,
    resetRequestCount: 1,
    idReviewCount: 0,
  });
});

test.each(LIST_NAMES)('continues the %s list from its cursor', async listName => {
  await addItemToEveryList();
  await addItemToEveryList();
  const allItems = await listSecurityItems(organisation, listName);
  const {body} = await organisation.admin.api.get(`/security/${listName}`, {limit: 1});

  const laterItems = await listSecurityItems(organisation, listName, {cursor: body.nextCursor});

  expect([...body.items, ...laterItems]).toEqual(allItems);
});

test.each(LIST_NAMES)("omits another organisation's %s", async listName => {
  await addItemToEveryList();

  expect(await listSecurityItems(await createOrganisation(server), listName)).toEqual([]);
});

test.each(LIST_NAMES)('returns 403 when an employee lists %s', async listName => {
  expect(getErrorOutcome(await employee.api.get(`/security/${listName}`))).toEqual([
    403,
    'FORBIDDEN',
  ]);
});
