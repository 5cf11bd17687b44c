import {EMBEDDING_LENGTH} from '../../server/src/face/embeddings.js';

/** A unit embedding whose cosine with `createEmbedding(1)` is `cosine`. */
export function createEmbedding(cosine) {
  const embedding = new Float32Array(EMBEDDING_LENGTH);
  embedding.set([cosine, Math.sqrt(1 - cosine ** 2)]);
  return embedding;
}

/** One frame's measurement, by default of a live face of good quality. */
export function createFace({networkLogit = 8, cosine = 1, ...quality} = {}) {
  return {
    networkLogit,
    embedding: createEmbedding(cosine),
    quality: {
      secondFaceRatio: 0,
      faceHeightPx: 200,
      faceSizeRatio: 0.4,
      centreOffsetRatio: 0.05,
      yawRatio: 0.02,
      pitchRatio: 0.02,
      highlightLuma: 180,
      medianLuma: 130,
      sharpness: 0.3,
      ...quality,
    },
  };
}

export function createMeasurement({
  networkLogit,
  faces = Array.from({length: 3}, () => createFace({networkLogit})),
  fingerprints = faces.map((_face, index) => `fingerprint-${index}`),
  ...cues
} = {}) {
  return {faces, fingerprints, cues: {moire: 1.8, sharedMotion: 0, border: 0.3, ...cues}};
}
