import {computeEditDistance} from './editDistance.js';

// In small print OCR reads the first letter of each pair as the second, and seldom the reverse.
const ONE_WAY_SUBSTITUTIONS = ['MN', 'MH', 'WV', 'WU', 'QO'];
const LIKELY_ORIGINAL_WEIGHT = 3;
const UNCERTAIN_ALTERNATIVE_RATIO = 2 / 3;
const FILLER_MISREADINGS = ['K', 'C'];

/** Whether OCR often turns `word` into `reading`, which is one edit away, but seldom the reverse. */
function isOneWayError(word, reading) {
  if (reading.length < word.length) return true;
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

/** How much evidence for `variant` counts against `word`, which is one edit away. */
function getVariantWeight(word, variant) {
  if (isCommonError(word, variant)) return 0;
  return isOneWayError(variant, word) ? LIKELY_ORIGINAL_WEIGHT : 1;
}

/**
 * Whether readWords support a spelling one edit away from `word` at least as well as `word`. Without
 * this, a wrong name would match whenever one of several readings made the same mistake.
 */
export function isSpellingContradicted(word, readWords) {
  const countReadings = spelling => readWords.filter(readWord => readWord === spelling).length;
  return readWords
    .filter(variant => computeEditDistance(word, variant) === 1)
    .some(
      variant => getVariantWeight(word, variant) * countReadings(variant) >= countReadings(word),
    );
}

function listVariantSpellings(word, {text, alternativesByIndex}) {
  const startIndex = text.indexOf(word);
  return [...word].flatMap((_, index) =>
    alternativesByIndex[startIndex + index].map(({character, ratio}) => ({
      spelling: [...word].with(index, character).join(''),
      ratio,
    })),
  );
}

/**
 * Whether the lines that contain `word` rate another letter nearly as likely, on average. Readings of
 * the same pixels can agree on a mistake, which a vote does not detect.
 */
export function isSpellingUncertain(word, letterAlternatives) {
  const lines = letterAlternatives.filter(({text}) => text.includes(word));
  const meanRatios = new Map();
  for (const {spelling, ratio} of lines.flatMap(line => listVariantSpellings(word, line))) {
    meanRatios.set(spelling, (meanRatios.get(spelling) ?? 0) + ratio / lines.length);
  }
  return [...meanRatios].some(
    ([variant, meanRatio]) =>
      getVariantWeight(word, variant) * meanRatio >= UNCERTAIN_ALTERNATIVE_RATIO,
  );
}
