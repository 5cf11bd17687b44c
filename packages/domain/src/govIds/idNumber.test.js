import fc from 'fast-check';
import {expect, test} from 'vitest';
import {maskIdNumber, normaliseIdNumber} from './idNumber.js';

const idNumbers = fc.stringMatching(/^[A-Z0-9]{5,40}$/);

test('masks all but the last four characters', () => {
  expect(maskIdNumber('l898-902 c3')).toBe('•••• 02C3');
});

test('never shows more than half of a number', () => {
  fc.assert(
    fc.property(idNumbers, idNumber => {
      const visibleCharacters = normaliseIdNumber(maskIdNumber(idNumber));
      expect(visibleCharacters.length).toBeLessThanOrEqual(idNumber.length / 2);
    }),
  );
});

test('normalises away case and separators', () => {
  fc.assert(
    fc.property(idNumbers, fc.constantFrom(' ', '-', '.', '/'), (idNumber, separator) => {
      expect(normaliseIdNumber([...idNumber.toLowerCase()].join(separator))).toBe(idNumber);
    }),
  );
});
