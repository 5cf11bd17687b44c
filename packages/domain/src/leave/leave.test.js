import fc from 'fast-check';
import {expect, test} from 'vitest';
import {addDays} from '../attendance/index.js';
import {validateInput} from '../validation/index.js';
import {
  countLeaveDays,
  getMonthRange,
  leaveRangeSchema,
  listDates,
  listWorkingDates,
  listYearlyCharges,
} from './index.js';

const anyDate = fc.nat(1500).map(dayCount => addDays('2026-01-01', dayCount));
const anyWorkingWeek = fc.subarray([1, 2, 3, 4, 5, 6, 7], {minLength: 1});

test('any seven consecutive dates hold each working day once', () => {
  fc.assert(
    fc.property(anyDate, anyWorkingWeek, (from, workingDays) => {
      const dates = listWorkingDates({from, to: addDays(from, 6)}, {workingDays, holidayDates: []});

      expect(dates).toHaveLength(workingDays.length);
    }),
  );
});

test('the yearly charges of a range add up to its days', () => {
  fc.assert(
    fc.property(anyDate, fc.nat(365), fc.boolean(), (from, extraDayCount, halfDay) => {
      const dates = listDates(from, addDays(from, extraDayCount));

      const total = listYearlyCharges(dates, halfDay).reduce((sum, {days}) => sum + days, 0);

      expect(total).toBe(countLeaveDays(dates, halfDay));
    }),
  );
});

test('a holiday on a weekend is not subtracted twice', () => {
  const calendar = {workingDays: [1, 2, 3, 4, 5], holidayDates: ['2027-03-06']};

  const dates = listWorkingDates({from: '2027-03-05', to: '2027-03-08'}, calendar);

  expect(dates).toEqual(['2027-03-05', '2027-03-08']);
});

test('February of a leap year ends on the 29th', () => {
  expect(getMonthRange('2028-02')).toEqual({from: '2028-02-01', to: '2028-02-29'});
});

test('a range whose start is any JSON value fails validation without another error', () => {
  fc.assert(
    fc.property(fc.jsonValue({maxDepth: 0}), from => {
      expect(() => validateInput(leaveRangeSchema, {from, to: '2027-03-01'})).toThrow(
        expect.objectContaining({code: 'VALIDATION_FAILED'}),
      );
    }),
  );
});
