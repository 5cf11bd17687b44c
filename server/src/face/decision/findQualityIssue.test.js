import {expect, test} from 'vitest';
import {createFace} from '../../../../test/faces/faceMeasurements.js';
import {getMissingFaceIssue, findQualityIssue} from './findQualityIssue.js';

function findIssue(quality) {
  return findQualityIssue([createFace(quality)], 1);
}

test.each([
  ['several_faces', 'secondFaceRatio', 0.6, 0.61],
  ['too_far', 'faceHeightPx', 90, 89],
  ['too_near', 'faceSizeRatio', 0.9, 0.91],
  ['off_centre', 'centreOffsetRatio', 0.3, 0.31],
  ['too_dark', 'highlightLuma', 40, 39],
  ['too_bright', 'medianLuma', 245, 246],
  ['blurred', 'sharpness', 0.02, 0.019],
  ['turned_away', 'yawRatio', 0.45, 0.46],
  ['turned_away', 'pitchRatio', 0.4, 0.41],
])('reports %s only once %s passes %f', (issue, field, limit, valuePastLimit) => {
  expect(findIssue({[field]: limit})).toBeNull();
  expect(findIssue({[field]: valuePastLimit})).toBe(issue);
});

test('accepts a dark face that has highlights', () => {
  expect(findIssue({medianLuma: 20, highlightLuma: 55})).toBeNull();
});

test('requires more sharpness of a large face', () => {
  expect(findIssue({sharpness: 0.03, faceHeightPx: 400})).toBe('blurred');
});

test.each([
  [10, 'too_dark'],
  [128, 'no_face'],
  [255, 'too_bright'],
])('explains a missing face at luma %i as %s', (luma, issue) => {
  expect(getMissingFaceIssue({highlightLuma: luma, medianLuma: luma})).toBe(issue);
});
