import {expect, test} from 'vitest';
import {
  createGreyImage,
  createNoise,
  FACE_BOX,
  isInFaceBox,
} from '../../../../test/faces/syntheticImages.js';
import {measureBorder} from './measureBorder.js';

function measureScene(computeLuma) {
  return measureBorder([{image: createGreyImage(computeLuma), box: FACE_BOX}]);
}

test('is near 1 for a screen that encloses the face', () => {
  expect(measureScene((x, y) => (isInFaceBox(x, y, 110) ? 200 : 40))).toBeGreaterThan(0.9);
});

test('counts one door post as one side of four', () => {
  expect(measureScene(x => (x < 150 ? 40 : 200))).toBe(0.25);
});

test('stays low for a textured background', () => {
  expect(measureScene(createNoise('foliage', 4))).toBeLessThan(0.4);
});
