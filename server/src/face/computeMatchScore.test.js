import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {createEmbedding} from '../../../test/faces/faceMeasurements.js';
import {computeCaptureMatchScore, computeMatchScore, MATCH_THRESHOLD} from './computeMatchScore.js';

describe.each([
  ['computeMatchScore', computeMatchScore, 0.42],
  ['computeCaptureMatchScore', computeCaptureMatchScore, 0.55],
])('%s', (_name, computeScore, thresholdCosine) => {
  const scoreCosine = cosine => computeScore(createEmbedding(1), createEmbedding(cosine));

  test.each([
    [-1, 0],
    [0, 0],
    [thresholdCosine, MATCH_THRESHOLD],
    [1, 1],
  ])('maps cosine %f to %f', (cosine, expectedScore) => {
    expect(scoreCosine(cosine)).toBeCloseTo(expectedScore, 5);
  });

  test('increases with a positive cosine', () => {
    fc.assert(
      fc.property(fc.integer({min: 0, max: 999}), thousandths => {
        expect(scoreCosine((thousandths + 1) / 1000)).toBeGreaterThan(
          scoreCosine(thousandths / 1000),
        );
      }),
    );
  });
});
