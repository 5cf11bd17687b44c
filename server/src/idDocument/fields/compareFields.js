import {matchesNumber} from './documentNumber.js';
import {matchesName} from './holderName.js';
import {parseMrz} from './parseMrz.js';
import {findPrintedExpiryDate} from './printedDates.js';

const ID_TYPES_WITHOUT_EXPIRY = ['aadhaar', 'pan'];
// A selfie can show a word or two, on a shirt or a sign.
const MIN_PRINTED_LINE_COUNT = 3;

export function hasExpiryDate(idType) {
  return !ID_TYPES_WITHOUT_EXPIRY.includes(idType);
}

/** Compares what the holder typed with the text of the document's pages. */
export function compareFields({idType, idNumber, fullName}, pages) {
  const printedLines = pages.flatMap((page, pageIndex) =>
    page.printedLines.map(line => ({...line, pageIndex})),
  );
  const mrz = parseMrz(pages.flatMap(page => page.mrzReadings));
  const letterAlternatives = pages.flatMap(page => page.letterAlternatives);
  const printedExpiryDate = hasExpiryDate(idType) ? findPrintedExpiryDate(printedLines) : null;
  return {
    isReadable: mrz.expiryDate !== null || printedLines.length >= MIN_PRINTED_LINE_COUNT,
    numberMatches: matchesNumber({idType, idNumber}, {mrz, printedLines}),
    nameMatches: matchesName(fullName, {mrz, printedLines, letterAlternatives}),
    expiryDate: mrz.expiryDate ?? printedExpiryDate,
  };
}
