import {expect, test} from 'vitest';
import {createOrganisation} from '../../../../test/factories/accounts.js';
import {recordShift} from '../../../../test/factories/attendance.js';
import {createEnrolledEmployee} from '../../../../test/factories/face.js';
import {unwrapBody} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer({environment: {ALLOW_PRIVATE_WEBHOOKS: 'true'}});

test('a check-in and a check-out each queue a webhook delivery', async () => {
  const organisation = await createOrganisation(server);
  const {api} = organisation.admin;
  const employee = await createEnrolledEmployee(server, organisation);
  const eventTypes = ['attendance.checked_in', 'attendance.checked_out'];
  const webhook = await unwrapBody(api.post('/webhooks', {url: `${server.url}/hook`, eventTypes}));

  await recordShift(server, employee, '2027-03-01T09:00Z', '2027-03-01T17:00Z');

  const {items} = await unwrapBody(api.get(`/webhooks/${webhook.id}/deliveries`));
  expect(items.map(delivery => delivery.eventType).sort()).toEqual(eventTypes);
});
