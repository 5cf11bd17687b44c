import {DATA_TOPICS, SOCKET_EVENTS} from '@portico/domain/realtime';
import {afterEach, beforeEach, expect, test, vi} from 'vitest';
import {createTestClient} from '../../test/createTestClient.js';
import {api} from '../api/index.js';
import {TOPIC_THROTTLE_MS} from './createTopicThrottle.js';
import {listenToSocket} from './listenToSocket.js';

const NOTIFICATION = {id: 'notification-1', title: 'Visitor arrived', body: 'Daniel is here'};

let client;
let handlers;
let socket;
let invalidations;

beforeEach(async () => {
  client = await createTestClient();
  handlers = {};
  invalidations = [];
  socket = {on: (event, handler) => (handlers[event] = handler), emit: vi.fn()};
  const recordInvalidation = action => invalidations.push(action.payload);
  listenToSocket(socket)(recordInvalidation, client.store.getState, client.services);
  vi.useFakeTimers();
});

afterEach(() => vi.useRealTimers());

test('acknowledges a notification that was shown', async () => {
  await handlers.notification(NOTIFICATION);

  expect(socket.emit).toHaveBeenCalledWith(SOCKET_EVENTS.notificationAck, NOTIFICATION.id);
});

test('shows a toast when the system notification is not permitted', async () => {
  client.services.notifier.show.mockResolvedValue(false);

  await handlers.notification(NOTIFICATION);

  expect(client.services.toast.show).toHaveBeenCalledWith(
    expect.objectContaining({message: NOTIFICATION.body}),
  );
});

test('does not acknowledge a notification that nobody could see', async () => {
  client.services.notifier.show.mockResolvedValue(false);
  client.store.dispatch(api.internalActions.onFocusLost());

  await handlers.notification(NOTIFICATION);

  expect(socket.emit).not.toHaveBeenCalled();
});

test('invalidates the first change at once and merges the rest of a burst', () => {
  handlers.dataChanged(['Attendance']);
  handlers.dataChanged(['Attendance']);
  handlers.dataChanged(['Attendance', 'Gate']);

  vi.advanceTimersByTime(TOPIC_THROTTLE_MS * 3);

  expect(invalidations).toEqual([['Attendance'], ['Attendance', 'Gate']]);
});

test('invalidates every topic after a reconnection', () => {
  handlers.connect();
  handlers.disconnect('transport close');

  handlers.connect();

  expect(invalidations).toEqual([DATA_TOPICS]);
});
