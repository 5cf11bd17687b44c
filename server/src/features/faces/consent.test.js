import {FACE_CONSENT_VERSION} from '@portico/domain/face';
import {beforeEach, expect, test} from 'vitest';
import {
  createEmployee,
  createOrganisation,
  listNotifications,
  reloadPerson,
} from '../../../../test/factories/accounts.js';
import {markAttendance, submitCorrection} from '../../../../test/factories/attendance.js';
import {enrolFace, grantConsent, submitEnrolment} from '../../../../test/factories/face.js';
import {lockFace} from '../../../../test/factories/security.js';
import {getErrorOutcome} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';
import {readFaceTemplate} from './enrolledFace.js';
import {listConsents} from './queries/faceState.js';

const server = setUpTestServer();
let organisation;
let employee;

beforeEach(async () => {
  organisation = await createOrganisation(server);
  employee = await createEmployee(server, organisation);
});

test('records consent with its version and the server time', async () => {
  const response = await employee.api.post('/me/consent');

  expect(response.status).toBe(204);
  expect(await listConsents(server.database, employee.id)).toEqual([
    {decision: 'granted', version: FACE_CONSENT_VERSION, decidedAt: server.clock.now()},
  ]);
});

test('records repeated consent once', async () => {
  await Promise.all([grantConsent(employee), grantConsent(employee)]);

  expect(await listConsents(server.database, employee.id)).toHaveLength(1);
});

test('returns 409 CONSENT_VERSION_OUTDATED for another version of the text', async () => {
  const response = await employee.api.post('/me/consent', {version: FACE_CONSENT_VERSION + 1});

  expect(getErrorOutcome(response)).toEqual([409, 'CONSENT_VERSION_OUTDATED']);
});

test('returns 403 CONSENT_REQUIRED for an enrolment without consent', async () => {
  expect(getErrorOutcome(await submitEnrolment(employee))).toEqual([403, 'CONSENT_REQUIRED']);
});

test('refuses face checks under consent to an earlier version', async () => {
  await enrolFace(employee);
  await server.database.execute('UPDATE face_consents SET version = 0 WHERE person_id = $1', [
    employee.id,
  ]);

  expect(getErrorOutcome(await markAttendance(employee))).toEqual([403, 'CONSENT_REQUIRED']);
});

test('tells the admins when an employee declines', async () => {
  await employee.api.post('/me/consent', {decision: 'declined'});

  expect((await reloadPerson(employee)).face.consentStatus).toBe('declined');
  expect((await listNotifications(organisation.admin))[0].kind).toBe('face.consent_refused');
});

test('lets an admin record the times of an employee who declined', async () => {
  await employee.api.post('/me/consent', {decision: 'declined'});
  server.clock.advanceTime({days: 1});

  const response = await submitCorrection(organisation.admin, employee, {date: '2027-03-01'});

  expect(response.status).toBe(200);
});

test('deletes the template on withdrawal', async () => {
  await enrolFace(employee);

  await employee.api.delete('/me/consent');

  expect(await readFaceTemplate(server.context, server.database, employee.id)).toBeNull();
  expect(await reloadPerson(employee)).toMatchObject({
    faceStatus: 'none',
    face: {consentStatus: 'withdrawn'},
  });
});

test('keeps the need for a reset after withdrawal', async () => {
  await enrolFace(employee);
  await employee.api.delete('/me/consent');
  await grantConsent(employee);

  expect(getErrorOutcome(await submitEnrolment(employee))).toEqual([409, 'FACE_RESET_REQUIRED']);
});

test('keeps a lock after withdrawal', async () => {
  await enrolFace(employee);
  await lockFace(server, employee);

  await employee.api.delete('/me/consent');

  expect((await reloadPerson(employee)).faceStatus).toBe('locked');
});
