import {array, boolean, object} from 'yup';
import {
  dateField,
  enumField,
  MAX_YEAR,
  MIN_YEAR,
  monthField,
  nameField,
  numberField,
  pageQuerySchema,
  textField,
  uuidField,
} from '../validation/index.js';
import {countDates} from './calendar.js';
import {
  LEAVE_CATEGORIES,
  MAX_HOLIDAY_NAME_LENGTH,
  MAX_LEAVE_RANGE_DAYS,
  MAX_LEAVE_REASON_LENGTH,
  MAX_LEAVE_TYPE_NAME_LENGTH,
  MAX_YEARLY_DAYS,
} from './catalogue.js';

const requiredDate = dateField().required();

function testRangeEnd(to, {parent: {from}, createError}) {
  if (!requiredDate.isValidSync(from) || !requiredDate.isValidSync(to)) return true;
  if (to < from) {
    return createError({
      type: 'dateOrder',
      message: `to must be on or after ${from}, received ${to}`,
    });
  }
  if (countDates(from, to) > MAX_LEAVE_RANGE_DAYS) {
    return createError({
      type: 'leaveLength',
      message: `from and to must span at most ${MAX_LEAVE_RANGE_DAYS} days`,
      params: {max: MAX_LEAVE_RANGE_DAYS},
    });
  }
  return true;
}

export const leaveRangeSchema = object({from: requiredDate, to: requiredDate.test(testRangeEnd)});

export const leaveRequestSchema = leaveRangeSchema.shape({
  typeId: uuidField().required(),
  halfDay: boolean().default(false),
  reason: textField(MAX_LEAVE_REASON_LENGTH).nullable().default(null),
});

export const leaveYearQuerySchema = object({year: numberField(MIN_YEAR, MAX_YEAR).integer()});

export const leaveCalendarQuerySchema = object({month: monthField().required()});

export const leaveTypeListQuerySchema = pageQuerySchema.shape({
  includeArchived: boolean().default(false),
});

export const leaveTypeSchema = object({
  name: nameField(MAX_LEAVE_TYPE_NAME_LENGTH).required(),
  category: enumField(LEAVE_CATEGORIES).default('other'),
  yearlyDays: numberField(0, MAX_YEARLY_DAYS)
    .required()
    .test({
      name: 'halfDayStep',
      message: '${path} must be a multiple of 0.5',
      skipAbsent: true,
      test: days => Number.isInteger(days * 2),
    }),
});

export const holidaySchema = object({
  date: requiredDate,
  name: nameField(MAX_HOLIDAY_NAME_LENGTH).required(),
});

export const workingWeekSchema = object({
  workingDays: array(numberField(1, 7).integer().required()).min(1).max(7).required(),
});
