import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {ApiError} from '../errors/index.js';
import {planPunch} from './planPunch.js';
import {applyPunch, countWorkedMinutes, deriveRecord} from './record.js';

const START_TIME_MS = Date.parse('2027-03-01T00:00:00Z');

const passesArbitrary = fc.array(
  fc.record({
    delaySeconds: fc.oneof(fc.nat(40 * 60), fc.nat(20 * 3600)),
    punchType: fc.constantFrom('in', 'out', undefined),
  }),
  {minLength: 1, maxLength: 25, size: 'max'},
);

/** Applies each pass as the server does, and skips the refused ones. */
function simulatePasses(passes) {
  const recordsByDate = new Map();
  const punches = [];
  let now = new Date(START_TIME_MS);
  for (const {delaySeconds, punchType} of passes) {
    now = new Date(now.getTime() + delaySeconds * 1000);
    const today = now.toISOString().slice(0, 10);
    try {
      const plan = planPunch({records: [...recordsByDate.values()], today, now, punchType});
      const punch = {at: now, date: plan.date, type: plan.type, siteId: 'site', lat: 1, lng: 2};
      punches.push(punch);
      recordsByDate.set(plan.date, {...applyPunch(plan.record, punch), date: plan.date});
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
    }
  }
  return [...recordsByDate.values()].map(record => ({
    record,
    punches: punches.filter(punch => punch.date === record.date),
  }));
}

function assertForEveryRecord(checkDay) {
  fc.assert(fc.property(passesArbitrary, passes => simulatePasses(passes).forEach(checkDay)));
}

describe('any sequence of passes', () => {
  test('gives each date exactly one check-in', () => {
    assertForEveryRecord(({punches}) => {
      expect(punches.filter(punch => punch.type === 'in')).toEqual([punches[0]]);
    });
  });

  test('dates each record by its check-in', () => {
    assertForEveryRecord(({record}) => {
      expect(record.inAt.toISOString().slice(0, 10)).toBe(record.date);
    });
  });

  test('gives completed shifts of 30 minutes to 24 hours', () => {
    assertForEveryRecord(({record}) => {
      if (!record.outAt) return;
      expect(countWorkedMinutes(record)).toBeGreaterThanOrEqual(30);
      expect(countWorkedMinutes(record)).toBeLessThan(24 * 60);
    });
  });

  test('leaves the record that deriveRecord computes from the punches', () => {
    assertForEveryRecord(({record, punches}) => {
      expect({...deriveRecord(punches, null), date: record.date}).toEqual(record);
    });
  });

  test('never gives overlapping shifts', () => {
    fc.assert(
      fc.property(passesArbitrary, passes => {
        const instants = simulatePasses(passes).flatMap(({record}) => [
          record.inAt,
          record.outAt ?? record.inAt,
        ]);
        expect(instants).toEqual(instants.toSorted((first, second) => first - second));
      }),
    );
  });
});

describe('planPunch', () => {
  const today = '2027-03-01';

  test('reports the minutes left before a check-out, rounded up', () => {
    const records = [{date: today, inAt: new Date('2027-03-01T09:02:00Z')}];

    expect(() => planPunch({records, today, now: new Date('2027-03-01T09:10:30Z')})).toThrow(
      expect.objectContaining({code: 'CHECK_OUT_TOO_EARLY', details: {waitMinutes: 22}}),
    );
  });

  test('checks in on a day that was corrected to absent', () => {
    const records = [{date: today, inAt: null}];

    const plan = planPunch({records, today, now: new Date('2027-03-01T09:00:00Z')});

    expect(plan).toEqual({type: 'in', date: today, record: null});
  });
});
