import {computeCheckDigit} from './checkDigit.js';

const DIGIT_BY_LETTER = {
  O: '0',
  D: '0',
  Q: '0',
  C: '0',
  I: '1',
  T: '1',
  Z: '2',
  S: '5',
  G: '6',
  B: '8',
};
const LETTER_BY_DIGIT = {0: 'O', 1: 'I', 2: 'Z', 5: 'S', 6: 'G', 8: 'B'};

/** Repairs a field that can hold only digits. */
export function convertToDigits(text) {
  return text.replace(/[A-Z]/g, letter => DIGIT_BY_LETTER[letter] ?? letter);
}

/** Repairs a field that can hold only letters. */
export function convertToLetters(text) {
  return text.replace(/\d/g, digit => LETTER_BY_DIGIT[digit] ?? digit);
}

function listLookalikes(character) {
  if (character in DIGIT_BY_LETTER) return [DIGIT_BY_LETTER[character]];
  return Object.keys(DIGIT_BY_LETTER).filter(letter => DIGIT_BY_LETTER[letter] === character);
}

function listSingleSubstitutions(text) {
  return [...text].flatMap((character, index) =>
    listLookalikes(character).map(
      lookalike => text.slice(0, index) + lookalike + text.slice(index + 1),
    ),
  );
}

function countCharacterRuns(text) {
  return text.match(/[A-Z]+|\d+/g).length;
}

/**
 * Returns the document number that `reading` stands for and that has `checkDigit`, or null.
 * The typed number plays no part, so a repair cannot be steered towards it. Most numbers are
 * letters followed by digits, so of several repairs the one that mixes them least wins.
 */
export function repairDocumentNumber(reading, checkDigit) {
  const isValid = candidate => computeCheckDigit(candidate) === checkDigit;
  // Most issuers avoid the letter O.
  const readingWithZeros = reading.replaceAll('O', '0');
  const unchanged = [readingWithZeros, reading].find(isValid);
  if (unchanged) return unchanged;

  const repairs = listSingleSubstitutions(readingWithZeros)
    .filter(isValid)
    .sort((first, second) => countCharacterRuns(first) - countCharacterRuns(second));
  return repairs[0] ?? null;
}
