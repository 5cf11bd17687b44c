import {createHash} from 'node:crypto';

const IMAGE_WIDTH = 640;
const IMAGE_HEIGHT = 480;
export const FACE_BOX = {left: 240, top: 140, width: 160, height: 200};

/** Returns a function from a position to repeatable noise, 0..255, in cells of `cellSide` pixels. */
export function createNoise(seed, cellSide = 1) {
  const bytes = createHash('shake256', {outputLength: 1024 ** 2})
    .update(seed)
    .digest();
  const toCell = position => Math.floor(Math.abs(position) / cellSide);
  return (x, y) => bytes[toCell(y) * 1024 + toCell(x)];
}

/** A decoded grey image whose luma at each position is `computeLuma(x, y)`. */
export function createGreyImage(computeLuma) {
  const pixels = new Uint8ClampedArray(3 * IMAGE_WIDTH * IMAGE_HEIGHT);
  for (let y = 0; y < IMAGE_HEIGHT; y++) {
    for (let x = 0; x < IMAGE_WIDTH; x++) {
      const index = 3 * (y * IMAGE_WIDTH + x);
      pixels.fill(computeLuma(x, y), index, index + 3);
    }
  }
  return {pixels, width: IMAGE_WIDTH, height: IMAGE_HEIGHT};
}

/** Whether a position lies in FACE_BOX grown by `marginPx` on each side. */
export function isInFaceBox(x, y, marginPx = 0) {
  const {left, top, width, height} = FACE_BOX;
  return (
    x >= left - marginPx &&
    x < left + width + marginPx &&
    y >= top - marginPx &&
    y < top + height + marginPx
  );
}
