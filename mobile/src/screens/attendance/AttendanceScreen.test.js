import {screen} from '@testing-library/react-native';
import {approveRequest} from '../../../../test/factories/approvals.js';
import {createRegularisation} from '../../../../test/factories/attendance.js';
import {createAttendanceHistory} from '../../../../test/factories/attendanceHistory.js';
import {createFakeServer} from '../../../../test/fakeServer/createFakeServer.js';
import {pressButton, renderApp} from '../../../test/index.js';

async function setUpHistory() {
  const server = createFakeServer();
  const {admin, employee} = await createAttendanceHistory(server);
  return {server, admin, person: employee, screen: 'Attendance'};
}

test("shows each day's status and the month's hours", async () => {
  await renderApp(await setUpHistory());

  expect(await screen.findByText('58h 27m')).toBeOnTheScreen();
  for (const label of [
    '2 March: Present',
    '3 March: Partial',
    '8 March: Leave',
    '10 March: Absent',
    '12 March: Holiday',
  ]) {
    expect(screen.getByLabelText(new RegExp(`, ${label}`))).toBeOnTheScreen();
  }
});

test('shows an empty month', async () => {
  await renderApp(await setUpHistory());

  await pressButton('Previous month');

  expect(await screen.findByText('Nothing recorded this month')).toBeOnTheScreen();
});

test('offers a retry without a connection', async () => {
  await renderApp({...(await setUpHistory()), isOffline: true});

  expect(await screen.findByRole('button', {name: 'Try again'})).toBeOnTheScreen();
});

test('opens the form for a faulty day in one tap', async () => {
  await renderApp(await setUpHistory());

  await pressButton(/Regularise Wed 3 Mar/);

  expect(await screen.findByText('Recorded now: In 09:40, no check-out')).toBeOnTheScreen();
});

test('explains a partial day', async () => {
  await renderApp(await setUpHistory());

  await pressButton('Wednesday, 3 March: Partial');

  expect(await screen.findByText(/The check-out is missing/)).toBeOnTheScreen();
});

test('shows the original punch beside an approved correction', async () => {
  const app = await setUpHistory();
  const request = await createRegularisation(app.person, {date: '2027-03-03'});
  await approveRequest(app.admin, 'regularisation', request.id);

  await renderApp({...app, screen: 'AttendanceDay', params: {date: '2027-03-03'}});

  expect(await screen.findByText('Changed to 09:00–18:00')).toBeOnTheScreen();
  expect(screen.getByText('Checked in 09:40')).toBeOnTheScreen();
});

test("shows a manager their team's day", async () => {
  const {server, admin} = await setUpHistory();
  await renderApp({server, person: admin, screen: 'TeamAttendance'});

  await pressButton('Previous day');

  expect(await screen.findByText('09:12–18:05 · 8h 53m')).toBeOnTheScreen();
});
