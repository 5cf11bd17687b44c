import {v4 as createUuid, v5 as hashWithSalt} from 'uuid';

export const MAX_PIN_ATTEMPTS = 5;
const FIRST_LOCKOUT_MS = 60_000;
const MAX_LOCKOUT_MS = 15 * 60_000;

/** The hash only avoids storing the PIN as plaintext. The attempt limit is what protects it. */
export function createGuardPin(pin) {
  const salt = createUuid();
  return {salt, hash: hashWithSalt(pin, salt), failureCount: 0, lockedUntilMs: 0};
}

/** Returns `{isAccepted, guardPin}`. From the fifth failure on, each one doubles the lockout. */
export function checkGuardPin(guardPin, pin, timeMs) {
  if (timeMs < guardPin.lockedUntilMs) return {isAccepted: false, guardPin};
  if (hashWithSalt(pin, guardPin.salt) === guardPin.hash) {
    return {isAccepted: true, guardPin: {...guardPin, failureCount: 0}};
  }
  const failureCount = guardPin.failureCount + 1;
  const excessCount = failureCount - MAX_PIN_ATTEMPTS;
  const lockoutMs = Math.min(FIRST_LOCKOUT_MS * 2 ** excessCount, MAX_LOCKOUT_MS);
  const lockedUntilMs = excessCount < 0 ? 0 : timeMs + lockoutMs;
  return {isAccepted: false, guardPin: {...guardPin, failureCount, lockedUntilMs}};
}
