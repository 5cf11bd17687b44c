import {screen} from '@testing-library/react-native';
import {createOrganisation} from '../../../test/factories/accounts.js';
import {createLocation} from '../../../test/factories/attendance.js';
import {createEnrolledEmployee, FACE_RESULTS} from '../../../test/factories/face.js';
import {createFakeServer} from '../../../test/fakeServer/createFakeServer.js';
import {completeFaceCapture} from '../faceCamera.js';
import {pressButton, renderApp, setDeviceLocation} from '../index.js';

async function openHome(options) {
  const server = createFakeServer();
  const person = await createEnrolledEmployee(server, await createOrganisation(server));
  server.clock.setTime('2027-03-01T09:02Z');
  await renderApp({server, person, ...options});
  return server;
}

test('acceptance check 3: a printed photo shows Spoof detected and is not recorded', async () => {
  const server = await openHome();
  server.faceEngine.setResult(FACE_RESULTS.spoof);

  await pressButton('Mark Attendance');
  await completeFaceCapture();

  expect(await screen.findByText('Spoof detected')).toBeOnTheScreen();
  expect(server.state.attendanceRecords).toEqual([]);
  expect(server.state.faceAttempts.at(-1)).toMatchObject({
    purpose: 'attendance',
    liveness: 'spoof',
  });
});

test('acceptance check 4: a check-in at 09:02 sets inAt and a pass at 09:10 is refused', async () => {
  const server = await openHome();
  await pressButton('Mark Attendance');
  await completeFaceCapture();
  await screen.findByText('Checked in 09:02 at North Office');
  await pressButton('Done');
  server.clock.setTime('2027-03-01T09:10Z');

  await pressButton('Mark Attendance');

  expect(
    await screen.findByText(/too early to check out. Try again in 22 minutes/),
  ).toBeOnTheScreen();
  expect(server.state.attendanceRecords).toMatchObject([
    {inAt: new Date('2027-03-01T09:02Z'), outAt: null},
  ]);
});

test('acceptance check 5: 2 km from every site shows Outside site area', async () => {
  await openHome();
  setDeviceLocation(createLocation(2000));

  await pressButton('Mark Attendance');

  expect(await screen.findByText('Outside site area')).toBeOnTheScreen();
  expect(screen.getByText(/2 km from North Office/)).toBeOnTheScreen();
});

test('acceptance check 12: airplane mode shows the no-connection message and records nothing', async () => {
  const server = await openHome({isOffline: true});

  await pressButton('Mark Attendance');

  expect(await screen.findByText('No connection – attendance not recorded')).toBeOnTheScreen();
  expect(server.state.attendanceRecords).toEqual([]);
});
