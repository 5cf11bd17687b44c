import {computeVariance} from '../arithmetic.js';
import {ALIGNED_FACE_SIDE} from './alignFace.js';
import {computeCentre} from './boxes.js';
import {computeCentroid} from './fitSimilarityTransform.js';
import {INNER_FACE_INDEXES} from './innerFace.js';
import {sampleLuma} from './sampleLuma.js';

const EXPOSURE_SAMPLE_SIDE = 64;

// The back of a head can be detected with less.
const MIN_SECOND_FACE_CONFIDENCE = 0.9;

function measureExposure(lumaValues) {
  const sortedValues = new Uint8ClampedArray(lumaValues).sort();
  const readQuantile = fraction => sortedValues[Math.floor(fraction * sortedValues.length)];
  return {highlightLuma: readQuantile(0.95), medianLuma: readQuantile(0.5)};
}

/** The exposure of the middle of the frame, where a face is expected. */
export function measureFrameExposure(image) {
  const centre = {x: image.width / 2, y: image.height / 2};
  const side = Math.min(image.width, image.height) / 2;
  return measureExposure(sampleLuma(image, {centre, side}, EXPOSURE_SAMPLE_SIDE));
}

function computeLaplacian(luma, index) {
  const horizontalSum = luma[index - 1] + luma[index + 1];
  const verticalSum = luma[index - ALIGNED_FACE_SIDE] + luma[index + ALIGNED_FACE_SIDE];
  return horizontalSum + verticalSum - 4 * luma[index];
}

function measureInnerFace({luma}) {
  const lumaValues = INNER_FACE_INDEXES.map(index => luma[index]);
  const laplacianValues = INNER_FACE_INDEXES.map(index => computeLaplacian(luma, index));
  return {
    ...measureExposure(lumaValues),
    // The division makes sharpness independent of exposure and skin tone.
    sharpness: computeVariance(laplacianValues) / Math.max(computeVariance(lumaValues), 1),
  };
}

/** The distance of `point` from `origin` along the line `from`-`to`, in lengths of that line. */
function measureOffsetAlong(point, origin, from, to) {
  const axisX = to.x - from.x;
  const axisY = to.y - from.y;
  const projection = (point.x - origin.x) * axisX + (point.y - origin.y) * axisY;
  return Math.abs(projection) / (axisX ** 2 + axisY ** 2);
}

/** How far the nose tip is from the middle of the eyes and mouth: 0 when facing the camera. */
function measurePose([leftEye, rightEye, nose, ...mouthCorners]) {
  const eyes = computeCentroid([leftEye, rightEye]);
  const mouth = computeCentroid(mouthCorners);
  const middle = computeCentroid([eyes, mouth]);
  return {
    yawRatio: measureOffsetAlong(nose, middle, leftEye, rightEye),
    pitchRatio: measureOffsetAlong(nose, middle, eyes, mouth),
  };
}

/** Measures what the quality gate judges. `secondBox` is the next largest face, if any. */
export function measureQuality({image, box, secondBox, keypoints}, alignedFace) {
  const centre = computeCentre(box);
  return {
    secondFaceRatio:
      secondBox?.confidence >= MIN_SECOND_FACE_CONFIDENCE ? secondBox.height / box.height : 0,
    faceHeightPx: box.height,
    faceSizeRatio: Math.max(box.width / image.width, box.height / image.height),
    centreOffsetRatio: Math.max(
      Math.abs(centre.x / image.width - 0.5),
      Math.abs(centre.y / image.height - 0.5),
    ),
    ...measurePose(keypoints),
    ...measureInnerFace(alignedFace),
  };
}
