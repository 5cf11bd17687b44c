import {createHash} from 'node:crypto';
import {alignFace} from './image/alignFace.js';
import {measureQuality} from './image/measureQuality.js';
import {computeEmbedding} from './models/computeEmbedding.js';
import {computeLivenessLogit} from './models/computeLivenessLogit.js';
import {detectFaces} from './models/detectFaces.js';
import {locateKeypoints} from './models/locateKeypoints.js';

async function measureLargestFace(models, image) {
  const boxes = await detectFaces(models, image);
  if (boxes.length === 0) {
    return null;
  }
  const keypoints = await locateKeypoints(models, image, boxes[0]);
  const alignedFace = alignFace(image, keypoints);
  return {
    box: boxes[0],
    quality: measureQuality({image, boxes, keypoints, alignedFace}),
    embedding: await computeEmbedding(models, alignedFace),
    livenessLogit: await computeLivenessLogit(models, image, boxes[0]),
  };
}

/** Runs the networks on one decoded frame. It decides nothing: see `assessCapture`. */
export async function measureFrame(models, image) {
  return {
    fingerprint: createHash('sha256').update(image.pixels).digest('hex'),
    face: await measureLargestFace(models, image),
  };
}
