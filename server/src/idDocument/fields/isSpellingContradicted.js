import {computeEditDistance} from './editDistance.js';

// In small print OCR reads the first letter of each pair as the second, and seldom the reverse.
const ONE_WAY_SUBSTITUTIONS = ['MN', 'MH', 'WV', 'WU', 'QO'];
const LIKELY_ORIGINAL_WEIGHT = 3;
const FILLER_MISREADINGS = ['K', 'C'];

/** Whether OCR often turns `word` into `reading`, which is one edit away, but seldom the reverse. */
function isOneWayError(word, reading) {
  if (reading.length < word.length) return word[0] === reading[0] && word.at(-1) === reading.at(-1);
  const index = [...word].findIndex((letter, letterIndex) => letter !== reading[letterIndex]);
  return (
    word.length === reading.length && ONE_WAY_SUBSTITUTIONS.includes(word[index] + reading[index])
  );
}

function isCommonError(word, reading) {
  const hasMisreadFiller = FILLER_MISREADINGS.some(letter =>
    [letter + word, word + letter].includes(reading),
  );
  return reading.length < word.length || hasMisreadFiller || isOneWayError(word, reading);
}

/**
 * Whether the words read from a document favour a spelling one letter away from `word`. Without
 * this, a wrong name would match whenever one of several readings made the same mistake.
 */
export function isSpellingContradicted(word, readWords) {
  const countReadings = spelling => readWords.filter(readWord => readWord === spelling).length;
  const getWeight = rival => (isOneWayError(rival, word) ? LIKELY_ORIGINAL_WEIGHT : 1);
  return readWords
    .filter(rival => computeEditDistance(word, rival) === 1 && !isCommonError(word, rival))
    .some(rival => getWeight(rival) * countReadings(rival) > countReadings(word));
}
