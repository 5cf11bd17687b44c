import fc from 'fast-check';
import {expect, test} from 'vitest';
import {fitSimilarityTransform} from './fitSimilarityTransform.js';

const POINTS = [
  {x: 38, y: 52},
  {x: 74, y: 51},
  {x: 56, y: 72},
];

test('recovers any rotation, scale and shift', () => {
  const value = fc.integer({min: -500, max: 500});

  fc.assert(
    fc.property(value, value, value, value, (a, b, x, y) => {
      const movedPoints = POINTS.map(point => ({
        x: a * point.x - b * point.y + x,
        y: b * point.x + a * point.y + y,
      }));

      expect(fitSimilarityTransform(POINTS, movedPoints)).toEqual({
        a: expect.closeTo(a),
        b: expect.closeTo(b),
        x: expect.closeTo(x),
        y: expect.closeTo(y),
      });
    }),
  );
});
