import {ApiError} from '@portico/domain/errors';
import {screen} from '@testing-library/react-native';
import {createEmployee, createOrganisation} from '../../../../test/factories/accounts.js';
import {
  createLocation,
  markAttendance,
  recordShift,
} from '../../../../test/factories/attendance.js';
import {
  createConsentingEmployee,
  createEnrolledEmployee,
  enrolFace,
  FACE_RESULTS,
} from '../../../../test/factories/face.js';
import {TIMEOUT_ERROR} from '../../../../test/fakeServer/axiosAdapter.js';
import {createFakeServer} from '../../../../test/fakeServer/createFakeServer.js';
import {completeFaceCapture} from '../../../test/faceCamera.js';
import {
  advanceTimers,
  denyPermission,
  grantPermissionInSettings,
  pressButton,
  renderApp,
  setDeviceLocation,
} from '../../../test/index.js';

const CHECKED_IN = 'Checked in 09:00 at North Office';

async function setUpEmployee(createPerson = createEnrolledEmployee) {
  const server = createFakeServer();
  const person = await createPerson(server, await createOrganisation(server));
  return {server, person, screen: 'MarkAttendance'};
}

describe('before the camera opens', () => {
  test('says that it is locating', async () => {
    const location = {getCurrentPosition: () => new Promise(() => {})};

    await renderApp({...(await setUpEmployee()), services: {location}});

    expect(await screen.findByText('Checking your location')).toBeOnTheScreen();
  });

  test.each([
    ['Your location isn’t precise enough', {accuracyM: 101}],
    ['Simulated location detected', {isMocked: true}],
    ['We couldn’t find your location', null],
  ])('offers a retry for: %s', async (expectedTitle, location) => {
    setDeviceLocation(location);

    await renderApp(await setUpEmployee());

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Try again'})).toBeOnTheScreen();
  });

  test('leads an admin without a site to the site form', async () => {
    const server = createFakeServer();
    const {admin} = await createOrganisation(server, {hasSite: false});
    await renderApp({server, person: await enrolFace(admin), screen: 'MarkAttendance'});

    await pressButton('Add site');

    expect(screen.getByLabelText('Site name')).toBeOnTheScreen();
  });

  test('leads to the settings when location access is denied', async () => {
    denyPermission('location');

    await renderApp(await setUpEmployee());

    expect(await screen.findByRole('button', {name: 'Open settings'})).toBeOnTheScreen();
  });

  test('continues once location access is granted', async () => {
    denyPermission('location');
    await renderApp(await setUpEmployee());
    await screen.findByRole('button', {name: 'Open settings'});

    await grantPermissionInSettings('location');
    await completeFaceCapture();

    expect(await screen.findByText(CHECKED_IN)).toBeOnTheScreen();
  });

  test.each([
    ['Your consent is needed', createEmployee],
    ['Enrol your face first', createConsentingEmployee],
  ])('stops an employee without a face: %s', async (expectedTitle, createPerson) => {
    await renderApp(await setUpEmployee(createPerson));

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test('offers no retry for a locked face', async () => {
    const app = await setUpEmployee();
    app.server.faceEngine.setResult(FACE_RESULTS.mismatch);
    for (let attempt = 0; attempt < 5; attempt += 1) await markAttendance(app.person);

    await renderApp(app);

    expect(await screen.findByRole('heading', {name: 'Face check locked'})).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Try again'})).toBeNull();
  });
});

describe('the morning after a check-in at 22:00', () => {
  beforeEach(async () => {
    const app = await setUpEmployee();
    await recordShift(app.server, app.person, '2027-03-01T22:00Z');
    app.server.clock.setTime('2027-03-02T06:00Z');
    setDeviceLocation(createLocation(24));
    await renderApp(app);
  });

  test('asks whether a shift ends or starts', async () => {
    expect(
      await screen.findByText('You checked in yesterday at 22:00 at North Office.'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['End yesterday’s shift', 'Checked out 06:00 at North Office'],
    ['Start today', 'Checked in 06:00 at North Office'],
  ])('%s gives %s', async (choice, expectedResult) => {
    await pressButton(new RegExp(choice));
    await completeFaceCapture();

    expect(await screen.findByText(expectedResult)).toBeOnTheScreen();
  });
});

describe('after a capture', () => {
  test('explains a mismatch', async () => {
    const {server} = await renderApp(await setUpEmployee());
    server.faceEngine.setResult(FACE_RESULTS.mismatch);

    await completeFaceCapture();

    expect(await screen.findByText('Face not recognised')).toBeOnTheScreen();
  });

  test('says that the server is busy', async () => {
    const {server} = await renderApp(await setUpEmployee());
    server.stubRoute('POST /attendance/mark', new ApiError('SERVER_BUSY', 'the queue is full'));

    await completeFaceCapture();

    expect(await screen.findByText(/Portico is busy right now/)).toBeOnTheScreen();
  });

  test('retries a timeout with the same Idempotency-Key', async () => {
    const {server} = await renderApp(await setUpEmployee());
    const removeStub = server.stubRoute('POST /attendance/mark', TIMEOUT_ERROR);
    await completeFaceCapture();
    await screen.findByText('This is taking too long');
    removeStub();

    await pressButton('Try again');

    await screen.findByText(CHECKED_IN);
    const [first, second] = server.listRequests('POST /attendance/mark');
    expect(second.headers['Idempotency-Key']).toBe(first.headers['Idempotency-Key']);
  });

  test('locates again when the first position is over a minute old', async () => {
    const {server} = await renderApp(await setUpEmployee());
    server.faceEngine.setResult(FACE_RESULTS.tooDark);
    await completeFaceCapture();
    await advanceTimers(61000);
    setDeviceLocation(createLocation(450));

    await pressButton('Try again');
    await completeFaceCapture();

    expect(await screen.findByText('Outside site area')).toBeOnTheScreen();
  });
});
