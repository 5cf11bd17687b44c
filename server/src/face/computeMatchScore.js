import {computeCosine} from './embeddings.js';
import {decodeTemplate} from './template.js';

export const MATCH_THRESHOLD = 0.8;

// Fewer than 1 in 10,000 pairs of different people reach this cosine.
const COSINE_AT_MATCH_THRESHOLD = 0.42;

export function convertCosineToMatchScore(cosine) {
  if (cosine < COSINE_AT_MATCH_THRESHOLD) {
    return (Math.max(cosine, 0) / COSINE_AT_MATCH_THRESHOLD) * MATCH_THRESHOLD;
  }
  const fraction = (cosine - COSINE_AT_MATCH_THRESHOLD) / (1 - COSINE_AT_MATCH_THRESHOLD);
  return Math.min(MATCH_THRESHOLD + fraction * (1 - MATCH_THRESHOLD), 1);
}

function readEmbedding(face) {
  return Buffer.isBuffer(face) ? decodeTemplate(face).embedding : face;
}

/** Similarity in 0..1. `faceA` and `faceB` are each an embedding or a template. */
export function computeMatchScore(faceA, faceB) {
  return convertCosineToMatchScore(computeCosine(readEmbedding(faceA), readEmbedding(faceB)));
}
