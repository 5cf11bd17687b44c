export const EMBEDDING_LENGTH = 512;

export function normaliseEmbedding(embedding) {
  const norm = Math.hypot(...embedding);
  return Float32Array.from(embedding, value => value / norm);
}

export function averageEmbeddings(embeddings) {
  const sums = embeddings[0].map((_value, index) =>
    embeddings.reduce((sum, embedding) => sum + embedding[index], 0),
  );
  return normaliseEmbedding(sums);
}

/** Independent of scale, so quantised embeddings are compared as they are. */
export function computeCosine(embeddingA, embeddingB) {
  let dotProduct = 0;
  let squaredNormA = 0;
  let squaredNormB = 0;
  for (let index = 0; index < embeddingA.length; index++) {
    const a = embeddingA[index];
    const b = embeddingB[index];
    dotProduct += a * b;
    squaredNormA += a * a;
    squaredNormB += b * b;
  }
  return dotProduct / Math.sqrt(squaredNormA * squaredNormB);
}
