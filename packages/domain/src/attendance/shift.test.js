import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {countWorkedMinutes} from './record.js';
import {assertNoShiftOverlap, resolveShift} from './shift.js';

const NOW = new Date('2027-03-10T12:00:00Z');
const getUtcInstant = (date, time) => new Date(`${date}T${time}Z`);

const timeArbitrary = fc
  .nat(24 * 60 - 1)
  .map(minuteOfDay => new Date(minuteOfDay * 60000).toISOString().slice(11, 16));

function createShift(date, inTime, outTime) {
  return {date, ...resolveShift({date, inTime, outTime}, NOW, getUtcInstant)};
}

describe('resolveShift', () => {
  test('gives any two different times a duration under 24 hours', () => {
    fc.assert(
      fc.property(timeArbitrary, timeArbitrary, (inTime, outTime) => {
        fc.pre(inTime !== outTime);
        const workedMinutes = countWorkedMinutes(createShift('2027-03-01', inTime, outTime));
        return workedMinutes > 0 && workedMinutes < 24 * 60;
      }),
    );
  });

  test('accepts no outTime while the shift can still be in progress', () => {
    expect(createShift('2027-03-10', '09:00', null).outAt).toBeNull();
  });

  test('requires outTime 16 hours after inTime', () => {
    expect(() => createShift('2027-03-09', '20:00', null)).toThrow('outTime is required');
  });
});

describe('assertNoShiftOverlap', () => {
  const records = [createShift('2027-03-02', '06:00', '14:00')];

  test('accepts a night shift that ends as the next shift begins', () => {
    const shift = createShift('2027-03-01', '22:00', '06:00');

    expect(() => assertNoShiftOverlap(shift, records)).not.toThrow();
  });

  test('refuses a night shift that ends during the next shift', () => {
    const shift = createShift('2027-03-01', '22:00', '06:01');

    expect(() => assertNoShiftOverlap(shift, records)).toThrow('overlap the record of 2027-03-02');
  });
});
