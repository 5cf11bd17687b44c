import {computeEditDistance} from './editDistance.js';

// In small print OCR reads the first letter of each pair as the second, and seldom the reverse.
const ONE_WAY_MISREADINGS = ['MN', 'MH', 'WV', 'WU', 'QO', 'DO', 'GC', 'EF'];
const FILLER_MISREADINGS = ['K', 'C', 'S'];

function isMisreadAs(word, reading) {
  const index = [...word].findIndex((letter, letterIndex) => letter !== reading[letterIndex]);
  return (
    word.length === reading.length && ONE_WAY_MISREADINGS.includes(word[index] + reading[index])
  );
}

/** Whether OCR commonly turns `word` into `reading`, which is one edit away from it. */
function isCommonError(word, reading) {
  const hasDroppedLetter = reading.length < word.length;
  const hasMisreadFiller = FILLER_MISREADINGS.some(letter =>
    [letter + word, word + letter].includes(reading),
  );
  return hasDroppedLetter || hasMisreadFiller || isMisreadAs(word, reading);
}

/**
 * Whether the words read from a document favour a spelling one letter away from `word`. Without
 * this, a wrong name would match whenever one of several readings made the same mistake.
 */
export function isSpellingContradicted(word, readWords) {
  const countReadings = spelling => readWords.filter(readWord => readWord === spelling).length;
  return readWords
    .filter(rival => computeEditDistance(word, rival) === 1 && !isCommonError(word, rival))
    .some(rival => isMisreadAs(rival, word) || countReadings(rival) > countReadings(word));
}
