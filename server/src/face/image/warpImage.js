import {clamp} from '../arithmetic.js';
import {convertToLuma} from './sampleLuma.js';

function sampleChannel(pixels, index, stepX, stepY, weightX, weightY) {
  const topLeft = pixels[index];
  const bottomLeft = pixels[index + stepY];
  const upper = topLeft + (pixels[index + stepX] - topLeft) * weightX;
  const lower = bottomLeft + (pixels[index + stepY + stepX] - bottomLeft) * weightX;
  return upper + (lower - upper) * weightY;
}

/**
 * Samples an RGB image bilinearly. Antialiasing would remove detail that reveals a screen.
 * `transform` maps the output pixel (column, row) to the source position
 * (a * column - b * row + x, b * column + a * row + y). Positions outside repeat the border.
 * Returns planes of 0..255 that are views of one planar BGR array, `bgr`.
 */
export function warpImage(image, transform, outputWidth, outputHeight = outputWidth) {
  const {pixels, width, height} = image;
  const {a, b, x, y} = transform;
  const planeSize = outputWidth * outputHeight;
  const bgr = new Float32Array(3 * planeSize);
  const [blue, green, red] = [0, 1, 2].map(index =>
    bgr.subarray(index * planeSize, (index + 1) * planeSize),
  );

  for (let row = 0; row < outputHeight; row++) {
    for (let column = 0; column < outputWidth; column++) {
      const sourceX = clamp(a * column - b * row + x, 0, width - 1);
      const sourceY = clamp(b * column + a * row + y, 0, height - 1);
      // `| 0` keeps the indexes in integer arithmetic, which Math.floor does not.
      const left = sourceX | 0;
      const top = sourceY | 0;
      const weightX = sourceX - left;
      const weightY = sourceY - top;
      const stepX = left < width - 1 ? 3 : 0;
      const stepY = top < height - 1 ? 3 * width : 0;
      const index = 3 * (top * width + left);
      const outputIndex = row * outputWidth + column;
      red[outputIndex] = sampleChannel(pixels, index, stepX, stepY, weightX, weightY);
      green[outputIndex] = sampleChannel(pixels, index + 1, stepX, stepY, weightX, weightY);
      blue[outputIndex] = sampleChannel(pixels, index + 2, stepX, stepY, weightX, weightY);
    }
  }
  return {bgr, blue, green, red};
}

/** Scales the region that starts at (`left`, `top`) and is `width` pixels wide to the output size. */
export function cropImage(image, {left, top, width}, outputWidth, outputHeight) {
  const scale = width / outputWidth;
  const pixelCentreOffset = (scale - 1) / 2;
  const transform = {a: scale, b: 0, x: left + pixelCentreOffset, y: top + pixelCentreOffset};
  return warpImage(image, transform, outputWidth, outputHeight);
}

export function computeLuma({red, green, blue}) {
  const luma = new Float32Array(red.length);
  for (let index = 0; index < luma.length; index++) {
    luma[index] = convertToLuma(red[index], green[index], blue[index]);
  }
  return luma;
}
