import fc from 'fast-check';
import {expect, test} from 'vitest';
import {computeIntersectionOverUnion, fitSquare} from './boxes.js';

test('fits a square inside the image for any box', () => {
  const length = fc.integer({min: 1, max: 1000});
  const position = fc.integer({min: -500, max: 1500});
  const boxArbitrary = fc.record({left: position, top: position, width: length, height: length});

  fc.assert(
    fc.property(
      boxArbitrary,
      length,
      fc.record({width: length, height: length}),
      (box, side, image) => {
        const {left, top, width, height} = fitSquare(box, side, image);

        const margins = [left, top, image.width - left - width, image.height - top - height];
        expect(Math.min(...margins)).toBeGreaterThanOrEqual(0);
      },
    ),
  );
});

test.each([
  [0, 1],
  [5, 1 / 7],
  [20, 0],
])('gives 10 px squares %i px apart on both axes an overlap of %f', (offset, expectedOverlap) => {
  const box = {left: 0, top: 0, width: 10, height: 10};

  expect(computeIntersectionOverUnion(box, {...box, left: offset, top: offset})).toBe(
    expectedOverlap,
  );
});
