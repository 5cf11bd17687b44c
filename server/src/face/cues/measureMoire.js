import {computeCentre} from '../image/boxes.js';
import {sampleLuma} from '../image/sampleLuma.js';
import {clamp} from '../arithmetic.js';
import {applyBoxBlur} from './applyBoxBlur.js';
import {computePowerSpectrum} from './computePowerSpectrum.js';

// Frame pixels, unscaled: resampling would destroy the pattern.
const PATCH_SIDE = 256;
const BLUR_RADIUS = 3;
const NOISE_VARIANCE = 2;
const MASK_EDGE_SLOPE = 5;

// Frequencies are in cycles per patch.
const MIN_FREQUENCY = 30;
const JPEG_BLOCK_FREQUENCY = PATCH_SIDE / 8;
const NEIGHBOUR_RADIUS = 10;
const NEIGHBOUR_COUNT = 2 * (NEIGHBOUR_RADIUS - 1);

/** The fine texture of the face alone, so that blinds and striped clothes do not count. */
function extractSkinTexture({image, box}) {
  const centre = computeCentre(box);
  const half = PATCH_SIDE / 2;
  const luma = sampleLuma(image, {centre, side: PATCH_SIDE}, PATCH_SIDE);
  const localMean = applyBoxBlur(luma, PATCH_SIDE, BLUR_RADIUS);
  const squaredDetail = new Float32Array(luma.length);
  for (let index = 0; index < luma.length; index++) {
    squaredDetail[index] = (luma[index] - localMean[index]) ** 2;
  }
  const localVariance = applyBoxBlur(squaredDetail, PATCH_SIDE, BLUR_RADIUS);

  // The mask is the ellipse inscribed in the box.
  const scaleX = 2 / box.width;
  const scaleY = 2 / box.height;
  const texture = new Float32Array(luma.length);
  for (let row = 0; row < PATCH_SIDE; row++) {
    const y = (row - half) * scaleY;
    for (let column = 0; column < PATCH_SIDE; column++) {
      const x = (column - half) * scaleX;
      const mask = clamp((1 - Math.sqrt(x * x + y * y)) * MASK_EDGE_SLOPE, 0, 1);
      const index = row * PATCH_SIDE + column;
      // The division favours smooth skin, where a faint pattern shows, over eyes and hair.
      texture[index] =
        (mask * (luma[index] - localMean[index])) / (localVariance[index] + NOISE_VARIANCE);
    }
  }
  return texture;
}

function sumSpectra([total, ...others]) {
  for (const spectrum of others) {
    for (let x = 0; x < total.length; x++) {
      for (let y = 0; y < PATCH_SIDE; y++) {
        total[x][y] += spectrum[x][y];
      }
    }
  }
  return total;
}

function isJpegHarmonic(frequency) {
  return (frequency + 1) % JPEG_BLOCK_FREQUENCY <= 2;
}

/** Cameras cause peaks too: sensor rows and scaling on the axes, JPEG blocks on a grid. */
function isMoireFrequency(x, y) {
  const absoluteY = Math.min(y, PATCH_SIDE - y);
  const isFine = x * x + absoluteY * absoluteY > MIN_FREQUENCY * MIN_FREQUENCY;
  return isFine && x !== 0 && y !== 0 && !(isJpegHarmonic(x) && isJpegHarmonic(y));
}

function readPower(spectrum, x, y) {
  const wrappedX = (x + PATCH_SIDE) % PATCH_SIDE;
  return wrappedX < spectrum.length
    ? spectrum[wrappedX][(PATCH_SIDE + y) % PATCH_SIDE]
    : spectrum[PATCH_SIDE - wrappedX][(2 * PATCH_SIDE - y) % PATCH_SIDE];
}

/** The larger of the row and column means, because an edge makes a ridge and not a peak. */
function measureBackgroundPower(spectrum, x, y) {
  let rowSum = 0;
  let columnSum = 0;
  // Distance 1 belongs to the peak itself.
  for (let distance = 2; distance <= NEIGHBOUR_RADIUS; distance++) {
    rowSum += readPower(spectrum, x - distance, y) + readPower(spectrum, x + distance, y);
    columnSum += readPower(spectrum, x, y - distance) + readPower(spectrum, x, y + distance);
  }
  return Math.max(rowSum, columnSum, 1) / NEIGHBOUR_COUNT;
}

/** Four of its terms bound the background from below, which rules out most frequencies early. */
function canExceedRatio(spectrum, x, y, ratio) {
  let partialSum = 0;
  for (let distance = 2; distance <= 3; distance++) {
    partialSum += readPower(spectrum, x, y - distance) + readPower(spectrum, x, y + distance);
  }
  return spectrum[x][y] > (ratio * partialSum) / NEIGHBOUR_COUNT;
}

/**
 * A screen's pixel grid interferes with the camera's and lays a periodic pattern over the face.
 * Returns the natural log of the strongest spectral peak over its background: under about 2.3
 * for skin. `views` holds `{image, box}` for each frame.
 */
export function measureMoire(views) {
  const spectrum = sumSpectra(
    views.map(view => computePowerSpectrum(extractSkinTexture(view), PATCH_SIDE)),
  );
  let peakRatio = 1;
  for (let x = 0; x < spectrum.length; x++) {
    for (let y = 0; y < PATCH_SIDE; y++) {
      if (isMoireFrequency(x, y) && canExceedRatio(spectrum, x, y, peakRatio)) {
        peakRatio = Math.max(peakRatio, spectrum[x][y] / measureBackgroundPower(spectrum, x, y));
      }
    }
  }
  return Math.log(peakRatio);
}
