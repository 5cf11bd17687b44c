import {createHash} from 'node:crypto';
import {measureBorder} from './cues/measureBorder.js';
import {measureMoire} from './cues/measureMoire.js';
import {measureSharedMotion} from './cues/measureSharedMotion.js';
import {alignFace} from './image/alignFace.js';
import {measureFrameExposure, measureQuality} from './image/measureQuality.js';
import {normaliseHandedness} from './image/normaliseHandedness.js';
import {computeCaptureEmbeddings} from './models/computeEmbedding.js';
import {computeNetworkLogit} from './models/computeNetworkLogit.js';
import {detectFaces} from './models/detectFaces.js';
import {locateKeypoints} from './models/locateKeypoints.js';

function computeFingerprint(image) {
  return createHash('sha256').update(image.pixels).digest('hex');
}

/** A view is an image with the box and keypoints of its largest face, if it has one. */
async function createView(models, image) {
  const [box, secondBox] = await detectFaces(models, image);
  return {image, box, secondBox, keypoints: box && (await locateKeypoints(models, image, box))};
}

async function measureFaces(models, views) {
  const alignedFaces = views.map(view => alignFace(view.image, view.keypoints));
  const embeddings = await computeCaptureEmbeddings(models, alignedFaces);
  return Promise.all(
    views.map(async (view, index) => ({
      quality: measureQuality(view, alignedFaces[index]),
      embedding: embeddings[index],
      networkLogit: await computeNetworkLogit(models, view.image, view.box),
    })),
  );
}

/**
 * Measures the decoded frames of one capture for `assessCapture`, and decides nothing.
 * When a frame has no face, `faces` is null and `exposure` is that frame's.
 */
export async function measureCapture(models, images) {
  const fingerprints = images.map(computeFingerprint);
  const views = await Promise.all(
    normaliseHandedness(images).map(image => createView(models, image)),
  );
  const facelessView = views.find(view => !view.box);
  if (facelessView) {
    return {fingerprints, faces: null, exposure: measureFrameExposure(facelessView.image)};
  }
  return {
    fingerprints,
    faces: await measureFaces(models, views),
    cues: {
      moire: measureMoire(views),
      sharedMotion: measureSharedMotion(views),
      border: measureBorder(views),
    },
  };
}
