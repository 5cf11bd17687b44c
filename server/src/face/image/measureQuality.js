import {computeVariance} from '../arithmetic.js';
import {ALIGNED_FACE_SIDE} from './alignFace.js';
import {computeCentre} from './boxes.js';
import {computeCentroid} from './fitSimilarityTransform.js';
import {sampleLuma} from './sampleLuma.js';
import {computeLuma} from './warpImage.js';

// Eyebrows to mouth in the aligned face: no hair and no background.
const INNER_FACE = {left: 24, top: 36, side: 64};

// The back of a head can be detected with less.
const MIN_SECOND_FACE_CONFIDENCE = 0.9;

function measureExposure(lumaValues) {
  const sortedValues = Uint8ClampedArray.from(lumaValues).sort();
  const readQuantile = fraction => sortedValues[Math.floor(fraction * sortedValues.length)];
  return {highlightLuma: readQuantile(0.95), medianLuma: readQuantile(0.5)};
}

/** The exposure of the middle of the frame, where a face is expected. */
export function measureFrameExposure(image) {
  const centre = {x: image.width / 2, y: image.height / 2};
  const side = Math.min(image.width, image.height) / 2;
  return measureExposure(sampleLuma(image, {centre, side}, INNER_FACE.side));
}

function measureInnerFace(alignedFace) {
  const luma = computeLuma(alignedFace);
  const lumaValues = [];
  const laplacianValues = [];
  for (let row = INNER_FACE.top; row < INNER_FACE.top + INNER_FACE.side; row++) {
    for (let column = INNER_FACE.left; column < INNER_FACE.left + INNER_FACE.side; column++) {
      const index = row * ALIGNED_FACE_SIDE + column;
      const neighbourSum =
        luma[index - 1] +
        luma[index + 1] +
        luma[index - ALIGNED_FACE_SIDE] +
        luma[index + ALIGNED_FACE_SIDE];
      lumaValues.push(luma[index]);
      laplacianValues.push(neighbourSum - 4 * luma[index]);
    }
  }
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
