import {computeQuantile, computeVariance} from '../arithmetic.js';
import {ALIGNED_FACE_SIDE} from './alignFace.js';
import {computeCentre} from './boxes.js';
import {computeCentroid} from './fitSimilarityTransform.js';
import {computeLuma} from './warpImage.js';

// Eyebrows to mouth in the aligned face: no hair and no background.
const INNER_FACE = {left: 24, top: 36, side: 64};

// The back of a head can be detected with less.
const MIN_SECOND_FACE_CONFIDENCE = 0.9;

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
    highlightLuma: computeQuantile(lumaValues, 0.95),
    medianLuma: computeQuantile(lumaValues, 0.5),
    // The division makes sharpness independent of exposure and skin tone.
    sharpness: computeVariance(laplacianValues) / Math.max(computeVariance(lumaValues), 1),
  };
}

/** The nose tip's distance from the face's midline, in eye distances: 0 when frontal. */
function measureYaw([leftEye, rightEye, nose, ...mouthCorners]) {
  const centre = computeCentroid([leftEye, rightEye, ...mouthCorners]);
  const axisX = rightEye.x - leftEye.x;
  const axisY = rightEye.y - leftEye.y;
  const projection = (nose.x - centre.x) * axisX + (nose.y - centre.y) * axisY;
  return Math.abs(projection) / (axisX ** 2 + axisY ** 2);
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
    yawRatio: measureYaw(keypoints),
    ...measureInnerFace(alignedFace),
  };
}
