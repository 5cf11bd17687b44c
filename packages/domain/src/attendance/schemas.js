import moment from 'moment';
import {boolean, object, string} from 'yup';
import {locationSchema} from '../geofence/index.js';
import {
  dateField,
  enumField,
  formattedField,
  MAX_NAME_LENGTH,
  monthField,
  pageQuerySchema,
  textField,
  uuidField,
} from '../validation/index.js';
import {MAX_CORRECTION_REASON_LENGTH, MAX_TOTALS_RANGE_DAYS} from './limits.js';

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

/** The groups that the day sheet can be narrowed to. */
export const SHEET_FILTERS = ['checked_in', 'partial', 'leave', 'not_in'];

function timeField() {
  return formattedField('timeOfDay', 'an HH:mm time', value => TIME_PATTERN.test(value));
}

export const markSchema = locationSchema.shape({punchType: enumField(['in', 'out'])});

export const regularisationSchema = object({
  date: dateField().required(),
  siteId: uuidField().nullable().default(null),
  inTime: timeField().required(),
  outTime: timeField()
    .nullable()
    .default(null)
    .test({
      name: 'afterCheckIn',
      message: '${path} must differ from inTime',
      skipAbsent: true,
      test: (outTime, {parent}) => outTime !== parent.inTime,
    }),
  reason: textField(MAX_CORRECTION_REASON_LENGTH).required(),
});

function ignoreWhenAbsent(field) {
  return field.when('isAbsent', {is: true, then: () => string().nullable().strip()});
}

/** With `isAbsent`, the day's times are cleared. */
export const correctionSchema = regularisationSchema.shape({
  personId: uuidField().required(),
  isAbsent: boolean().default(false),
  inTime: ignoreWhenAbsent(regularisationSchema.fields.inTime),
  outTime: ignoreWhenAbsent(regularisationSchema.fields.outTime),
});

export const dateParamsSchema = object({date: dateField().required()});
export const monthParamsSchema = object({month: monthField().required()});
export const personQuerySchema = object({personId: uuidField()});
export const siteQuerySchema = object({siteId: uuidField()});
export const teamQuerySchema = pageQuerySchema.shape({date: dateField().required()});

export const monthSheetQuerySchema = pageQuerySchema.shape({
  siteId: uuidField(),
  search: textField(MAX_NAME_LENGTH),
});

export const daySheetQuerySchema = monthSheetQuerySchema.shape({filter: enumField(SHEET_FILTERS)});

export const totalsQuerySchema = siteQuerySchema.shape({
  from: dateField().required(),
  to: dateField()
    .required()
    .test({
      name: 'dateRange',
      message: `\${path} must be 0 to ${MAX_TOTALS_RANGE_DAYS} days after from`,
      skipAbsent: true,
      test(to, {parent}) {
        const dayCount = moment.duration(Date.parse(to) - Date.parse(parent.from)).asDays();
        return dayCount >= 0 && dayCount <= MAX_TOTALS_RANGE_DAYS;
      },
    }),
});
