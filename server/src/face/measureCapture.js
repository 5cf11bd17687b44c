import {createHash} from 'node:crypto';
import {measureBorder} from './cues/measureBorder.js';
import {measureMoire} from './cues/measureMoire.js';
import {measureSharedMotion} from './cues/measureSharedMotion.js';
import {alignFace} from './image/alignFace.js';
import {measureQuality} from './image/measureQuality.js';
import {normaliseHandedness} from './image/normaliseHandedness.js';
import {computeEmbedding} from './models/computeEmbedding.js';
import {computeNetworkLogit} from './models/computeNetworkLogit.js';
import {detectFaces} from './models/detectFaces.js';
import {locateKeypoints} from './models/locateKeypoints.js';

function computeFingerprint(image) {
  return createHash('sha256').update(image.pixels).digest('hex');
}

/** Returns a view of the largest face in each image, or null when an image has no face. */
async function locateFaces(models, images) {
  const views = [];
  for (const image of images) {
    const [box, secondBox] = await detectFaces(models, image);
    if (!box) {
      return null;
    }
    views.push({image, box, secondBox, keypoints: await locateKeypoints(models, image, box)});
  }
  return views;
}

async function measureFace(models, view) {
  const alignedFace = alignFace(view.image, view.keypoints);
  return {
    quality: measureQuality(view, alignedFace),
    embedding: await computeEmbedding(models, alignedFace),
    networkLogit: await computeNetworkLogit(models, view.image, view.box),
  };
}

/**
 * Measures the decoded frames of one capture for `assessCapture`, and decides nothing.
 * `faces` and `cues` are null when a frame has no face.
 */
export async function measureCapture(models, images) {
  const fingerprints = images.map(computeFingerprint);
  const views = await locateFaces(models, normaliseHandedness(images));
  if (!views) {
    return {fingerprints, faces: null, cues: null};
  }
  return {
    fingerprints,
    faces: await Promise.all(views.map(view => measureFace(models, view))),
    cues: {
      moire: measureMoire(views),
      sharedMotion: measureSharedMotion(views),
      border: measureBorder(views),
    },
  };
}
