import {computeArea, computeCentre} from '../image/boxes.js';
import {sampleLuma} from '../image/sampleLuma.js';

export const SURROUNDINGS_SIDE = 128;

// A face size is the square root of the face box's area.
const SIDE_IN_FACE_SIZES = 3.6;

/** The luma of a square around `box`, optionally moved by `shift` frame pixels. */
export function sampleSurroundings(image, box, shift = {x: 0, y: 0}) {
  const {x, y} = computeCentre(box);
  const side = SIDE_IN_FACE_SIZES * Math.sqrt(computeArea(box));
  return sampleLuma(image, {centre: {x: x + shift.x, y: y + shift.y}, side}, SURROUNDINGS_SIDE);
}

/** Converts a row or column of the surroundings to its offset from the face's centre. */
export function convertToFaceSizes(index) {
  return ((index + 0.5) / SURROUNDINGS_SIDE - 0.5) * SIDE_IN_FACE_SIZES;
}
