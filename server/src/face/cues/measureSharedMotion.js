import {computeCentroid} from '../image/fitSimilarityTransform.js';
import {computeMean} from '../arithmetic.js';
import {convertToFaceSizes, sampleSurroundings, SURROUNDINGS_SIDE} from './surroundings.js';

const MIN_LUMA_DIFFERENCE = 8;
// Keeps a plain wall, which gives few votes of either kind, near 0.
const PRIOR_STATIC_VOTE_COUNT = 30;
// Below this share of static votes the camera itself moved, and the cue fades out.
const MIN_STATIC_SHARE = 0.1;

/** `x` and `y` are offsets from the face's centre, in face sizes. */
function classifyRegion(x, y) {
  if ((x / 0.75) ** 2 + (y + 0.1) ** 2 <= 1) {
    return 'head';
  }
  const isAboveShoulders = y < 0.45;
  return isAboveShoulders && Math.abs(x) < 1.3 ? 'near' : 'far';
}

const REGION_BY_PIXEL = Array.from({length: SURROUNDINGS_SIDE ** 2}, (_value, index) =>
  classifyRegion(
    convertToFaceSizes(index % SURROUNDINGS_SIDE),
    convertToFaceSizes(Math.floor(index / SURROUNDINGS_SIDE)),
  ),
);

/** Each pixel votes for whichever explains it clearly better: no motion, or the face's motion. */
function countVotes(view, nextView) {
  const from = computeCentroid(view.keypoints);
  const to = computeCentroid(nextView.keypoints);
  const before = sampleSurroundings(view.image, view.box);
  const afterStatic = sampleSurroundings(nextView.image, view.box);
  const afterMoving = sampleSurroundings(nextView.image, view.box, {
    x: to.x - from.x,
    y: to.y - from.y,
  });

  const votes = {
    head: {static: 0, moving: 0},
    near: {static: 0, moving: 0},
    far: {static: 0, moving: 0},
  };
  for (let index = 0; index < before.length; index++) {
    const staticError = Math.abs(before[index] - afterStatic[index]);
    const movingError = Math.abs(before[index] - afterMoving[index]);
    if (staticError > 2 * movingError + MIN_LUMA_DIFFERENCE) {
      votes[REGION_BY_PIXEL[index]].moving++;
    } else if (movingError > 2 * staticError + MIN_LUMA_DIFFERENCE) {
      votes[REGION_BY_PIXEL[index]].static++;
    }
  }
  return votes;
}

function measureFramePair(view, nextView) {
  const {near, far} = countVotes(view, nextView);
  const staticCount = near.static + far.static;
  const staticShare = staticCount / (staticCount + near.moving + far.moving + 1);
  const movingShare = near.moving / (near.moving + near.static + PRIOR_STATIC_VOTE_COUNT);
  return movingShare * Math.min(staticShare / MIN_STATIC_SHARE, 1);
}

/**
 * Before a fixed camera, a head moves alone, whereas a held photo or phone carries its
 * background along. Returns the share of the head's background that moves with the face, 0..1.
 * `views` holds `{image, box, keypoints}` for each frame.
 */
export function measureSharedMotion(views) {
  return computeMean(
    views.map((view, index) => measureFramePair(view, views[(index + 1) % views.length])),
  );
}
