import {ALIGNED_FACE_SIDE} from './alignFace.js';

const LEFT = 24;
const TOP = 36;
const SIDE = 64;

/** The aligned face's pixels from the eyebrows to the mouth: no hair and no background. */
export const INNER_FACE_INDEXES = Array.from(
  {length: SIDE * SIDE},
  (_value, index) => (TOP + Math.floor(index / SIDE)) * ALIGNED_FACE_SIDE + LEFT + (index % SIDE),
);
