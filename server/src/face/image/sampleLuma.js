import {clamp} from '../arithmetic.js';

/** Rec. 601 luma, 0..255. */
export function convertToLuma(red, green, blue) {
  return 0.299 * red + 0.587 * green + 0.114 * blue;
}

/** The luma of a square of `side` pixels around `centre`, by nearest neighbour. Borders repeat. */
export function sampleLuma({pixels, width, height}, {centre, side}, outputSide) {
  const listPositions = (middle, limit) =>
    Int32Array.from({length: outputSide}, (_value, index) =>
      clamp(Math.floor(middle + ((index + 0.5) / outputSide - 0.5) * side), 0, limit - 1),
    );
  const sourceColumns = listPositions(centre.x, width);
  const sourceRows = listPositions(centre.y, height);

  const luma = new Float32Array(outputSide * outputSide);
  for (let row = 0; row < outputSide; row++) {
    for (let column = 0; column < outputSide; column++) {
      const index = 3 * (sourceRows[row] * width + sourceColumns[column]);
      luma[row * outputSide + column] = convertToLuma(
        pixels[index],
        pixels[index + 1],
        pixels[index + 2],
      );
    }
  }
  return luma;
}
