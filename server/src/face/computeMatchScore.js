import {clamp, interpolate} from './arithmetic.js';
import {computeCosine} from './embeddings.js';
import {decodeTemplate} from './template.js';

export const MATCH_THRESHOLD = 0.8;

// Fewer than 1 in 10,000 pairs of photos of different people reach this cosine.
const PHOTO_THRESHOLD_COSINE = 0.42;
// Captures are frontal and sharp, which raises every cosine: among people of one age and
// ethnicity, 2% of pairs of strangers reached the photo threshold and 0.1% reached this one.
const CAPTURE_THRESHOLD_COSINE = 0.55;

function readEmbedding(face) {
  return Buffer.isBuffer(face) ? decodeTemplate(face).embedding : face;
}

/** Piecewise linear in the cosine: 0 at 0, MATCH_THRESHOLD at `thresholdCosine`, 1 at 1. */
function computeScore(faceA, faceB, thresholdCosine) {
  const cosine = clamp(computeCosine(readEmbedding(faceA), readEmbedding(faceB)), 0, 1);
  return cosine < thresholdCosine
    ? interpolate(0, MATCH_THRESHOLD, cosine / thresholdCosine)
    : interpolate(MATCH_THRESHOLD, 1, (cosine - thresholdCosine) / (1 - thresholdCosine));
}

/** The similarity, 0..1, of a photo's embedding to another embedding or to a template. */
export function computeMatchScore(faceA, faceB) {
  return computeScore(faceA, faceB, PHOTO_THRESHOLD_COSINE);
}

/** The similarity, 0..1, of two live captures, each given as an embedding or a template. */
export function computeCaptureMatchScore(faceA, faceB) {
  return computeScore(faceA, faceB, CAPTURE_THRESHOLD_COSINE);
}
