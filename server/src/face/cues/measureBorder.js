import {computeMean} from '../arithmetic.js';
import {convertToFaceSizes, sampleSurroundings, SURROUNDINGS_SIDE} from './surroundings.js';

const MIN_LUMA_STEP = 10;
// Tilts of up to 14 degrees either way.
const SLOPES = Array.from({length: 17}, (_value, index) => (index - 8) / 32);

const INDEXES = Array.from({length: SURROUNDINGS_SIDE}, (_value, index) => index);
const LINE_POSITIONS = INDEXES.filter(
  index => index % 2 === 0 && Math.abs(convertToFaceSizes(index)) < 1.1,
);

// A stride is an index step along or across a line. minOffset, in face sizes, skips the face.
const VERTICAL = {alongStride: SURROUNDINGS_SIDE, acrossStride: 1, minOffset: 0.5};
const HORIZONTAL = {alongStride: 1, acrossStride: SURROUNDINGS_SIDE, minOffset: 0.65};

function findEdgePoints(luma, {alongStride, acrossStride}) {
  const edgePoints = [];
  for (const along of LINE_POSITIONS) {
    for (let across = 1; across < SURROUNDINGS_SIDE - 1; across++) {
      const index = along * alongStride + across * acrossStride;
      const acrossStep = luma[index + acrossStride] - luma[index - acrossStride];
      const alongStep = luma[index + alongStride] - luma[index - alongStride];
      if (Math.abs(acrossStep) > Math.max(MIN_LUMA_STEP, 2 * Math.abs(alongStep))) {
        edgePoints.push({along, across, sign: Math.sign(acrossStep)});
      }
    }
  }
  return edgePoints;
}

/** A Hough transform. Votes are signed, so texture cancels out and a straight edge adds up. */
function measureOppositeSides(luma, direction) {
  const edgePoints = findEdgePoints(luma, direction);
  const coverages = [0, 0];
  for (const slope of SLOPES) {
    const votes = new Int32Array(SURROUNDINGS_SIDE);
    for (const {along, across, sign} of edgePoints) {
      const intercept = across - Math.round(slope * (along - SURROUNDINGS_SIDE / 2));
      if (intercept >= 0 && intercept < SURROUNDINGS_SIDE) {
        votes[intercept] += sign;
      }
    }
    votes.forEach((voteSum, intercept) => {
      const offset = convertToFaceSizes(intercept);
      if (Math.abs(offset) > direction.minOffset) {
        const sideIndex = offset < 0 ? 0 : 1;
        coverages[sideIndex] = Math.max(
          coverages[sideIndex],
          Math.abs(voteSum) / LINE_POSITIONS.length,
        );
      }
    });
  }
  return coverages;
}

/**
 * How completely straight edges, such as those of a phone or a print, enclose the face on its
 * four sides, 0..1. `views` holds `{image, box}` for each frame.
 */
export function measureBorder(views) {
  const coverages = views.flatMap(({image, box}) => {
    const luma = sampleSurroundings(image, box);
    return [...measureOppositeSides(luma, VERTICAL), ...measureOppositeSides(luma, HORIZONTAL)];
  });
  return computeMean(coverages);
}
