import {expect, test} from 'vitest';
import {createOrganisation} from '../../../../test/factories/accounts.js';
import {createLocation, markAttendance} from '../../../../test/factories/attendance.js';
import {createEnrolledEmployee, createFrames} from '../../../../test/factories/face.js';
import {getErrorOutcome} from '../../../../test/support/apiClient.js';
import {buildFormData} from '../../../../test/support/httpTransport.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();
const SITE = {name: 'Depot', lat: 40.4, lng: -3.7, radiusM: 150, timeZone: 'UTC'};
const HEADERS = {'Idempotency-Key': 'key-1'};

/** Sends the first byte of a mark, and the rest once `duringUpload` has resolved. */
async function markWithPausedUpload(employee, duringUpload) {
  const encodedForm = new Response(buildFormData({frames: createFrames(), ...createLocation()}));
  const bytes = Buffer.from(await encodedForm.arrayBuffer());

  async function* generateChunks() {
    yield bytes.subarray(0, 1);
    await duringUpload();
    yield bytes.subarray(1);
  }

  const response = await fetch(`${server.url}/api/attendance/mark`, {
    method: 'POST',
    headers: {
      ...HEADERS,
      Authorization: `Bearer ${employee.token}`,
      'Content-Type': encodedForm.headers.get('Content-Type'),
    },
    body: generateChunks(),
    duplex: 'half',
  });
  return response.json();
}

test('returns the first result for a repeated key', async () => {
  const {admin} = await createOrganisation(server);
  const firstResponse = await admin.api.post('/sites', SITE, HEADERS);

  const secondResponse = await admin.api.post('/sites', SITE, HEADERS);

  expect(secondResponse).toMatchObject({status: 200, body: firstResponse.body});
});

test('writes once for concurrent requests with one key', async () => {
  const {admin} = await createOrganisation(server, {hasSite: false});

  const responses = await Promise.all([1, 2, 3].map(() => admin.api.post('/sites', SITE, HEADERS)));

  const [site] = (await admin.api.get('/sites')).body.items;
  expect(responses.map(response => response.body)).toEqual([site, site, site]);
});

test('returns the first result when that request commits during the upload of its retry', async () => {
  const employee = await createEnrolledEmployee(server, await createOrganisation(server));

  const body = await markWithPausedUpload(employee, () => markAttendance(employee, {}, HEADERS));

  expect(body).toMatchObject({punch: {type: 'in'}});
});

test('keeps the keys of different callers apart', async () => {
  const first = await createOrganisation(server);
  const second = await createOrganisation(server);
  await first.admin.api.post('/sites', SITE, HEADERS);

  const response = await second.admin.api.post('/sites', SITE, HEADERS);

  expect(response.body.orgId).toBe(second.id);
});

test('releases the key of a request that rolled back', async () => {
  const {admin} = await createOrganisation(server);
  await admin.api.post('/sites', {...SITE, name: 'North Office'}, HEADERS);

  const response = await admin.api.post('/sites', SITE, HEADERS);

  expect(response.body.name).toBe('Depot');
});

test('returns 422 IDEMPOTENCY_KEY_REUSED for the key of another route', async () => {
  const {admin} = await createOrganisation(server);
  await admin.api.post('/sites', SITE, HEADERS);

  const response = await admin.api.post('/notifications/read-all', {}, HEADERS);

  expect(getErrorOutcome(response)).toEqual([422, 'IDEMPOTENCY_KEY_REUSED']);
});

test('returns 204 without writing again after the outcome has expired', async () => {
  const {admin} = await createOrganisation(server);
  await admin.api.post('/sites', SITE, HEADERS);
  server.clock.advanceTime({days: 3});
  await server.runScheduledJob('delete-expired-idempotency-keys');

  const response = await admin.api.post('/sites', SITE, HEADERS);

  expect(response.status).toBe(204);
});
