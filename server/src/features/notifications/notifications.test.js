import {SOCKET_EVENTS} from '@portico/domain/realtime';
import {expect, test} from 'vitest';
import {listNotifications, signInAs} from '../../../../test/factories/accounts.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';
import {connectTestSocket, waitForEvent} from '../../../../test/support/testSocket.js';
import {findUndeliveredNotification} from './queries.js';
import {notifyPeople} from './service.js';

const server = setUpTestServer();
const ARRIVAL = {
  kind: 'visitorArrived',
  category: 'visits',
  texts: {
    en: {title: 'Visitor arrived', body: 'At the main gate.'},
    es: {title: 'Ha llegado tu visita', body: 'En la entrada principal.'},
  },
};

function notifyOfArrival(person) {
  return server.context.transact(db => notifyPeople(server.context, db, [person.id], ARRIVAL));
}

async function listArrivalEmails(person) {
  await server.runQueuedJobs();
  return server.mailer
    .listMessagesTo(person.email)
    .filter(({subject}) => subject === 'Visitor arrived');
}

test("sends a notification over the socket in the recipient's language", async () => {
  const person = await signInAs(server, undefined, {language: 'es'});
  const delivery = waitForEvent(
    await connectTestSocket(server, person.token),
    SOCKET_EVENTS.notification,
  );

  await notifyOfArrival(person);

  expect(await delivery).toMatchObject(ARRIVAL.texts.es);
});

test('refuses a socket with an unknown token', async () => {
  await expect(connectTestSocket(server, 'ps_unknown')).rejects.toThrow('UNAUTHENTICATED');
});

test('emails a notification that no client acknowledged', async () => {
  const person = await signInAs(server);

  await notifyOfArrival(person);

  expect(await listArrivalEmails(person)).toHaveLength(1);
});

test('delays the email by 15 seconds', async () => {
  await server.runQueuedJobs();

  await notifyOfArrival(await signInAs(server));

  const jobs = await server.database.queryRows(
    'SELECT extract(epoch FROM start_after - created_on) AS delay_seconds FROM pgboss.job',
  );
  expect(jobs).toEqual([{delaySeconds: 15}]);
});

test('does not email an acknowledged notification', async () => {
  const person = await signInAs(server);
  const socket = await connectTestSocket(server, person.token);
  await notifyOfArrival(person);
  const [{id}] = await listNotifications(person);

  socket.emit(SOCKET_EVENTS.notificationAck, id);
  await expect.poll(() => findUndeliveredNotification(server.database, id)).toBeNull();

  expect(await listArrivalEmails(person)).toEqual([]);
});

test('keeps a muted notification in the inbox without emailing it', async () => {
  const person = await signInAs(server);
  await person.api.patch('/me/preferences', {mutedCategories: ['visits']});

  await notifyOfArrival(person);

  expect(await listNotifications(person)).toHaveLength(1);
  expect(await listArrivalEmails(person)).toEqual([]);
});

test('counts only unread notifications', async () => {
  const person = await signInAs(server);
  await notifyOfArrival(person);
  await notifyOfArrival(person);
  const [{id}] = await listNotifications(person);

  await person.api.post(`/notifications/${id}/read`);

  expect((await person.api.get('/notifications/unread-count')).body).toEqual({unreadCount: 1});
});

test("returns 404 when marking another person's notification", async () => {
  const person = await signInAs(server);
  await notifyOfArrival(person);
  const [{id}] = await listNotifications(person);
  const stranger = await signInAs(server);

  expect((await stranger.api.post(`/notifications/${id}/read`)).status).toBe(404);
});
