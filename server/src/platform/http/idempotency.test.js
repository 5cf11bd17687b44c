import {expect, test} from 'vitest';
import {createOrganisation} from '../../../../test/factories/accounts.js';
import {getErrorOutcome} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();
const SITE = {name: 'Depot', lat: 40.4, lng: -3.7, radiusM: 150, timeZone: 'UTC'};
const HEADERS = {'Idempotency-Key': 'key-1'};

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
