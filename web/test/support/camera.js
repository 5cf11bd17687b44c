import sharp from 'sharp';
import {createFaceFrames} from '../../../test/faces/createFaceFrames.js';

/** Covers the detector's start-up and three frames on a loaded machine. */
export const CAPTURE_TIMEOUT_MS = 60000;

const FRAME_SIZE = {width: 640, height: 480};
const WALL_COLOR = '#c9ccd1';

/** Runs in the page. Replaces the camera with a canvas that shows what `readCameraScene` returns. */
function replaceCamera({width, height}) {
  if (!navigator.mediaDevices) return;
  window.cameraTracks = [];

  function startDrawing(canvas, track) {
    const context = canvas.getContext('2d');
    const image = new Image();
    async function drawFrame() {
      if (track.readyState === 'ended') return;
      image.src = (await window.readCameraScene()).imageUrl;
      await image.decode();
      // Like sensor noise, the jitter makes every frame distinct.
      context.drawImage(image, -2 * Math.random(), -2 * Math.random(), width + 2, height + 2);
      setTimeout(drawFrame, 150);
    }
    drawFrame();
  }

  navigator.mediaDevices.enumerateDevices = async () => {
    const {labels} = await window.readCameraScene();
    return labels.map(label => ({kind: 'videoinput', deviceId: label, label}));
  };

  navigator.mediaDevices.getUserMedia = async ({video}) => {
    const {errorName, labels} = await window.readCameraScene();
    if (errorName) throw new DOMException('simulated camera failure', errorName);
    const canvas = Object.assign(document.createElement('canvas'), {width, height});
    const stream = canvas.captureStream();
    const [track] = stream.getVideoTracks();
    track.getSettings = () => ({width, height, deviceId: video.deviceId?.exact ?? labels[0]});
    window.cameraTracks.push(track);
    startDrawing(canvas, track);
    return stream;
  };
}

/** Gives the page a camera that shows a real face. Call it before the page is opened. */
export async function installCamera(page, {labels = ['Built-in camera']} = {}) {
  const scene = {labels, imageUrl: null, errorName: null};

  async function showImage(image) {
    const jpeg = await sharp(image)
      .resize({...FRAME_SIZE, fit: 'contain', background: WALL_COLOR})
      .flatten({background: 'white'})
      .jpeg({quality: 90})
      .toBuffer();
    scene.imageUrl = `data:image/jpeg;base64,${jpeg.toString('base64')}`;
  }

  async function showFace(name = 'alice') {
    const [frame] = await createFaceFrames(name);
    await showImage(frame);
  }

  async function showEmptyRoom(background = WALL_COLOR) {
    await showImage(
      await sharp({create: {...FRAME_SIZE, channels: 3, background}})
        .png()
        .toBuffer(),
    );
  }

  await showFace();
  await page.exposeFunction('readCameraScene', () => scene);
  await page.addInitScript(replaceCamera, FRAME_SIZE);

  return {
    showImage,
    showFace,
    showEmptyRoom,
    /** `errorName` is the name of getUserMedia's DOMException, or null for a working camera. */
    failWith(errorName) {
      scene.errorName = errorName;
    },
    listOpenCameras: () =>
      page.evaluate(() =>
        window.cameraTracks
          .filter(track => track.readyState === 'live')
          .map(track => track.getSettings().deviceId),
      ),
  };
}
