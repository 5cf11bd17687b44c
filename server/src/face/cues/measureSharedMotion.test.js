import {expect, test} from 'vitest';
import {
  createGreyImage,
  createNoise,
  FACE_BOX,
  isInFaceBox,
} from '../../../../test/faces/syntheticImages.js';
import {measureSharedMotion} from './measureSharedMotion.js';

const readRoomLuma = createNoise('room', 8);
const readObjectLuma = createNoise('object', 8);

/** Moves the face and `marginPx` around it across a static room. */
function measureMovingRegion(marginPx, shifts = [0, 6, 12]) {
  const views = shifts.map(shift => ({
    image: createGreyImage((x, y) =>
      isInFaceBox(x - shift, y, marginPx) ? readObjectLuma(x - shift, y) : readRoomLuma(x, y),
    ),
    box: {...FACE_BOX, left: FACE_BOX.left + shift},
    keypoints: [{x: 320 + shift, y: 240}],
  }));
  return measureSharedMotion(views);
}

test('stays low when the head moves alone', () => {
  expect(measureMovingRegion(0)).toBeLessThan(0.05);
});

test('rises when a held photo carries its background along', () => {
  expect(measureMovingRegion(110)).toBeGreaterThan(0.3);
});

test('stays low when the whole camera moves', () => {
  expect(measureMovingRegion(Infinity)).toBeLessThan(0.1);
});

test('is 0 for a single frame', () => {
  expect(measureMovingRegion(110, [0])).toBe(0);
});
