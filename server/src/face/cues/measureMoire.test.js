import {expect, test} from 'vitest';
import {
  createGreyImage,
  createNoise,
  FACE_BOX,
  isInFaceBox,
} from '../../../../test/faces/syntheticImages.js';
import {measureMoire} from './measureMoire.js';

const MAX_SKIN_LEVEL = 2.6;
const MIN_SCREEN_LEVEL = 4;

const drawStripes = (x, y) => 2 * Math.sin(2 * Math.PI * (0.19 * x + 0.03 * y));

function measurePattern(drawPattern, skinLuma = 120) {
  const views = ['first', 'second', 'third'].map(seed => {
    const readNoise = createNoise(seed);
    return {
      image: createGreyImage((x, y) => skinLuma + readNoise(x, y) / 32 + drawPattern(x, y)),
      box: FACE_BOX,
    };
  });
  return measureMoire(views);
}

test('stays low for sensor noise', () => {
  expect(measurePattern(() => 0)).toBeLessThan(MAX_SKIN_LEVEL);
});

test('finds faint stripes on the face', () => {
  expect(measurePattern(drawStripes)).toBeGreaterThan(MIN_SCREEN_LEVEL);
});

test('ignores stripes behind the face', () => {
  expect(measurePattern((x, y) => (isInFaceBox(x, y) ? 0 : drawStripes(x, y)))).toBeLessThan(
    MAX_SKIN_LEVEL,
  );
});

test('ignores the grid of JPEG blocks', () => {
  expect(measurePattern((x, y) => (x % 8 === 0 || y % 8 === 0 ? 2 : 0))).toBeLessThan(
    MAX_SKIN_LEVEL,
  );
});

test('measures dark and light skin alike', () => {
  expect(measurePattern(drawStripes, 30)).toBeCloseTo(measurePattern(drawStripes, 220));
});
