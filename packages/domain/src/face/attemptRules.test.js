import fc from 'fast-check';
import {expect, test} from 'vitest';
import {createAttemptError, getAttemptOutcome, isFailedAttempt} from './attemptRules.js';

const attemptArbitrary = fc.record({
  purpose: fc.constantFrom('attendance', 'gate'),
  liveness: fc.constantFrom('live', 'spoof', 'poor_quality'),
  matchScore: fc.oneof(
    fc.integer({min: 0, max: 100}).map(percent => percent / 100),
    fc.constantFrom(null, undefined, NaN),
  ),
  qualityIssue: fc.constantFrom('uncertain', 'too_dark', 'no_face'),
});

test('a check passes only when it is live and matchScore is at least 0.80', () => {
  fc.assert(
    fc.property(attemptArbitrary, attempt => {
      const isExpectedToPass = attempt.liveness === 'live' && attempt.matchScore >= 0.8;
      expect(getAttemptOutcome(attempt) === 'passed').toBe(isExpectedToPass);
    }),
  );
});

test('an enrolment never counts toward the lock', () => {
  fc.assert(
    fc.property(attemptArbitrary, attempt => {
      expect(isFailedAttempt({...attempt, purpose: 'enrol'})).toBe(false);
    }),
  );
});

test("an attempt's error never holds a score", () => {
  fc.assert(
    fc.property(attemptArbitrary, attempt => {
      const error = createAttemptError({...attempt, outcome: getAttemptOutcome(attempt)}, 1);
      expect(JSON.stringify(error)).not.toMatch(/score/i);
    }),
  );
});
