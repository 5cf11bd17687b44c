import notifee, {EventType} from '@notifee/react-native';
import {activateLanguage} from '@portico/client/i18n';
import {translations} from '@portico/client/i18n/en';
import {Platform} from 'react-native';
import {denyPermission} from '../../test/deviceActions.js';
import {listenToNotificationPresses, notifier} from './notifier.js';

const NOTIFICATION = {id: '1', title: 'Visit request', body: 'R&D <b>review', target: null};

beforeAll(() => activateLanguage('en', translations));

test('reports a notification as not shown without the permission', async () => {
  denyPermission('notifications');

  await expect(notifier.show(NOTIFICATION)).resolves.toBe(false);
});

test.each([
  ['android', 'R&amp;D &lt;b>review'],
  ['ios', 'R&D <b>review'],
])('encodes the body on %s so that it shows as typed', async (platform, expectedBody) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await notifier.show(NOTIFICATION);

  expect(notifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({body: expectedBody}),
  );
});

test('delivers a press that arrived before the first subscriber', async () => {
  const payload = {id: '1', target: {type: 'visit', id: '7'}};
  const notification = {data: {payload: JSON.stringify(payload)}};
  const listener = jest.fn();
  listenToNotificationPresses();
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  await handleEvent({type: EventType.PRESS, detail: {notification}});

  notifier.subscribeToOpen(listener);

  expect(listener.mock.calls).toEqual([[payload]]);
});
