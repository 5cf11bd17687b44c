import {expect, test} from 'vitest';
import {createScanDebouncer} from './createScanDebouncer.js';

test.each([
  ['a code held in view', 'repeated', {0: 'A', 100: 'A', 60000: 'A'}],
  [
    'a code that the scanner missed briefly',
    'repeated',
    {0: 'A', 9000: null, 9500: null, 9600: 'A'},
  ],
  ['a code shown again', 'new', {0: 'A', 100: null, 1600: null, 1700: 'A'}],
  ['another code', 'new', {0: 'A', 100: 'B'}],
])('classifies %s as %s', (_, expectedKind, payloadsByTimeMs) => {
  const classifyFrame = createScanDebouncer();

  const kinds = Object.entries(payloadsByTimeMs).map(([timeMs, qrPayload]) =>
    classifyFrame(qrPayload, Number(timeMs)),
  );

  expect(kinds.at(-1)).toBe(expectedKind);
});
