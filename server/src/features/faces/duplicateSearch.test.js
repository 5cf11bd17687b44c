import {beforeEach, expect, test} from 'vitest';
import {
  createInvitation,
  createOrganisation,
  listNotifications,
} from '../../../../test/factories/accounts.js';
import {markAttendance} from '../../../../test/factories/attendance.js';
import {
  createConsentingEmployee,
  createDuplicateEnrolment,
  createEnrolledEmployee,
  submitEnrolment,
} from '../../../../test/factories/face.js';
import {insertEnrolledEmployees} from '../../../../test/factories/faceRows.js';
import {createVisitor} from '../../../../test/factories/visits.js';
import {getErrorOutcome, unwrapBody} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();
let organisation;

async function joinOrganisation(visitor) {
  const invitation = await createInvitation(organisation, {email: visitor.email});
  return unwrapBody(visitor.api.post(`/invitations/${invitation.id}/accept`));
}

beforeEach(async () => {
  organisation = await createOrganisation(server);
});

test('holds a face that a colleague has enrolled', async () => {
  const {duplicate} = await createDuplicateEnrolment(server, organisation);

  expect(duplicate).toMatchObject({faceStatus: 'none', face: {enrolmentStatus: 'held'}});
});

test('tells the admins about a held enrolment', async () => {
  await createDuplicateEnrolment(server, organisation);

  const [notification] = await listNotifications(organisation.admin);
  expect(notification.target).toEqual({type: 'security', id: 'duplicates'});
});

test('refuses attendance while the enrolment is held', async () => {
  const {duplicate} = await createDuplicateEnrolment(server, organisation);

  expect(getErrorOutcome(await markAttendance(duplicate))).toEqual([409, 'ENROLMENT_HELD']);
});

test('refuses another enrolment while one is held', async () => {
  const {duplicate} = await createDuplicateEnrolment(server, organisation);

  expect(getErrorOutcome(await submitEnrolment(duplicate))).toEqual([409, 'ENROLMENT_HELD']);
});

test("ignores another organisation's faces", async () => {
  server.faceEngine.setResult({faceName: 'twin'});
  await createEnrolledEmployee(server, await createOrganisation(server));

  expect((await createEnrolledEmployee(server, organisation)).faceStatus).toBe('enrolled');
});

test('holds all but one of four concurrent enrolments of one face', async () => {
  const employees = await Promise.all(
    Array.from({length: 4}, () => createConsentingEmployee(server, organisation)),
  );
  server.faceEngine.setResult({faceName: 'twin'});

  const responses = await Promise.all(employees.map(employee => submitEnrolment(employee)));

  const statuses = responses.map(response => response.body.face.enrolmentStatus).sort();
  expect(statuses).toEqual(['enrolled', 'held', 'held', 'held']);
});

test('finds a duplicate in a middle batch of the search', async () => {
  await insertEnrolledEmployees(server, organisation, 600);
  server.faceEngine.setResult({faceName: 'twin'});
  await createEnrolledEmployee(server, organisation);
  await insertEnrolledEmployees(server, organisation, 600);

  expect((await createEnrolledEmployee(server, organisation)).face.enrolmentStatus).toBe('held');
});

test("holds the face of a joining visitor when it is a colleague's", async () => {
  server.faceEngine.setResult({faceName: 'twin'});
  const visitor = await createVisitor(server);
  await createEnrolledEmployee(server, organisation);

  expect(await joinOrganisation(visitor)).toMatchObject({
    faceStatus: 'none',
    face: {enrolmentStatus: 'held'},
  });
});

test('keeps the unique face of a joining visitor, who then needs a reset to change it', async () => {
  const visitor = await createVisitor(server);

  expect(await joinOrganisation(visitor)).toMatchObject({
    faceStatus: 'enrolled',
    face: {needsReset: true},
  });
});

test('compares later enrolments with the face of a former visitor', async () => {
  server.faceEngine.setResult({faceName: 'twin'});
  await joinOrganisation(await createVisitor(server));

  expect((await createEnrolledEmployee(server, organisation)).face.enrolmentStatus).toBe('held');
});
