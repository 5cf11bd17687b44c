import fc from 'fast-check';
import {expect, test} from 'vitest';
import {computePowerSpectrum} from './computePowerSpectrum.js';

const SIDE = 16;

function computePowerByDefinition(values, frequencyX, frequencyY) {
  let real = 0;
  let imaginary = 0;
  values.forEach((value, index) => {
    const cycles = (frequencyX * (index % SIDE) + frequencyY * Math.floor(index / SIDE)) / SIDE;
    real += value * Math.cos(2 * Math.PI * cycles);
    imaginary -= value * Math.sin(2 * Math.PI * cycles);
  });
  return real ** 2 + imaginary ** 2;
}

test('agrees with the definition of the discrete Fourier transform', () => {
  const valuesArbitrary = fc.int8Array({minLength: SIDE ** 2, maxLength: SIDE ** 2});

  fc.assert(
    fc.property(valuesArbitrary, fc.nat(SIDE / 2), fc.nat(SIDE - 1), (values, x, y) => {
      const power = computePowerSpectrum(values, SIDE)[x][y];

      expect(Math.sqrt(power)).toBeCloseTo(Math.sqrt(computePowerByDefinition(values, x, y)), 1);
    }),
  );
});
