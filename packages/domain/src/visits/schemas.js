import {object} from 'yup';
import {ORGANISATION_CODE_LENGTH, searchQuerySchema} from '../organisations/index.js';
import {
  dateField,
  enumField,
  formattedField,
  nameField,
  pageQuerySchema,
  textField,
  timestampField,
  uuidField,
} from '../validation/index.js';
import {MAX_BLOCK_REASON_LENGTH, MAX_PURPOSE_LENGTH, MIN_HOST_SEARCH_LENGTH} from './limits.js';
import {VISIT_PERIODS} from './visitStatus.js';

const PHONE_PATTERN = /^\+?[\d ().-]{1,30}$/;
const MIN_PHONE_DIGIT_COUNT = 6;
// The limit of ITU-T E.164.
const MAX_PHONE_DIGIT_COUNT = 15;

function isPhoneNumber(value) {
  if (!PHONE_PATTERN.test(value)) return false;
  const digitCount = value.replace(/\D/g, '').length;
  return digitCount >= MIN_PHONE_DIGIT_COUNT && digitCount <= MAX_PHONE_DIGIT_COUNT;
}

function isOrganisationCode(value) {
  return value.length === ORGANISATION_CODE_LENGTH && /^[A-Za-z0-9]+$/.test(value);
}

export const visitorProfileSchema = object({
  name: nameField().required(),
  phone: formattedField('phone', 'a phone number', isPhoneNumber).required(),
  company: nameField().nullable().default(null),
});

export const organisationCodeSchema = object({
  code: formattedField(
    'organisationCode',
    `${ORGANISATION_CODE_LENGTH} letters or digits`,
    isOrganisationCode,
  )
    .uppercase()
    .required(),
});

export const hostSearchQuerySchema = organisationCodeSchema.shape({
  search: nameField().min(MIN_HOST_SEARCH_LENGTH).required(),
});

export const slotQuerySchema = organisationCodeSchema.shape({
  siteId: uuidField().required(),
  date: dateField().required(),
});

export const bookVisitSchema = object({
  hostId: uuidField().required(),
  siteId: uuidField().required(),
  start: timestampField().required(),
  end: timestampField().required(),
  purpose: nameField(MAX_PURPOSE_LENGTH).required(),
});

/** An omitted siteId or purpose stays as it was. */
export const rescheduleVisitSchema = object({
  siteId: uuidField(),
  start: timestampField().required(),
  end: timestampField().required(),
  purpose: nameField(MAX_PURPOSE_LENGTH),
});

const periodField = enumField(VISIT_PERIODS).default('upcoming');

export const visitListQuerySchema = pageQuerySchema.shape({period: periodField});

export const organisationVisitQuerySchema = searchQuerySchema.shape({
  period: periodField,
  siteId: uuidField(),
});

export const blockReasonSchema = object({reason: textField(MAX_BLOCK_REASON_LENGTH).required()});

export const blockVisitorSchema = blockReasonSchema.shape({visitorId: uuidField().required()});
