import {DATE_FORMAT} from '@portico/domain/validation';
import moment from 'moment';
import {computeCheckDigit} from './checkDigit.js';
import {convertToDigits, convertToLetters, repairDocumentNumber} from './ocrConfusions.js';

// OCR drops fillers and letters, so fields are located by their check digits, not by column.

// Date of birth, check digit, sex, date of expiry, check digit.
const DATE_BLOCK_LENGTH = 15;
const FIRST_YEAR_OF_LAST_CENTURY = 80;
// On a three-line card (TD1) the date block starts its line; this allows for a stray character.
const MAX_TD1_DATE_BLOCK_INDEX = 2;
// A document code and an issuing state. Germany's state code is D and two fillers.
const HEADER_PATTERN = /^.?[PIACV1]<(D<+|...)|^..(D<+|...)/;
const NATIONALITY_PATTERN = /([D0O]<{1,2}|...)$/;
const TD1_NUMBER_PATTERNS = [
  // A number longer than nine characters continues after one filler.
  /^(?<head>\w{9})<(?<tail>\w+)(?<checkDigit>\w)(<|$)/,
  /^(?<head>\w{9})(?<checkDigit>\w)(?<optionalData>.*)/,
  /^(?<head>\w{5,8})<+(?<checkDigit>\w)(?<optionalData>.*)/,
];

/** Reads six digits and their check digit. Returns YYMMDD, or null if the check fails. */
function readCheckedDate(field) {
  const digits = convertToDigits(field);
  const date = digits.slice(0, 6);
  const isValid = moment.utc(date, 'YYMMDD', true).isValid();
  return isValid && computeCheckDigit(date) === digits[6] ? date : null;
}

function findDateBlock(line) {
  for (let index = 0; index + DATE_BLOCK_LENGTH <= line.length; index++) {
    const birthField = line.slice(index, index + 7);
    const expiry = readCheckedDate(line.slice(index + 8, index + DATE_BLOCK_LENGTH));
    const hasSex = /^[\d<]{7}[MF]$/.test(convertToDigits(birthField) + line[index + 7]);
    if (expiry && (hasSex || readCheckedDate(birthField))) {
      const century = Number(expiry.slice(0, 2)) >= FIRST_YEAR_OF_LAST_CENTURY ? '19' : '20';
      const expiryDate = moment.utc(century + expiry, 'YYYYMMDD').format(DATE_FORMAT);
      return {expiryDate, prefix: line.slice(0, index)};
    }
  }
  return null;
}

function createNumberField(reading, checkCharacter, optionalData = '') {
  const checkDigit = convertToDigits(checkCharacter);
  return {reading, checkDigit, number: repairDocumentNumber(reading, checkDigit), optionalData};
}

/** On a passport (TD3) or a two-line card (TD2) the number precedes the nationality and dates. */
function readNumberBeforeDates({prefix}) {
  const match = prefix
    .replace(NATIONALITY_PATTERN, '')
    .slice(-10)
    .match(/(\w{5,9})<*(\w)$/);
  return match && createNumberField(match[1], match[2]);
}

function readTd1Number(line) {
  const body = line.replace(HEADER_PATTERN, '');
  const match = TD1_NUMBER_PATTERNS.map(pattern => body.match(pattern)).find(Boolean);
  if (!match) return null;
  const {head, tail = '', checkDigit, optionalData} = match.groups;
  return createNumberField(head + tail, checkDigit, optionalData);
}

function isNameLine(line) {
  return line.includes('<') && line.replace(/\D/g, '').length <= 3;
}

function readName(field) {
  const splitWords = text => convertToLetters(text).split('<').filter(Boolean);
  const [surname, ...givenNames] = field.split('<<');
  return {
    surnames: splitWords(surname),
    givenNames: splitWords(givenNames.join('<')),
    isTruncated: !field.endsWith('<') && !field.includes('<<<'),
  };
}

function findMostFrequent(values) {
  const countOccurrences = value => values.filter(other => other === value).length;
  return values.toSorted((a, b) => countOccurrences(b) - countOccurrences(a))[0] ?? null;
}

/**
 * Extracts the fields of an ICAO 9303 machine-readable zone from OCR readings of its lines, given
 * in any order and any number of times. `numberFields` and `names` hold one entry per reading.
 */
export function parseMrz(readings) {
  const dateBlocks = readings.map(findDateBlock).filter(Boolean);
  const otherLines = readings.filter(line => !findDateBlock(line));
  const isTd1 = dateBlocks.some(({prefix}) => prefix.length <= MAX_TD1_DATE_BLOCK_INDEX);
  const numberFields = isTd1
    ? otherLines.filter(line => !isNameLine(line)).map(readTd1Number)
    : dateBlocks.map(readNumberBeforeDates);
  const nameLines = otherLines
    .filter(isNameLine)
    .filter(line => dateBlocks.length > 0 || line.startsWith('P'));
  return {
    expiryDate: findMostFrequent(dateBlocks.map(({expiryDate}) => expiryDate)),
    numberFields: numberFields.filter(Boolean),
    names: nameLines.map(line => readName(isTd1 ? line : line.replace(HEADER_PATTERN, ''))),
  };
}
