import {MAX_DAILY_ENROLMENT_TRIES} from '@portico/domain/face';
import {beforeEach, describe, expect, test} from 'vitest';
import {
  createOrganisation,
  listNotifications,
  reloadPerson,
  signInAs,
} from '../../../../test/factories/accounts.js';
import {
  createConsentingEmployee,
  createFrames,
  FACE_RESULTS,
  submitEnrolment,
} from '../../../../test/factories/face.js';
import {createVisitor} from '../../../../test/factories/visits.js';
import {getErrorOutcome} from '../../../../test/support/apiClient.js';
import {findTablesContaining} from '../../../../test/support/searchDatabase.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';
import {FACE_MODEL_ID, readTemplateModelId} from '../../face/template.js';
import {readFaceTemplate} from './enrolledFace.js';

const server = setUpTestServer();
let organisation;
let employee;

const readTemplate = person => readFaceTemplate(server.context, server.database, person.id);

async function exhaustDailyTries(person) {
  server.faceEngine.setResult(FACE_RESULTS.tooDark);
  for (let index = 0; index < MAX_DAILY_ENROLMENT_TRIES; index++) await submitEnrolment(person);
  server.faceEngine.reset();
}

beforeEach(async () => {
  organisation = await createOrganisation(server, {timeZone: 'Asia/Kolkata'});
  employee = await createConsentingEmployee(server, organisation);
});

describe('a passed enrolment', () => {
  test('replies without a score', async () => {
    const response = await submitEnrolment(employee);

    expect(response.status).toBe(200);
    expect(JSON.stringify(response.body)).not.toMatch(/score/i);
  });

  test('stores a template that names its model', async () => {
    await submitEnrolment(employee);

    expect(readTemplateModelId(await readTemplate(employee))).toBe(FACE_MODEL_ID);
  });

  test('encrypts the template', async () => {
    await submitEnrolment(employee);

    expect(await findTablesContaining(server.database, await readTemplate(employee))).toEqual([]);
  });

  test('encrypts the portrait', async () => {
    const [portrait] = createFrames();
    server.faceEngine.setResult({portrait});

    await submitEnrolment(employee);

    expect((await employee.api.get('/me/face')).body.portrait).toContain(
      portrait.toString('base64'),
    );
    expect(await findTablesContaining(server.database, portrait)).toEqual([]);
  });

  test('is returned again for the same Idempotency-Key', async () => {
    const request = [employee, {frames: createFrames()}, {'Idempotency-Key': 'first-capture'}];
    const firstResponse = await submitEnrolment(...request);

    expect((await submitEnrolment(...request)).body).toEqual(firstResponse.body);
  });
});

describe('a failed enrolment', () => {
  test('gives the quality issue and the tries left', async () => {
    server.faceEngine.setResult(FACE_RESULTS.tooDark);

    const response = await submitEnrolment(employee);

    expect(getErrorOutcome(response)).toEqual([422, 'POOR_QUALITY']);
    expect(response.body.error.details).toEqual({qualityIssue: 'too_dark', remainingAttempts: 4});
  });

  test('stores no template for a spoof', async () => {
    server.faceEngine.setResult(FACE_RESULTS.spoof);

    expect(getErrorOutcome(await submitEnrolment(employee))).toEqual([422, 'SPOOF_DETECTED']);
    expect(await readTemplate(employee)).toBeNull();
  });

  test('alerts the admins to a spoof', async () => {
    server.faceEngine.setResult(FACE_RESULTS.spoof);

    await submitEnrolment(employee);

    expect((await listNotifications(organisation.admin))[0].title).toBe('Spoof detected');
  });

  test('is a spoof when another account submitted the frames before', async () => {
    const frames = createFrames();
    await submitEnrolment(await createConsentingEmployee(server, organisation), {frames});

    expect(getErrorOutcome(await submitEnrolment(employee, {frames}))).toEqual([
      422,
      'SPOOF_DETECTED',
    ]);
  });

  test.each([
    ['two frames', () => ({frames: createFrames().slice(1)})],
    ['six frames', () => ({frames: [...createFrames(), ...createFrames()]})],
    ['an unknown cameraType', () => ({cameraType: 'infrared'})],
  ])('uses no try for %s', async (_title, createFields) => {
    const response = await submitEnrolment(employee, createFields());

    expect(getErrorOutcome(response)).toEqual([400, 'VALIDATION_FAILED']);
    expect((await reloadPerson(employee)).face.remainingEnrolmentTries).toBe(5);
  });
});

describe('the daily limit', () => {
  test("refuses a sixth try until the organisation's midnight", async () => {
    await exhaustDailyTries(employee);
    server.clock.setTime('2027-03-01T23:59:59+05:30');

    const response = await submitEnrolment(employee);

    expect(getErrorOutcome(response)).toEqual([429, 'ENROLMENT_LIMIT_REACHED']);
    expect(response.body.error.details.retryAt).toBe('2027-03-01T18:30:00.000Z');
  });

  test('allows a try on the next day', async () => {
    await exhaustDailyTries(employee);
    server.clock.setTime('2027-03-02T00:00:00+05:30');

    expect((await submitEnrolment(employee)).body.faceStatus).toBe('enrolled');
  });

  test('does not lock the face', async () => {
    await exhaustDailyTries(employee);

    expect((await reloadPerson(employee)).faceStatus).toBe('none');
  });

  test('assesses exactly five of twelve concurrent tries', async () => {
    server.faceEngine.setResult(FACE_RESULTS.spoof);

    const responses = await Promise.all(Array.from({length: 12}, () => submitEnrolment(employee)));

    const statuses = responses.map(response => response.status).sort();
    expect(statuses).toEqual([...Array(5).fill(422), ...Array(7).fill(429)]);
  });
});

describe('re-enrolment', () => {
  test('accepts only one of two concurrent enrolments of an employee', async () => {
    const responses = await Promise.all([submitEnrolment(employee), submitEnrolment(employee)]);

    expect(responses.map(getErrorOutcome).sort()).toEqual([
      [200, undefined],
      [409, 'FACE_RESET_REQUIRED'],
    ]);
  });

  test("replaces a visitor's template without a reset", async () => {
    const visitor = await createVisitor(server);
    const firstTemplate = await readTemplate(visitor);

    const response = await submitEnrolment(visitor);

    expect(response.body.faceStatus).toBe('enrolled');
    expect(await readTemplate(visitor)).not.toEqual(firstTemplate);
  });
});

describe('deactivation', () => {
  beforeEach(async () => {
    await submitEnrolment(employee);
    await organisation.admin.api.post(`/employees/${employee.id}/deactivate`);
  });

  test('deletes the template', async () => {
    expect(await readTemplate(employee)).toBeNull();
  });

  test('lets a reactivated employee enrol without a further reset', async () => {
    await organisation.admin.api.post(`/employees/${employee.id}/reactivate`);

    const response = await submitEnrolment(await signInAs(server, employee.email));

    expect(response.body.faceStatus).toBe('enrolled');
  });
});
