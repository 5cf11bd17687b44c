import {computeMean} from '../arithmetic.js';

export function computeCentroid(points) {
  return {x: computeMean(points.map(({x}) => x)), y: computeMean(points.map(({y}) => y))};
}

/** The least-squares rotation, scale and shift from `fromPoints` to `toPoints`, for `warpImage`. */
export function fitSimilarityTransform(fromPoints, toPoints) {
  const fromCentroid = computeCentroid(fromPoints);
  const toCentroid = computeCentroid(toPoints);
  let dotSum = 0;
  let crossSum = 0;
  let squaredNormSum = 0;
  fromPoints.forEach((fromPoint, index) => {
    const fromX = fromPoint.x - fromCentroid.x;
    const fromY = fromPoint.y - fromCentroid.y;
    const toX = toPoints[index].x - toCentroid.x;
    const toY = toPoints[index].y - toCentroid.y;
    dotSum += fromX * toX + fromY * toY;
    crossSum += fromX * toY - fromY * toX;
    squaredNormSum += fromX ** 2 + fromY ** 2;
  });

  const a = dotSum / squaredNormSum;
  const b = crossSum / squaredNormSum;
  return {
    a,
    b,
    x: toCentroid.x - (a * fromCentroid.x - b * fromCentroid.y),
    y: toCentroid.y - (b * fromCentroid.x + a * fromCentroid.y),
  };
}
