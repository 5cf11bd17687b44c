import {expect, test} from 'vitest';
import {createEmbedding} from '../../../test/faces/faceMeasurements.js';
import {findDuplicateFace} from './findDuplicateFace.js';
import {encodeTemplate} from './template.js';

function createCandidate(cosine) {
  return {
    template: encodeTemplate({
      cameraType: 'phone',
      networkLogit: 8,
      embedding: createEmbedding(cosine),
    }),
  };
}

const {template} = createCandidate(1);

test('returns the most similar of several duplicates', () => {
  const candidates = [0.1, 0.7, 0.9, 0.8].map(createCandidate);

  expect(findDuplicateFace(template, candidates).candidate).toBe(candidates[2]);
});

test('returns null for a candidate that would only just pass a check', () => {
  expect(findDuplicateFace(template, [createCandidate(0.58)])).toBeNull();
});

test('returns null without candidates', () => {
  expect(findDuplicateFace(template, [])).toBeNull();
});

test('skips a template of another model', () => {
  const candidate = createCandidate(1);
  candidate.template.write('other');

  expect(findDuplicateFace(template, [candidate])).toBeNull();
});
