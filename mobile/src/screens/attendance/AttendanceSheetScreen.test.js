import {screen} from '@testing-library/react-native';
import {createAttendanceHistory} from '../../../../test/factories/attendanceHistory.js';
import {createFakeServer} from '../../../../test/fakeServer/createFakeServer.js';
import {
  pickTime,
  pressButton,
  pressTab,
  renderApp,
  selectOption,
  typeInto,
} from '../../../test/index.js';

async function openSheet() {
  const server = createFakeServer();
  const {admin, organisation} = await createAttendanceHistory(server);
  await renderApp({server, person: admin, screen: 'AttendanceSheet', params: {date: '2027-03-03'}});
  return {server, site: organisation.site};
}

async function openCorrection() {
  await openSheet();
  await pressButton(/Arjun Rao/);
  await pressButton('Correct times');
}

test("lists everyone's day", async () => {
  await openSheet();

  expect(await screen.findByText('In 09:40, no check-out')).toBeOnTheScreen();
  expect(screen.getByText('Absent')).toBeOnTheScreen();
});

test("lists everyone's hours for the month", async () => {
  await openSheet();

  await pressTab('Month');

  expect(await screen.findByText('58h 27m')).toBeOnTheScreen();
});

test('requests the chosen site', async () => {
  const {server, site} = await openSheet();
  await pressButton('Filters');

  await selectOption('Site', 'North Office');

  expect(server.listRequests('GET /attendance/sheet/days/:date').at(-1).query).toEqual({
    siteId: site.id,
  });
});

test('requires a reason for a correction', async () => {
  await openCorrection();
  await pickTime('Check-out', '17:30');

  await pressButton('Save correction');

  expect(await screen.findByText('This is required')).toBeOnTheScreen();
});

test('shows a saved correction with its author', async () => {
  await openCorrection();
  await pickTime('Check-out', '17:30');
  await typeInto('Reason', 'Confirmed by the shift lead');

  await pressButton('Save correction');

  expect(await screen.findByText('Changed to 09:40–17:30')).toBeOnTheScreen();
  expect(screen.getByText(/By Meera Nair/)).toBeOnTheScreen();
});
