import {once} from 'node:events';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';
import {Webhook} from 'standardwebhooks';
import {beforeAll, beforeEach, expect, onTestFinished, test} from 'vitest';
import {createOrganisation} from '../../../../test/factories/accounts.js';
import {addHistory} from '../../../../test/factories/history.js';
import {createWebhook} from '../../../../test/factories/integrations.js';
import {getErrorOutcome} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();
const HISTORY_EVENT_TYPES = [
  'attendance.checked_in',
  'attendance.checked_out',
  'gate.allowed',
  'leave.approved',
];

beforeAll(() => server.context.jobs.startWorkers(server.context));
beforeEach(() => {
  server.config.allowPrivateWebhooks = true;
});

async function startReceiver() {
  const receiver = {isDown: false, responseStatus: 204, requests: []};
  const httpServer = createServer(async (request, response) => {
    if (receiver.isDown) return request.destroy();
    receiver.requests.push({headers: request.headers, body: await text(request)});
    response.writeHead(receiver.responseStatus, {Location: '/redirected'}).end();
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => httpServer.close());
  return Object.assign(receiver, {url: `http://127.0.0.1:${httpServer.address().port}/events`});
}

async function subscribeReceiver(eventTypes) {
  const organisation = await createOrganisation(server);
  const receiver = await startReceiver();
  const webhook = await createWebhook(organisation, receiver.url, eventTypes);
  const {api} = organisation.admin;
  return {
    organisation,
    receiver,
    webhook,
    sendTestEvent: () => api.post(`/webhooks/${webhook.id}/test`),
    listDeliveries: async () => (await api.get(`/webhooks/${webhook.id}/deliveries`)).body.items,
    listReceivedTypes: () => receiver.requests.map(({body}) => JSON.parse(body).type).sort(),
  };
}

test('signs a delivery so that the standardwebhooks library verifies it', async () => {
  // The library refuses a timestamp more than five minutes from the system time.
  server.clock.setTime(new Date());
  const {receiver, webhook, sendTestEvent} = await subscribeReceiver();

  await sendTestEvent();

  await expect.poll(() => receiver.requests).toHaveLength(1);
  const [{body, headers}] = receiver.requests;
  expect(new Webhook(webhook.secret).verify(body, headers).type).toBe('webhook.test');
});

test('delivers each event after the receiver was down', async () => {
  const {organisation, receiver, listDeliveries, listReceivedTypes} = await subscribeReceiver();
  receiver.isDown = true;
  await addHistory(server, organisation);
  await expect
    .poll(listDeliveries)
    .toMatchObject(HISTORY_EVENT_TYPES.map(() => ({failureReason: 'unreachable'})));

  receiver.isDown = false;

  await expect.poll(listReceivedTypes).toEqual(HISTORY_EVENT_TYPES);
});

test('queues only the subscribed event types', async () => {
  const {organisation, listDeliveries} = await subscribeReceiver(['leave.approved']);

  await addHistory(server, organisation);

  expect(await listDeliveries()).toMatchObject([{eventType: 'leave.approved'}]);
});

test('sends the record as it was when the event happened', async () => {
  const {organisation, receiver} = await subscribeReceiver(['attendance.checked_in']);

  await addHistory(server, organisation);

  await expect
    .poll(() => receiver.requests.map(({body}) => JSON.parse(body).data))
    .toMatchObject([{employeeNumber: '007', inAt: '2027-02-25T09:02:00+00:00', outAt: null}]);
});

test('does not follow a redirect', async () => {
  const {receiver, sendTestEvent, listDeliveries} = await subscribeReceiver();
  receiver.responseStatus = 307;

  await sendTestEvent();

  await expect.poll(listDeliveries).toMatchObject([{status: 'failed', responseStatus: 307}]);
  expect(receiver.requests).toHaveLength(1);
});

test('does not connect to a private address unless the operator allows it', async () => {
  const {receiver, sendTestEvent, listDeliveries} = await subscribeReceiver();
  server.config.allowPrivateWebhooks = false;

  await sendTestEvent();

  await expect.poll(listDeliveries).toMatchObject([{failureReason: 'private_address'}]);
  expect(receiver.requests).toEqual([]);
});

test.each(['https://127.0.0.1/events', 'https://localhost/events', 'http://hooks.example.test'])(
  'returns 422 WEBHOOK_URL_REFUSED for %s',
  async url => {
    const {admin} = await createOrganisation(server);
    server.config.allowPrivateWebhooks = false;

    const response = await admin.api.post('/webhooks', {url, eventTypes: ['gate.denied']});

    expect(getErrorOutcome(response)).toEqual([422, 'WEBHOOK_URL_REFUSED']);
  },
);
