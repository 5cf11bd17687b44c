import {CAPTURE_FRAME_COUNT} from '@portico/domain/face';
import {act, waitFor} from '@testing-library/react-native';
import {cameraState} from './cameraState.js';
import {advanceTimers} from './deviceActions.js';
import {deviceState} from './deviceState.js';

// A sensor's buffer is landscape, and its rows are padded.
const FRAME_WIDTH = 640;
const FRAME_HEIGHT = 480;
const BYTES_PER_ROW = 704;
const FRAME_INTERVAL_MS = 400;
const MAX_FRAMES_PER_CAPTURE = 20;

export function createFaceBox({centreX = 320, centreY = 240, size = 220} = {}) {
  return {x: centreX - size / 2, y: centreY - size / 2, width: size, height: size};
}

function createFrame({faceBoxes = [createFaceBox()], luma = 140}) {
  const lumaBytes = new Uint8Array(BYTES_PER_ROW * FRAME_HEIGHT).fill(luma);
  return {
    width: FRAME_WIDTH,
    height: FRAME_HEIGHT,
    orientation: 'left',
    faceBoxes,
    getPlanes: () => [{bytesPerRow: BYTES_PER_ROW, getPixelBuffer: () => lumaBytes.buffer}],
    convertFramePointToCameraPoint: ({x, y}) => ({x: x / FRAME_WIDTH, y: y / FRAME_HEIGHT}),
    convertCameraPointToFramePoint: ({x, y}) => ({x: x * FRAME_WIDTH, y: y * FRAME_HEIGHT}),
    dispose() {},
  };
}

/** The props of the Camera that is running, or null. */
export function getActiveCamera() {
  return cameraState.activeCamera;
}

export function setCameraDevices(devices) {
  cameraState.devices = devices;
}

export function listStoredPhotos() {
  return cameraState.savedPhotos.filter(({path}) => deviceState.files.has(path));
}

function findFrameOutput() {
  return getActiveCamera()?.outputs.find(output => output.onFrame);
}

export function waitForFaceCamera() {
  return waitFor(() => {
    if (!findFrameOutput()) throw new Error('expected an active Camera with a frame output');
    return getActiveCamera();
  });
}

/** Delivers one frame of `{faceBoxes, luma}`, by default a well-framed face, and lets time pass. */
export async function showCameraFrame(scene = {}) {
  if (!findFrameOutput()) await waitForFaceCamera();
  await act(async () => findFrameOutput().onFrame(createFrame(scene)));
  await advanceTimers(FRAME_INTERVAL_MS);
}

/** Shows a steady face until photoCount more photos have been taken. */
export async function showFaceUntilPhotoCount(photoCount) {
  const expectedCount = cameraState.savedPhotos.length + photoCount;
  for (let frameCount = 0; frameCount < MAX_FRAMES_PER_CAPTURE; frameCount++) {
    await showCameraFrame();
    if (cameraState.savedPhotos.length === expectedCount) return;
  }
  throw new Error(`expected ${photoCount} photos within ${MAX_FRAMES_PER_CAPTURE} frames`);
}

export function completeFaceCapture() {
  return showFaceUntilPhotoCount(CAPTURE_FRAME_COUNT);
}
