import {stdnum} from 'stdnum';
import {computeCheckDigit} from './checkDigit.js';
import {computeEditDistance} from './editDistance.js';
import {convertToDigits, convertToLetters} from './ocrConfusions.js';
import {removeDates} from './printedDates.js';

const VALIDATORS = {aadhaar: stdnum.IN.aadhaar, pan: stdnum.IN.pan};
// Shorter text, such as a height or a year, is not a document number.
const MIN_PRINTED_NUMBER_LENGTH = 6;
const MIN_PRINTED_DIGIT_COUNT = 3;
const MAX_MRZ_MISREAD_COUNT = 2;

function compactNumber(text) {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** False if `idType` has a checksum or fixed format and `idNumber` fails it. */
export function hasValidChecksum(idType, idNumber) {
  return VALIDATORS[idType]?.validate(compactNumber(idNumber)).isValid ?? true;
}

// A shorter word with a digit is a field label or an issue number.
function isNumberGroup(word = '') {
  return word.length > 2 && /\d/.test(word);
}

/** A number can be printed in groups: every run of words that cuts no group off is a candidate. */
function listWordRuns(text) {
  const words = removeDates(text)
    .split(/[\s:,]+|(?<=[A-Z]{2})\./)
    .map(compactNumber);
  const runs = [];
  for (let start = 0; start < words.length; start++) {
    for (let end = start + 1; end <= words.length; end++) {
      const isWhole = !isNumberGroup(words[start - 1]) && !isNumberGroup(words[end]);
      if (isWhole) runs.push(words.slice(start, end).join(''));
    }
  }
  return runs;
}

function repairByFormat(idType, text) {
  if (idType === 'aadhaar') return convertToDigits(text);
  if (idType !== 'pan') return text;
  const serial = convertToDigits(text.slice(5, 9));
  return convertToLetters(text.slice(0, 5)) + serial + convertToLetters(text.slice(9));
}

function isPrinted(idType, number, printedLines) {
  if (number.length < MIN_PRINTED_NUMBER_LENGTH) return false;
  if (number.replace(/\D/g, '').length < MIN_PRINTED_DIGIT_COUNT) return false;
  return printedLines
    .flatMap(({text}) => listWordRuns(text))
    .some(candidate => repairByFormat(idType, candidate) === number);
}

/** Whether a machine-readable field that OCR got wrong still bears out a printed number. */
function confirmsNumber({reading, checkDigit, optionalData}, number) {
  // Spain, among others, keeps the number that the holder knows in the optional data.
  if (optionalData.split('<').includes(number)) return true;
  return (
    computeCheckDigit(number) === checkDigit &&
    computeEditDistance(reading, number) <= MAX_MRZ_MISREAD_COUNT
  );
}

/** Whether the typed number is, character for character, the document's. */
export function matchesNumber({idType, idNumber}, {mrz, printedLines}) {
  const number = compactNumber(idNumber);
  if (mrz.numberFields.some(field => field.number === number)) return true;
  if (!isPrinted(idType, number, printedLines)) return false;
  const hasMrzNumber = mrz.numberFields.some(field => field.number !== null);
  return !hasMrzNumber || mrz.numberFields.some(field => confirmsNumber(field, number));
}
