import {screen} from '@testing-library/react-native';
import {createActivity, listActivities} from '../../../../test/factories/activities.js';
import {createTeam} from '../../../../test/factories/leave.js';
import {
  createFakeServer,
  denyPermission,
  deviceState,
  getTopLayer,
  pressButton,
  renderApp,
  setDeviceLocation,
  typeInto,
} from '../../../test/index.js';

let server;
let employee;

beforeEach(async () => {
  server = createFakeServer();
  ({employee} = await createTeam(server));
});

const renderActivities = () => renderApp({server, person: employee, screen: 'Activities'});

async function createTwoDaysOfActivities() {
  await createActivity(employee, {
    title: 'Stock count',
    note: 'Aisles 4 to 9. Two pallets are missing labels.',
  });
  server.clock.setTime('2027-03-02T11:20:00Z');
  await createActivity(employee, {
    title: 'Fire drill',
    recordedOfflineAt: '2027-03-02T10:05:00+00:00',
  });
}

async function fillActivityForm() {
  await renderActivities();
  await pressButton('Add activity');
  await typeInto('Title', 'Boiler inspection');
}

test('invites a first activity', async () => {
  await renderActivities();

  expect(await screen.findByText('No activities yet')).toBeVisible();
});

test('groups activities by day', async () => {
  await createTwoDaysOfActivities();

  await renderActivities();

  expect(await screen.findByRole('heading', {name: 'Today'})).toBeVisible();
  expect(screen.getByRole('heading', {name: 'Yesterday'})).toBeVisible();
});

test("shows the offline time beside the server's stamp", async () => {
  await createTwoDaysOfActivities();
  await renderActivities();

  await pressButton(/Fire drill/);

  expect(getTopLayer().getByText('2 Mar 2027, 10:05')).toBeVisible();
  expect(getTopLayer().getByText('2 Mar 2027, 11:20')).toBeVisible();
});

test('saves an activity with a photo', async () => {
  deviceState.pickedFile = {path: '/cache/picked.jpg', mime: 'image/jpeg'};
  deviceState.files.set('/cache/picked.jpg', 'photo content');
  await fillActivityForm();
  await pressButton('Choose photo');

  await pressButton('Save activity');

  expect(await screen.findByText('09:00 · North Office')).toBeVisible();
  expect(await listActivities(employee)).toMatchObject([{hasPhoto: true}]);
});

test('keeps the form when the employee is outside every site', async () => {
  setDeviceLocation({lat: 51.5254});
  await fillActivityForm();

  await pressButton('Save activity');

  expect(await screen.findByText(/Outside site area/)).toBeVisible();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Boiler inspection');
});

test.each([
  ['location', 'Save activity'],
  ['camera', 'Take photo'],
])('offers the settings when %s access is denied', async (permission, buttonName) => {
  denyPermission(permission);
  await fillActivityForm();

  await pressButton(buttonName);

  expect(await screen.findByRole('button', {name: 'Open settings'})).toBeVisible();
});
