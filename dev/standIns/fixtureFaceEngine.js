export function createFixtureFaceEngine() {
  return {reset() {}, async close() {}};
}
