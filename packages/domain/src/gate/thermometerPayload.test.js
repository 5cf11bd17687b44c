import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {parseThermometerPayload} from './thermometerPayload.js';

const decodeHex = hex => Uint8Array.from(hex.split(' '), byte => parseInt(byte, 16));

describe('parseThermometerPayload', () => {
  test.each([
    ['Celsius', '00 70 01 00 ff', 36.8],
    ['Fahrenheit', '01 ee 03 00 ff', 38.1],
    ['a trailing type byte', '04 53 0d 00 fe 09', 34.1],
    ['a trailing time stamp', '02 70 01 00 ff eb 07 03 01 09 00 00', 36.8],
    ['a negative mantissa', '00 ce ff ff ff', -5],
    ['NaN', '00 ff ff 7f 00', null],
    ['positive infinity', '00 fe ff 7f 00', null],
    ['negative infinity', '00 02 00 80 00', null],
    ['"not at this resolution"', '00 00 00 80 00', null],
    ['a truncated payload', '00 70 01 00', null],
  ])('reads %s (%s) as %s', (_, hex, expectedTempC) => {
    expect(parseThermometerPayload(decodeHex(hex))).toBe(expectedTempC);
  });

  test('rounds any reading in hundredths to the nearest tenth, halves upwards', () => {
    fc.assert(
      fc.property(fc.integer({min: 3000, max: 4500}), hundredths => {
        const bytes = Uint8Array.of(0, hundredths & 0xff, hundredths >> 8, 0, 0xfe);

        expect(parseThermometerPayload(bytes)).toBe(Math.floor((hundredths + 5) / 10) / 10);
      }),
      {numRuns: 2000},
    );
  });

  test('returns a finite number or null for arbitrary bytes', () => {
    fc.assert(
      fc.property(fc.uint8Array({maxLength: 20}), bytes => {
        expect(Number.isFinite(parseThermometerPayload(bytes) ?? 0)).toBe(true);
      }),
    );
  });
});
