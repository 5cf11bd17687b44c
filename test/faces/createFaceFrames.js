import {randomBytes} from 'node:crypto';
import {createRequire} from 'node:module';
import sharp from 'sharp';

const require = createRequire(import.meta.url);

export const FRAME_WIDTH = 480;
export const FRAME_HEIGHT = 640;
const STAMP_SIDE = 8;

// Crops of the sample photos of @vladmandic/face-api. alice, bob and carol pass as live on either
// camera type. aliceAgain is another photo of alice, and passes on a webcam only.
const FACES = {
  alice: {photo: 'sample1.jpg', left: 1410, top: 103, width: 340, height: 453},
  aliceAgain: {photo: 'sample3.jpg', left: 970, top: 63, width: 438, height: 584},
  bob: {photo: 'sample3.jpg', left: 478, top: 182, width: 424, height: 565},
  carol: {photo: 'sample3.jpg', left: 1395, top: 170, width: 400, height: 533},
  profile: {photo: 'sample2.jpg', left: 215, top: 0, width: 461, height: 615},
};

/** Random pixels for the corner, so that no two frames have the same fingerprint. */
function createStamp() {
  const raw = {width: STAMP_SIDE, height: STAMP_SIDE, channels: 3};
  return {input: randomBytes(3 * STAMP_SIDE ** 2), raw, left: 0, top: 0};
}

const cropsByFaceName = new Map();

/** Three raw crops of one photo, each shifted a little, as by a moving hand. */
function createCrops({photo, left, top, width, height}) {
  const photoPath = require.resolve(`@vladmandic/face-api/demo/${photo}`);
  const createCrop = shiftPx =>
    sharp(photoPath)
      .extract({left: left + shiftPx, top: top + shiftPx, width, height})
      .resize(FRAME_WIDTH, FRAME_HEIGHT)
      .raw()
      .toBuffer();
  return Promise.all([0, 2, 4].map(createCrop));
}

function encodeFrame(crop) {
  return sharp(crop, {raw: {width: FRAME_WIDTH, height: FRAME_HEIGHT, channels: 3}})
    .composite([createStamp()])
    .jpeg({quality: 90})
    .toBuffer();
}

/** Returns a capture of one of FACES: three JPEG frames that were never returned before. */
export async function createFaceFrames(faceName) {
  if (!cropsByFaceName.has(faceName)) cropsByFaceName.set(faceName, createCrops(FACES[faceName]));
  const crops = await cropsByFaceName.get(faceName);
  return Promise.all(crops.map(encodeFrame));
}
