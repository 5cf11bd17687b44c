import {describe, expect, test} from 'vitest';
import {checkGuardPin, createGuardPin} from './guardPin.js';

const createPinState = overrides => ({...createGuardPin('2468'), ...overrides});

describe('checkGuardPin', () => {
  test('accepts the PIN and forgets earlier failures', () => {
    expect(checkGuardPin(createPinState({failureCount: 4}), '2468', 0)).toMatchObject({
      isAccepted: true,
      guardPin: {failureCount: 0},
    });
  });

  test.each([
    [4, 0],
    [5, 60_000],
    [6, 120_000],
    [30, 900_000],
  ])('locks failure %i out for %i ms', (failureCount, lockoutMs) => {
    const {guardPin} = checkGuardPin(createPinState({failureCount: failureCount - 1}), '0000', 0);

    expect(guardPin.lockedUntilMs).toBe(lockoutMs);
  });

  test('refuses the correct PIN during a lockout', () => {
    expect(checkGuardPin(createPinState({lockedUntilMs: 60_000}), '2468', 59_999).isAccepted).toBe(
      false,
    );
  });
});
