export function createFakeIdVerifier() {
  return {reset() {}, async close() {}};
}
