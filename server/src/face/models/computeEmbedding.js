import {normaliseEmbedding} from '../embeddings.js';

export async function computeEmbedding(models, alignedFace) {
  const {output} = await models.embedding.run(alignedFace.bgr.map(value => (value - 127) / 128));
  return normaliseEmbedding(output.data);
}
