import {screen} from '@testing-library/react-native';
import {createTeamWithLeave} from '../../../../test/factories/leave.js';
import {
  createFakeServer,
  pickDate,
  pressButton,
  pressByRole,
  pressTab,
  renderApp,
  typeInto,
} from '../../../test/index.js';

async function renderPolicyTab(tabName) {
  const server = createFakeServer();
  const {admin} = await createTeamWithLeave(server);
  await renderApp({server, person: admin, screen: 'LeavePolicy'});
  await pressTab(tabName);
  return admin;
}

async function addLeaveType(name) {
  await pressButton('Add leave type');
  await typeInto('Name', name);
  await typeInto('Days a year', '12,5');
  await pressButton('Save');
}

test('adds a leave type', async () => {
  await renderPolicyTab('Leave types');

  await addLeaveType('Parental');

  expect(await screen.findByText('12.5 days a year')).toBeVisible();
});

test('shows a duplicate name beside its field', async () => {
  await renderPolicyTab('Leave types');

  await addLeaveType('Sick');

  expect(await screen.findByText('Another leave type has this name')).toBeVisible();
});

test('archives a leave type that has history', async () => {
  await renderPolicyTab('Leave types');
  await pressButton(/Annual/);
  await pressButton('Remove leave type');

  await pressButton('Remove leave type');

  expect(await screen.findByRole('button', {name: 'Restore'})).toBeVisible();
});

test('adds a holiday', async () => {
  await renderPolicyTab('Holidays');
  await pressButton('Add holiday');
  await typeInto('Name', 'May Day');
  await pickDate('Date', '2027-05-03');

  await pressButton('Save');

  expect(await screen.findByText('Monday, 3 May')).toBeVisible();
});

test('removes a holiday', async () => {
  await renderPolicyTab('Holidays');
  await pressButton(/Good Friday/);
  await pressButton('Remove holiday');

  await pressButton('Remove holiday');

  expect(await screen.findByText('No holidays in 2027')).toBeVisible();
});

test('saves the working week', async () => {
  const admin = await renderPolicyTab('Working week');
  await pressByRole('checkbox', 'Sat');

  await pressButton('Save working week');

  expect((await admin.api.get('/organisation')).body.workingDays).toEqual([1, 2, 3, 4, 5, 6]);
});
