import {screen} from '@testing-library/react-native';
import {approveRequest} from '../../../../test/factories/approvals.js';
import {createRegularisation} from '../../../../test/factories/attendance.js';
import {createAttendanceHistory} from '../../../../test/factories/attendanceHistory.js';
import {createFakeServer} from '../../../../test/fakeServer/createFakeServer.js';
import {pickDate, pickTime, pressButton, renderApp, typeInto} from '../../../test/index.js';

async function setUpHistory() {
  const server = createFakeServer();
  const {admin, employee} = await createAttendanceHistory(server);
  return {server, admin, person: employee, screen: 'Regularisations'};
}

async function openPendingRequest() {
  const app = await setUpHistory();
  const {id} = await createRegularisation(app.person, {date: '2027-03-03'});
  await renderApp({...app, screen: 'RegularisationDetail', params: {id}});
}

async function fillNewRequest(date, inTime, outTime) {
  await renderApp({...(await setUpHistory()), screen: 'RegularisationForm'});
  await pickDate('Day', date);
  await pickTime('Check-in', inTime);
  await pickTime('Check-out', outTime);
}

test('suggests the partial and absent days', async () => {
  await renderApp(await setUpHistory());

  expect(await screen.findByText('Wed 10 Mar')).toBeOnTheScreen();
  expect(screen.getByText('Wed 3 Mar')).toBeOnTheScreen();
});

test('lists a request once it is sent', async () => {
  await renderApp(await setUpHistory());
  await pressButton(/Regularise Wed 3 Mar/);
  await pickTime('Check-out', '18:15');
  await typeInto('Reason', 'Left by the loading bay');

  await pressButton('Send for approval');

  expect(await screen.findByText('09:40–18:15')).toBeOnTheScreen();
  expect(screen.getByText('1 of 3 pending')).toBeOnTheScreen();
});

test('says that 22:00 to 06:00 ends on the next day', async () => {
  await fillNewRequest('2027-03-10', '22:00', '06:00');

  expect(screen.getByText('The check-out is on the next day, Thu 11 Mar.')).toBeOnTheScreen();
});

test('keeps the reason when a time is in the future', async () => {
  await fillNewRequest('2027-03-17', '08:00', '17:00');
  await typeInto('Reason', 'Working at a client');

  await pressButton('Send for approval');

  expect(await screen.findByText('This time hasn’t come yet')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Working at a client')).toBeOnTheScreen();
});

test('offers no new request while three are pending', async () => {
  const app = await setUpHistory();
  const approvedRequest = await createRegularisation(app.person, {date: '2027-03-03'});
  await approveRequest(app.admin, 'regularisation', approvedRequest.id);
  for (const date of ['2027-03-04', '2027-03-05', '2027-03-10'])
    await createRegularisation(app.person, {date});

  await renderApp(app);

  expect(await screen.findByText(/You have 3 pending requests/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'New request'})).toBeNull();
});

test('compares the requested times with the recorded ones', async () => {
  await openPendingRequest();

  expect(await screen.findByLabelText('Check-in: Before 09:40, Requested 09:00')).toBeOnTheScreen();
});

test('cancels a pending request after a confirmation', async () => {
  await openPendingRequest();
  await pressButton('Cancel request');

  await pressButton('Cancel request');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});
