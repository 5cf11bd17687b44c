import {fitSimilarityTransform} from './fitSimilarityTransform.js';
import {computeLuma, warpImage} from './warpImage.js';

export const ALIGNED_FACE_SIDE = 112;

// The ArcFace positions of the eyes, nose tip and mouth corners.
const REFERENCE_KEYPOINTS = [
  {x: 38.2946, y: 51.6963},
  {x: 73.5318, y: 51.5014},
  {x: 56.0252, y: 71.7366},
  {x: 41.5493, y: 92.3655},
  {x: 70.7299, y: 92.2041},
];

export function alignFace(image, keypoints) {
  const transform = fitSimilarityTransform(REFERENCE_KEYPOINTS, keypoints);
  const planes = warpImage(image, transform, ALIGNED_FACE_SIDE);
  return {bgr: planes.bgr, luma: computeLuma(planes)};
}
