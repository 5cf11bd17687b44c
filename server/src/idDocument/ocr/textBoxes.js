import {computeMean} from '../../face/arithmetic.js';

// A text box is a rotated rectangle: centre (x, y), width along the text, height across it, and
// the direction of the text as a clockwise angle in radians.

const MIN_TEXT_PROBABILITY = 0.3;
const MIN_REGION_PIXELS = 24;
// The detector marks a shrunken core of each line. This is PaddleOCR's ratio for growing it back.
const UNCLIP_RATIO = 1.6;
// The principal axis of a shorter region says nothing about the direction of its text.
const MIN_ELONGATION = 3;
// About 6 degrees.
const MAX_ANGLE_SINE = 0.1;

/** Returns the connected text pixels that include startIndex, and clears them in `mask`. */
function extractConnectedRegion(mask, width, startIndex) {
  const points = [];
  const stack = [startIndex];
  while (stack.length > 0) {
    const index = stack.pop();
    if (!mask[index]) continue;
    mask[index] = 0;
    const x = index % width;
    points.push({x: x + 0.5, y: (index - x) / width + 0.5});
    if (x > 0) stack.push(index - 1);
    if (x < width - 1) stack.push(index + 1);
    stack.push(index - width, index + width);
  }
  return points;
}

/** The rectangle along the principal axis of `points`, grown by UNCLIP_RATIO. */
function fitTextBox(points) {
  const meanX = computeMean(points.map(({x}) => x));
  const meanY = computeMean(points.map(({y}) => y));
  const varianceX = computeMean(points.map(({x}) => (x - meanX) ** 2));
  const varianceY = computeMean(points.map(({y}) => (y - meanY) ** 2));
  const covariance = computeMean(points.map(({x, y}) => (x - meanX) * (y - meanY)));
  const angle = Math.atan2(2 * covariance, varianceX - varianceY) / 2;

  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  const offsets = points.map(({x, y}) => (x - meanX) * cosine + (y - meanY) * sine);
  const start = offsets.reduce((min, offset) => Math.min(min, offset));
  const end = offsets.reduce((max, offset) => Math.max(max, offset));
  const width = end - start + 1;
  const height = points.length / width;
  const growth = (UNCLIP_RATIO * width * height) / (width + height);
  return {
    x: meanX + (cosine * (start + end)) / 2,
    y: meanY + (sine * (start + end)) / 2,
    width: width + growth,
    height: height + growth,
    angle,
  };
}

/** Converts the detector's map of text probabilities, `width` pixels wide, to text boxes. */
export function findTextBoxes(probabilities, width) {
  const mask = probabilities.map(probability => Number(probability > MIN_TEXT_PROBABILITY));
  const boxes = [];
  for (let index = 0; index < mask.length; index++) {
    if (!mask[index]) continue;
    const points = extractConnectedRegion(mask, width, index);
    if (points.length >= MIN_REGION_PIXELS) boxes.push(fitTextBox(points));
  }
  return boxes;
}

export function isElongated(box) {
  return box.width >= MIN_ELONGATION * box.height;
}

/** The largest group of nearly parallel boxes, longest first. It leaves out diagonal overprints. */
export function findParallelBoxes(boxes) {
  const lines = boxes.filter(isElongated).sort((first, second) => second.width - first.width);
  const sumLengths = group => group.reduce((sum, box) => sum + box.width / box.height, 0);
  return lines
    .map(({angle}) => lines.filter(box => Math.abs(Math.sin(box.angle - angle)) < MAX_ANGLE_SINE))
    .reduce((best, group) => (sumLengths(group) > sumLengths(best) ? group : best), []);
}

/** The axis-aligned edges of a nearly horizontal box. */
export function getEdges({x, y, width, height}) {
  return {left: x - width / 2, right: x + width / 2, top: y - height / 2, bottom: y + height / 2};
}
