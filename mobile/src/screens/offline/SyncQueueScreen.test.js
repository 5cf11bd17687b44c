import {ApiError} from '@portico/domain/errors';
import {screen} from '@testing-library/react-native';
import {listActivities} from '../../../../test/factories/activities.js';
import {
  createLeaveRequest,
  createTeam,
  listLeaveRequests,
} from '../../../../test/factories/leave.js';
import {
  advanceTimers,
  createFakeServer,
  deviceState,
  pickDate,
  pressButton,
  renderApp,
  setOffline,
  typeInto,
} from '../../../test/index.js';

const PICKED_PHOTO_PATH = '/cache/picked.jpg';
let server;
let employee;

beforeEach(async () => {
  server = createFakeServer();
  ({employee} = await createTeam(server));
});

async function queueActivityWithPhoto() {
  deviceState.pickedFile = {path: PICKED_PHOTO_PATH, mime: 'image/jpeg'};
  deviceState.files.set(PICKED_PHOTO_PATH, 'photo content');
  await renderApp({server, person: employee, screen: 'ActivityForm', isOffline: true});
  await typeInto('Title', 'Boiler inspection');
  await pressButton('Take photo');
  await pressButton('Save activity');
  // The system may clear the cache directory at any time.
  deviceState.files.delete(PICKED_PHOTO_PATH);
}

async function fillLeaveFormOffline() {
  await renderApp({server, person: employee, screen: 'Leave'});
  await setOffline(true);
  await pressButton('Apply');
  await pickDate('From', '2027-03-16');
  await typeInto('Reason', 'Dentist');
}

async function queueOverlappingDraft() {
  await createLeaveRequest(employee, {from: '2027-03-16'});
  await fillLeaveFormOffline();
  await pressButton('Send request');
  await setOffline(false);
  await pressButton(/1 item wasn’t accepted/);
}

test('tells an offline form that it will be sent later', async () => {
  await fillLeaveFormOffline();

  expect(screen.getByText(/will be saved on your device and sent later/)).toBeVisible();
});

test('shows a waiting draft in the sync bar', async () => {
  await fillLeaveFormOffline();

  await pressButton('Send request');

  expect(await screen.findByText('1 item waiting to sync')).toBeVisible();
});

test('keeps a queued activity and its photo across a restart', async () => {
  await queueActivityWithPhoto();
  await screen.unmountAsync();

  await renderApp({server, person: employee, screen: 'SyncQueue'});

  expect(await screen.findByText('Boiler inspection')).toBeVisible();
  expect([...deviceState.files.values()]).toEqual(['photo content']);
});

test('sends the activity and deletes its photo when the connection returns', async () => {
  await queueActivityWithPhoto();

  await setOffline(false);

  expect(await screen.findByText('1 saved item was sent')).toBeOnTheScreen();
  expect(await listActivities(employee)).toMatchObject([{hasPhoto: true}]);
  expect(deviceState.files.size).toBe(0);
});

test('tries again by itself after a server error', async () => {
  await queueActivityWithPhoto();
  const removeStub = server.stubRoute(
    'POST /activities',
    new ApiError('INTERNAL_ERROR', 'stubbed failure'),
  );
  await setOffline(false);
  removeStub();

  await advanceTimers(5000);

  expect(await listActivities(employee)).toHaveLength(1);
});

test('sends nothing after an item is discarded', async () => {
  await queueActivityWithPhoto();
  await pressButton(/1 item waiting to sync/);
  await pressButton('Discard');
  await pressButton('Discard');

  await setOffline(false);

  expect(screen.getByText('Everything is synced')).toBeVisible();
  expect(await listActivities(employee)).toEqual([]);
});

test('says why a draft was refused', async () => {
  await queueOverlappingDraft();

  expect(screen.getByText(/These dates overlap another of your requests/)).toBeVisible();
});

test('resends a refused draft with its text after an edit', async () => {
  await queueOverlappingDraft();
  await pressButton('Edit');
  await pickDate('From', '2027-03-18');

  await pressButton('Send request');

  expect(await screen.findByText('Everything is synced')).toBeVisible();
  expect((await listLeaveRequests(employee))[0]).toMatchObject({
    from: '2027-03-18',
    reason: 'Dentist',
  });
});
