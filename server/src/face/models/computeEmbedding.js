import {computeMean} from '../arithmetic.js';
import {computeCosine, normaliseEmbedding} from '../embeddings.js';
import {INNER_FACE_INDEXES} from '../image/innerFace.js';

// The pixels of different people, even in one room, correlated at 0.93 at most.
const MIN_UNCHANGED_CORRELATION = 0.97;

export async function computeEmbedding(models, {bgr}) {
  const input = new Float32Array(bgr.length);
  for (let index = 0; index < bgr.length; index++) {
    input[index] = (bgr[index] - 127) / 128;
  }
  const {output} = await models.embedding.run(input);
  return normaliseEmbedding(output.data);
}

function listLumaDeviations({luma}) {
  const values = INNER_FACE_INDEXES.map(index => luma[index]);
  const mean = computeMean(values);
  return values.map(value => value - mean);
}

/** One embedding per face. A face that is unchanged from the middle frame shares its embedding. */
export async function computeCaptureEmbeddings(models, alignedFaces) {
  const middleFace = alignedFaces[Math.floor(alignedFaces.length / 2)];
  const middleEmbedding = await computeEmbedding(models, middleFace);
  const middleDeviations = listLumaDeviations(middleFace);
  const isUnchanged = face =>
    computeCosine(listLumaDeviations(face), middleDeviations) >= MIN_UNCHANGED_CORRELATION;
  return Promise.all(
    alignedFaces.map(face =>
      isUnchanged(face) ? middleEmbedding : computeEmbedding(models, face),
    ),
  );
}
