import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  assertVisitCancellable,
  assertVisitReschedulable,
  assertVisitTimes,
  getVisitActions,
} from './visitRules.js';
import {getVisitStatus, isVisitOpen, VISIT_STATUSES} from './visitStatus.js';

const START = '2027-03-01T10:00:00Z';
const END = '2027-03-01T11:00:00Z';
const AFTER_END = '2027-03-01T11:00:00.001Z';

const visits = fc.record({
  start: fc.constant(START),
  end: fc.constant(END),
  status: fc.constantFrom(...VISIT_STATUSES),
  rescheduleCount: fc.integer({min: 0, max: 2}),
});
const instants = fc.date({
  min: new Date('2027-03-01T09:00:00Z'),
  max: new Date('2027-03-01T12:00:00Z'),
  noInvalidDate: true,
});

function isAccepted(assertRule) {
  try {
    assertRule();
    return true;
  } catch {
    return false;
  }
}

describe('getVisitStatus', () => {
  test.each([
    ['pending', 'expired'],
    ['approved', 'expired'],
    ['checked_in', 'completed'],
    ['cancelled', 'cancelled'],
    ['rejected', 'rejected'],
  ])('turns %s into %s after the end', (status, expectedStatus) => {
    expect(getVisitStatus({status, end: END}, AFTER_END)).toBe(expectedStatus);
  });

  test('keeps the status at the instant of the end', () => {
    expect(getVisitStatus({status: 'approved', end: END}, END)).toBe('approved');
  });

  test('leaves no visit open after its end', () => {
    fc.assert(
      fc.property(visits, visit => {
        expect(isVisitOpen(getVisitStatus(visit, AFTER_END))).toBe(false);
      }),
    );
  });
});

describe('assertVisitTimes', () => {
  const currentTime = '2027-03-01T09:00:00Z';

  test('accepts a visit of exactly 24 hours', () => {
    expect(() =>
      assertVisitTimes({start: START, end: '2027-03-02T10:00:00Z'}, currentTime),
    ).not.toThrow();
  });

  test.each([
    ['start must be in the future', currentTime, END],
    ['end must be after start', START, START],
    ['at most 24 hours', START, '2027-03-02T10:00:01Z'],
  ])('throws "%s"', (message, start, end) => {
    expect(() => assertVisitTimes({start, end}, currentTime)).toThrow(message);
  });
});

describe('getVisitActions', () => {
  test('offers a reschedule exactly when the rule accepts one', () => {
    fc.assert(
      fc.property(visits, instants, (visit, currentTime) => {
        const {canReschedule} = getVisitActions(visit, {isVisitor: true, currentTime});
        expect(canReschedule).toBe(isAccepted(() => assertVisitReschedulable(visit, currentTime)));
      }),
    );
  });

  test('offers a cancellation exactly when the rule accepts one', () => {
    fc.assert(
      fc.property(visits, instants, fc.boolean(), (visit, currentTime, isVisitor) => {
        const viewer = {isVisitor, currentTime};
        const {canCancel} = getVisitActions(visit, viewer);
        expect(canCancel).toBe(isAccepted(() => assertVisitCancellable(visit, viewer)));
      }),
    );
  });
});
