import moment from 'moment';
import {number, string} from 'yup';

export const DATE_FORMAT = 'YYYY-MM-DD';
export const MIN_YEAR = 2000;
export const MAX_YEAR = 2100;
export const MAX_NAME_LENGTH = 100;
const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z0-9-]+(\.[a-z0-9-]+)+$/;
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;

// Every builder returns an optional field, and a blank string counts as absent.
// Add .required(), or .nullable().default(null).

// Multipart encoding turns each line break into CRLF, which would count twice towards a limit.
function normaliseText(value) {
  return typeof value === 'string' ? value.replace(/\r\n/g, '\n').trim() || undefined : value;
}

function convertToLowerCase(value) {
  return typeof value === 'string' ? value.toLowerCase() : value;
}

function isSupportedDate(parsedDate) {
  return parsedDate.isValid() && parsedDate.year() >= MIN_YEAR && parsedDate.year() <= MAX_YEAR;
}

/** A trimmed string that satisfies isValid. Clients translate `rule`; `expectation` is technical. */
export function formattedField(rule, expectation, isValid) {
  return string()
    .transform(normaliseText)
    .test({
      name: rule,
      message: `\${path} must be ${expectation}`,
      skipAbsent: true,
      test: isValid,
    });
}

export function textField(maxLength) {
  return string().transform(normaliseText).max(maxLength);
}

/** Single-line text: runs of white space, line breaks included, collapse to one space. */
export function nameField(maxLength = MAX_NAME_LENGTH) {
  return textField(maxLength).transform(value =>
    typeof value === 'string' ? value.replace(/\s+/g, ' ') : value,
  );
}

export function enumField(values) {
  return string().transform(normaliseText).oneOf(values);
}

/** A finite number. A decimal comma is accepted, as Spanish keypads offer no point. */
export function numberField(min, max) {
  return number()
    .transform((value, originalValue) => {
      if (typeof originalValue !== 'string') return value;
      return originalValue.trim() === '' ? undefined : Number(originalValue.replace(',', '.'));
    })
    .min(min)
    .max(max);
}

export function isUuid(value) {
  return UUID_PATTERN.test(value);
}

export function uuidField() {
  return formattedField('uuid', 'a UUID', isUuid).transform(convertToLowerCase);
}

export function isEmail(lowerCaseValue) {
  return lowerCaseValue.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(lowerCaseValue);
}

export function emailField() {
  return formattedField('email', 'an email address', isEmail).transform(convertToLowerCase);
}

/** A calendar date, kept as a YYYY-MM-DD string. */
export function dateField() {
  return formattedField('date', `a ${DATE_FORMAT} date from ${MIN_YEAR} to ${MAX_YEAR}`, value =>
    isSupportedDate(moment.utc(value, DATE_FORMAT, true)),
  );
}

/** A calendar month, kept as a YYYY-MM string. */
export function monthField() {
  return formattedField('date', `a YYYY-MM month from ${MIN_YEAR} to ${MAX_YEAR}`, value =>
    isSupportedDate(moment.utc(value, 'YYYY-MM', true)),
  );
}

/** An instant, kept as an ISO 8601 string with a UTC offset. */
export function timestampField() {
  return formattedField(
    'date',
    'an ISO 8601 timestamp with a UTC offset',
    value =>
      TIMESTAMP_PATTERN.test(value) && isSupportedDate(moment.utc(value, moment.ISO_8601, true)),
  );
}
