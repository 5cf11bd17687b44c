// Longer than the gaps in which a scanner misses a code that stays in view.
const MIN_ABSENCE_MS = 1500;

/**
 * Returns `classifyFrame(qrPayload | null, timeMs)` -> 'new', 'repeated' or 'empty'. A code is new
 * again only after the scanner has reported it absent: time without frames, as during the face
 * step, does not count.
 */
export function createScanDebouncer() {
  let lastPayload = null;
  let absenceStartMs = null;

  return function classifyFrame(qrPayload, timeMs) {
    if (qrPayload) {
      const isRepeated = qrPayload === lastPayload;
      lastPayload = qrPayload;
      absenceStartMs = null;
      return isRepeated ? 'repeated' : 'new';
    }
    absenceStartMs ??= timeMs;
    if (timeMs - absenceStartMs >= MIN_ABSENCE_MS) lastPayload = null;
    return lastPayload ? 'repeated' : 'empty';
  };
}
