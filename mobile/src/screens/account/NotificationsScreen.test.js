import notifee, {EventType} from '@notifee/react-native';
import {act, screen} from '@testing-library/react-native';
import {notifyPerson} from '../../../../test/fakeServer/notificationRoutes.js';
import {getCurrentScreenName, pressButton, setUpOrganisation} from '../../../test/index.js';
import {listenToNotificationPresses} from '../../services/notifier.js';

const ARRIVAL = {
  kind: 'visitorArrived',
  category: 'visits',
  title: 'Daniel Okafor has arrived',
  body: 'They are on their way to you at North Office.',
};
const DELETION_REQUEST = {
  kind: 'deletionRequested',
  category: 'account',
  title: 'Deletion requested',
  body: 'Arjun Rao asked for their data to be deleted.',
  target: {type: 'deletionRequests'},
};

async function renderWithNotifications(screenName, notifications) {
  const {server, admin, renderAsAdmin} = await setUpOrganisation();
  notifications.forEach(notification => notifyPerson(server, admin.id, notification));
  await renderAsAdmin(screenName);
  return {
    sendNotification: notification => act(async () => notifyPerson(server, admin.id, notification)),
  };
}

test('shows the empty state without notifications', async () => {
  await renderWithNotifications('Notifications', []);

  expect(screen.getByText('No notifications yet')).toBeOnTheScreen();
});

test('includes the unread count in the name of the bell', async () => {
  await renderWithNotifications('More', [ARRIVAL, DELETION_REQUEST]);

  expect(screen.getByRole('button', {name: 'Notifications, 2 unread'})).toBeOnTheScreen();
});

test('lists a notification that arrives over the socket', async () => {
  const {sendNotification} = await renderWithNotifications('Notifications', [DELETION_REQUEST]);

  await sendNotification(ARRIVAL);

  expect(await screen.findByText(ARRIVAL.title)).toBeOnTheScreen();
});

test('marks every notification as read', async () => {
  await renderWithNotifications('Notifications', [ARRIVAL, DELETION_REQUEST]);

  await pressButton('Mark all as read');

  expect(screen.queryByText('New')).toBeNull();
});

test('opens the target of a listed notification', async () => {
  await renderWithNotifications('Notifications', [DELETION_REQUEST]);

  await pressButton(DELETION_REQUEST.title);

  expect(getCurrentScreenName()).toBe('DeletionRequests');
});

test('opens the target of a pressed system notification', async () => {
  listenToNotificationPresses();
  const [handleEvent] = notifee.onForegroundEvent.mock.lastCall;
  const {sendNotification} = await renderWithNotifications('More', []);
  await sendNotification(DELETION_REQUEST);
  const [notification] = notifee.displayNotification.mock.lastCall;

  await act(() => handleEvent({type: EventType.PRESS, detail: {notification}}));

  expect(getCurrentScreenName()).toBe('DeletionRequests');
});
