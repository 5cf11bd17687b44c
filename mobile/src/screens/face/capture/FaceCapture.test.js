import {ApiError} from '@portico/domain/errors';
import {act, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {createConsentingEmployee, FACE_RESULTS} from '../../../../../test/factories/face.js';
import {TIMEOUT_ERROR} from '../../../../../test/fakeServer/axiosAdapter.js';
import {
  completeFaceCapture,
  createFaceBox,
  getActiveCamera,
  listStoredPhotos,
  setCameraDevices,
  showCameraFrame,
  showFaceUntilPhotoCount,
  waitForFaceCamera,
} from '../../../../test/faceCamera.js';
import {
  advanceTimers,
  denyPermission,
  grantPermissionInSettings,
  pressButton,
  renderApp,
  setAppState,
  setOffline,
  setUpOrganisation,
} from '../../../../test/index.js';

const ENROL_ROUTE = 'POST /face/enrol';

let server;

async function startCapture() {
  const setup = await setUpOrganisation();
  server = setup.server;
  const person = await createConsentingEmployee(server, setup.organisation);
  await renderApp({server, person, screen: 'FaceEnrolment'});
  await pressButton('Start face scan');
}

describe('hints', () => {
  test('say that the camera is starting', async () => {
    await startCapture();

    expect(screen.getByText('Starting the camera')).toBeOnTheScreen();
  });

  test.each([
    ['Look at the camera', {faceBoxes: []}],
    ['One person at a time', {faceBoxes: [createFaceBox(), createFaceBox({centreX: 520})]}],
    ['Move closer', {faceBoxes: [createFaceBox({size: 50})]}],
    ['Move back a little', {faceBoxes: [createFaceBox({size: 600})]}],
    ['Centre your face', {faceBoxes: [createFaceBox({centreX: 40})]}],
    ['Find more light', {luma: 10}],
    ['Too much light', {luma: 255}],
  ])('show and announce "%s"', async (hint, scene) => {
    await startCapture();

    await showCameraFrame(scene);

    expect(screen.getByText(hint)).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(hint);
  });

  test('count the photos', async () => {
    await startCapture();

    await showFaceUntilPhotoCount(2);

    expect(screen.getByText('Taking photo 2 of 3')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({now: 67});
  });
});

describe('frames', () => {
  test('are scaled to 480 x 640 for the check', async () => {
    await startCapture();
    server.stubRoute(ENROL_ROUTE, () => new Promise(() => {}));

    await completeFaceCapture();

    expect(screen.getByText('Checking')).toBeOnTheScreen();
    expect(listStoredPhotos()).toMatchObject(Array(3).fill({width: 480, height: 640, quality: 90}));
  });

  test.each(['live', 'spoof'])('are deleted after a %s result', async resultName => {
    await startCapture();
    server.faceEngine.setResult(FACE_RESULTS[resultName]);

    await completeFaceCapture();

    expect(listStoredPhotos()).toEqual([]);
  });

  test('are deleted when the capture is closed', async () => {
    await startCapture();
    await showFaceUntilPhotoCount(2);

    await pressButton('Close');

    expect(listStoredPhotos()).toEqual([]);
  });
});

describe('a failed submission', () => {
  test('shows the reason and the tries left', async () => {
    await startCapture();
    server.faceEngine.setResult(FACE_RESULTS.tooDark);

    await completeFaceCapture();

    expect(await screen.findByText('Too dark')).toBeOnTheScreen();
    expect(screen.getByText('4 tries left today')).toBeOnTheScreen();
  });

  test('is retried with a new capture after a refusal', async () => {
    await startCapture();
    server.faceEngine.setResult(FACE_RESULTS.uncertain);
    await completeFaceCapture();
    server.faceEngine.reset();

    await pressButton('Try again');
    await completeFaceCapture();

    expect(await screen.findByText('Face enrolled')).toBeOnTheScreen();
  });

  test('says that a retry is safe after a timeout', async () => {
    await startCapture();
    server.stubRoute(ENROL_ROUTE, TIMEOUT_ERROR);

    await completeFaceCapture();

    expect(await screen.findByText(/nothing is recorded twice/)).toBeOnTheScreen();
  });

  test.each([
    ['a timeout', TIMEOUT_ERROR],
    ['503', new ApiError('SERVER_BUSY', 'the queue is full')],
  ])('is retried with the same frames and key after %s', async (_title, error) => {
    await startCapture();
    const removeStub = server.stubRoute(ENROL_ROUTE, error);
    await completeFaceCapture();
    removeStub();

    await pressButton('Try again');

    const [firstRequest, secondRequest] = server.listRequests(ENROL_ROUTE);
    expect(secondRequest).toEqual(firstRequest);
    expect(secondRequest.headers).toHaveProperty('Idempotency-Key');
  });
});

describe('the camera', () => {
  test('leads to the settings when it is denied', async () => {
    denyPermission('camera');

    await startCapture();

    expect(await screen.findByRole('button', {name: 'Open settings'})).toBeOnTheScreen();
    expect(getActiveCamera()).toBeNull();
  });

  test('starts after it is allowed in the settings', async () => {
    denyPermission('camera');
    await startCapture();

    await grantPermissionInSettings('camera');

    expect(await waitForFaceCamera()).toMatchObject({device: {position: 'front'}});
  });

  test('is reported missing', async () => {
    setCameraDevices([]);

    await startCapture();

    expect(await screen.findByText('No camera found')).toBeOnTheScreen();
  });

  test('is reported busy when another app interrupts it', async () => {
    await startCapture();
    const camera = await waitForFaceCamera();

    await act(async () => camera.onInterruptionStarted('video-device-in-use-by-another-client'));

    expect(screen.getByText('The camera is in use')).toBeOnTheScreen();
  });

  test('is reported as failed when it delivers no frame', async () => {
    await startCapture();

    await advanceTimers(60_000);

    expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();
  });

  test('is released after 30 s without a face', async () => {
    await startCapture();
    await showCameraFrame({faceBoxes: []});

    await advanceTimers(30_000);

    expect(screen.getByText('We couldn’t see your face')).toBeOnTheScreen();
    expect(getActiveCamera()).toBeNull();
  });

  test('is released in the background', async () => {
    await startCapture();
    await showFaceUntilPhotoCount(1);

    await setAppState('background');

    expect(screen.getByText('Camera paused')).toBeOnTheScreen();
    expect(getActiveCamera()).toBeNull();
  });

  test('takes three new frames after a return from the background', async () => {
    await startCapture();
    await showFaceUntilPhotoCount(2);
    await setAppState('background');

    await setAppState('active');
    await completeFaceCapture();

    expect(await screen.findByText('Face enrolled')).toBeOnTheScreen();
  });

  test('is released while offline', async () => {
    await startCapture();

    await setOffline(true);

    expect(screen.getByText(/this needs a connection/)).toBeOnTheScreen();
    expect(getActiveCamera()).toBeNull();
  });
});
