import {object} from 'yup';
import {dateField, enumField, formattedField, textField} from '../validation/index.js';
import {normaliseIdNumber} from './idNumber.js';
import {
  ID_TYPES,
  MAX_ID_NUMBER_LENGTH,
  MAX_REVIEW_COMMENT_LENGTH,
  MIN_ID_NUMBER_LENGTH,
} from './limits.js';

const ID_NUMBER_PATTERN = /^[A-Za-z0-9 ./()-]+$/;

function isIdNumber(value) {
  return ID_NUMBER_PATTERN.test(value) && normaliseIdNumber(value).length >= MIN_ID_NUMBER_LENGTH;
}

const idNumberField = formattedField(
  'idNumber',
  `at least ${MIN_ID_NUMBER_LENGTH} ASCII letters or digits`,
  isIdNumber,
).max(MAX_ID_NUMBER_LENGTH);

export const govIdSchema = object({
  idType: enumField(ID_TYPES).required(),
  idNumber: idNumberField.required(),
});

export const idNumberComparisonSchema = object({idNumber: idNumberField.required()});

export const idReviewSchema = object({
  decision: enumField(['verified', 'failed']).required(),
  comment: textField(MAX_REVIEW_COMMENT_LENGTH)
    .nullable()
    .when('decision', {is: 'failed', then: field => field.required()}),
  expiryDate: dateField().nullable(),
});
