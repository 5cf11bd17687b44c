import {ApiError} from '@portico/domain/errors';
import {alignFace} from './image/alignFace.js';
import {computeCentre} from './image/boxes.js';
import {decodeImage} from './image/decodeImage.js';
import {encodePortrait} from './image/encodePortrait.js';
import {measureCapture} from './measureCapture.js';
import {computeEmbedding} from './models/computeEmbedding.js';
import {detectFaces} from './models/detectFaces.js';
import {loadModels} from './models/loadModels.js';
import {locateKeypoints} from './models/locateKeypoints.js';

// The liveness thresholds hold for frames of this size.
const MAX_FRAME_SIDE = 640;
// The portrait fills a small part of an ID scan.
const MAX_PHOTO_SIDE = 1024;

const models = await loadModels();

async function measureFrames({frames}) {
  const images = [];
  for (const frame of frames) {
    images.push(await decodeImage(frame, MAX_FRAME_SIDE));
  }
  return measureCapture(models, images);
}

async function createPortrait({frame}) {
  const image = await decodeImage(frame, MAX_FRAME_SIDE);
  const wholeImageBox = {left: 0, top: 0, width: image.width, height: image.height};
  const [box = wholeImageBox] = await detectFaces(models, image);
  return encodePortrait(image, box);
}

function findCentralBox(boxes, image) {
  const measureDistance = box => {
    const {x, y} = computeCentre(box);
    return Math.hypot(x - image.width / 2, y - image.height / 2);
  };
  return boxes.toSorted((a, b) => measureDistance(a) - measureDistance(b))[0];
}

async function extractEmbedding({photo, selection}) {
  const image = await decodeImage(photo, MAX_PHOTO_SIDE);
  const boxes = await detectFaces(models, image);
  if (boxes.length === 0) {
    return null;
  }
  const box = selection === 'largest' ? boxes[0] : findCentralBox(boxes, image);
  const keypoints = await locateKeypoints(models, image, box);
  return computeEmbedding(models, alignFace(image, keypoints));
}

const TASKS = {measureFrames, createPortrait, extractEmbedding, confirmReady: () => true};

/** Returns an ApiError as data, because structured cloning drops its class and `code`. */
export async function runTask({taskName, input}) {
  try {
    return {output: await TASKS[taskName](input)};
  } catch (error) {
    if (error instanceof ApiError) {
      return {apiError: error.toJSON()};
    }
    throw error;
  }
}
