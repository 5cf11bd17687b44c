import {DATE_FORMAT} from '@portico/domain/validation';
import moment from 'moment';

// English, Spanish, French, Portuguese and German abbreviations.
const MONTH_PATTERNS = [
  /JAN|ENE/,
  /FE[BV]/,
  /MAR/,
  /A[PBV]R/,
  /MA[YI]/,
  /JUI?N/,
  /JUI?L/,
  /AUG|AGO|AOU/,
  /SE[PT]/,
  /O[CKU]T/,
  /NOV/,
  /DE[CZ]|DIC/,
];
const DATE_PATTERNS = [
  /(?<!\d)(?<year>(19|20)\d\d)[-./](?<month>\d\d)[-./](?<day>\d\d)(?!\d)/g,
  /(?<!\d)(?<first>\d\d?)[-./,: ](?<second>\d\d?)[-./,: ](?<year>(19|20)\d\d)/g,
  /(?<![\d./-])(?<first>\d\d)[-./](?<second>\d\d)[-./](?<year>\d\d)(?![\d./-])/g,
  /(?<!\d)(?<day>\d\d?)[-. ]?(?<monthName>[A-Z]{3}[A-Z/ ]{0,14})[-.]?(?<year>(19|20)?\d\d)(?!\d)/g,
];
const EXPIRY_LABEL_PATTERN =
  /\bEXP(?![A-Z])|EXPIR|VALID ?(UNTIL|TILL|UP ?TO|THRU|TO)|VALIDITY|VALIDADE|VALIDEZ|VALID[OA] ?HASTA|VENC|CADUCIDAD|G[UO]LTIG ?BIS|SCADENZA|JUSQU|(?<![A-Z])4 ?B[. ]/;
const MONTH_FIRST_ISSUER_PATTERN = /\bUSA\b|DRIVER'?S? ?LICENSE/;
// How far a date may lie from its label, in heights of the label.
const MAX_LABEL_GAP_BELOW = 2;
const MAX_LABEL_GAP_RIGHT = 10;

function convertToIsoDate({year, month, monthName, day, first, second}, isMonthFirst) {
  const [numericDay, numericMonth] = isMonthFirst ? [second, first] : [first, second];
  const monthIndex = monthName
    ? MONTH_PATTERNS.findIndex(pattern => pattern.test(monthName))
    : Number(month ?? numericMonth) - 1;
  const fullYear = year.length === 2 ? moment.parseTwoDigitYear(year) : Number(year);
  const date = moment.utc([fullYear, monthIndex, Number(day ?? numericDay)]);
  return date.isValid() ? date.format(DATE_FORMAT) : null;
}

function findDateMatches(text) {
  return DATE_PATTERNS.flatMap(pattern => [...text.matchAll(pattern)]).filter(
    ({groups}) => convertToIsoDate(groups, false) ?? convertToIsoDate(groups, true),
  );
}

function listDates(text, isMonthFirst) {
  return findDateMatches(text)
    .map(({groups}) => convertToIsoDate(groups, isMonthFirst))
    .filter(Boolean);
}

export function removeDates(text) {
  return findDateMatches(text).reduce((rest, [dateText]) => rest.replace(dateText, ' '), text);
}

/** A day above 12 settles the order of a document's dates; otherwise its issuer does. */
function usesMonthFirst(pageText) {
  const dates = findDateMatches(pageText).map(({groups}) => groups);
  if (dates.some(({first}) => Number(first) > 12)) return false;
  return dates.some(({second}) => Number(second) > 12) || MONTH_FIRST_ISSUER_PATTERN.test(pageText);
}

function isBesideLabel(line, label) {
  if (line.pageIndex !== label.pageIndex || line === label) return false;
  const height = label.bottom - label.top;
  const middle = (line.top + line.bottom) / 2;
  if (middle < label.top) return false;
  if (middle <= label.bottom) {
    return line.left > label.left && line.left - label.right < MAX_LABEL_GAP_RIGHT * height;
  }
  const overlapsHorizontally = line.left < label.right && line.right > label.left;
  return overlapsHorizontally && line.top - label.bottom < MAX_LABEL_GAP_BELOW * height;
}

/**
 * The printed expiry date as YYYY-MM-DD, or null. A date counts only beside an expiry label:
 * taking the latest date would fail a valid document whose expiry date is illegible.
 */
export function findPrintedExpiryDate(printedLines) {
  const isMonthFirst = usesMonthFirst(printedLines.map(({text}) => text).join('\n'));
  const dates = printedLines
    .filter(({text}) => EXPIRY_LABEL_PATTERN.test(text))
    .flatMap(label => [
      label.text.slice(label.text.search(EXPIRY_LABEL_PATTERN)),
      ...printedLines.filter(line => isBesideLabel(line, label)).map(({text}) => text),
    ])
    .flatMap(text => listDates(text, isMonthFirst));
  return dates.sort().at(-1) ?? null;
}
