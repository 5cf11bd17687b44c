import {computeCentre} from '../image/boxes.js';
import {computeCentroid} from '../image/fitSimilarityTransform.js';
import {computeLuma, cropImage} from '../image/warpImage.js';

const INPUT_SIDE = 64;

// Indexes into the 68-point iBUG layout.
const LANDMARK_INDEXES_BY_KEYPOINT = [[37, 38, 40, 41], [43, 44, 46, 47], [30], [48, 60], [54, 64]];

/** Returns five image points: left eye, right eye, nose tip, left and right mouth corner. */
export async function locateKeypoints(models, image, box) {
  const side = box.height;
  const square = {left: computeCentre(box).x - side / 2, top: box.top, width: side};
  const luma = computeLuma(cropImage(image, square, INPUT_SIDE));
  const {output} = await models.landmarks.run(luma.map(value => value / 256));

  const readLandmark = index => ({
    x: square.left + output.data[2 * index] * side,
    y: square.top + output.data[2 * index + 1] * side,
  });
  return LANDMARK_INDEXES_BY_KEYPOINT.map(indexes => computeCentroid(indexes.map(readLandmark)));
}
