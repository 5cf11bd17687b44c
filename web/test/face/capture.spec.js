import {createOrganisation} from '../../../test/factories/accounts.js';
import {createConsentingEmployee, FACE_RESULTS} from '../../../test/factories/face.js';
import {CAPTURE_TIMEOUT_MS, installCamera} from '../support/camera.js';
import {checkPage, expect, goOffline, test} from '../support/index.js';

const ENROL_URL = '**/api/face/enrol';
const DETECTOR_URL_PATTERN = /faceDetectorWorker|blazeface|tfjs/;

let camera;

const startCapture = page => page.getByRole('button', {name: 'Start face scan'}).click();
const retryCapture = page => page.getByRole('button', {name: 'Try again'}).click();

function expectText(page, text) {
  return expect(page.getByText(text, {exact: true})).toBeVisible({timeout: CAPTURE_TIMEOUT_MS});
}

async function startCaptureInEmptyRoom(page) {
  await camera.showEmptyRoom();
  await startCapture(page);
  await expectText(page, 'Look at the camera');
}

test.beforeEach(async ({page, server, signIn}) => {
  camera = await installCamera(page, {labels: ['Built-in camera', 'USB webcam']});
  await signIn(
    await createConsentingEmployee(server, await createOrganisation(server)),
    '/face/enrol',
  );
  await expectText(page, 'Get ready');
});

test('downloads the detector only when the capture starts', async ({page}) => {
  const requestedUrls = [];
  page.context().on('request', request => requestedUrls.push(request.url()));
  await page.reload({waitUntil: 'networkidle'});
  expect(requestedUrls.join()).not.toMatch(DETECTOR_URL_PATTERN);

  await startCaptureInEmptyRoom(page);

  expect(requestedUrls.join()).toMatch(DETECTOR_URL_PATTERN);
});

test('announces that the room is too dark', async ({page}) => {
  await camera.showEmptyRoom('#0a0a0a');

  await startCapture(page);

  await expect(page.getByRole('main').getByRole('status')).toHaveText('Find more light', {
    timeout: CAPTURE_TIMEOUT_MS,
  });
  await checkPage(page, 'face-capture-hint');
});

test('completes the ring while the frames are checked', async ({page}) => {
  await page.route(ENROL_URL, () => {});

  await startCapture(page);

  await expectText(page, 'Checking');
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '100');
  await checkPage(page, 'face-capture-verifying');
});

test('shows the reason for a refusal and the tries left', async ({page, server}) => {
  server.faceEngine.setResult(FACE_RESULTS.spoof);

  await startCapture(page);

  await expectText(page, 'Spoof detected');
  await expectText(page, '4 tries left today');
  await checkPage(page, 'face-capture-spoof');
});

test('gets the first result when a lost reply is retried', async ({page}) => {
  async function dropReply(route) {
    await route.fetch();
    await route.fulfill({status: 504});
  }
  await page.route(ENROL_URL, dropReply, {times: 1});
  await startCapture(page);
  await expectText(page, 'This is taking too long');
  await checkPage(page, 'face-capture-request-timeout');

  await retryCapture(page);

  await expectText(page, 'Face enrolled');
});

for (const [errorName, title] of [
  ['NotAllowedError', 'Allow camera access'],
  ['NotFoundError', 'No camera found'],
  ['NotReadableError', 'The camera is in use'],
]) {
  test(`shows "${title}" for a ${errorName}`, async ({page}) => {
    camera.failWith(errorName);

    await startCapture(page);

    await expectText(page, title);
    await checkPage(page, `face-capture-${errorName}`);
  });
}

test('recovers from a failed download of the detector', async ({page}) => {
  await page.context().route(/faceDetectorWorker/, route => route.abort(), {times: 1});
  await startCapture(page);
  await expectText(page, 'The camera didn’t start');

  await retryCapture(page);

  await expectText(page, 'Face enrolled');
});

test('releases the camera after 30 s without a face', async ({page}) => {
  await startCaptureInEmptyRoom(page);

  await page.clock.fastForward(30_000);

  await expectText(page, 'We couldn’t see your face');
  expect(await camera.listOpenCameras()).toEqual([]);
  await checkPage(page, 'face-capture-no-face');
});

test('releases the camera while the tab is hidden', async ({page}) => {
  await startCaptureInEmptyRoom(page);

  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', {value: 'hidden'});
    document.dispatchEvent(new Event('visibilitychange'));
  });

  await expectText(page, 'Camera paused');
  expect(await camera.listOpenCameras()).toEqual([]);
  await checkPage(page, 'face-capture-paused');
});

test('releases the camera while offline', async ({page}) => {
  await startCaptureInEmptyRoom(page);

  await goOffline(page);

  await expectText(page, 'No connection');
  expect(await camera.listOpenCameras()).toEqual([]);
  await checkPage(page, 'face-capture-offline');
});

test('remembers the chosen camera', async ({page}) => {
  await startCaptureInEmptyRoom(page);
  await page.getByRole('combobox', {name: 'Camera'}).click();
  await page.getByRole('option', {name: 'USB webcam'}).click();
  await expect.poll(camera.listOpenCameras).toEqual(['USB webcam']);

  await page.reload();
  await startCaptureInEmptyRoom(page);

  expect(await camera.listOpenCameras()).toEqual(['USB webcam']);
});
