import fc from 'fast-check';
import {expect, test} from 'vitest';
import {findQualityIssue} from '../../../../server/src/face/decision/findQualityIssue.js';
import {createFace, createObservation} from '../../../../test/factories/observations.js';
import {findFramingIssues} from './findFramingIssues.js';

const faceArbitrary = fc.record({
  centreX: fc.integer({min: 60, max: 580}),
  centreY: fc.integer({min: 40, max: 440}),
  size: fc.integer({min: 20, max: 480}),
  luma: fc.integer({min: 0, max: 255}),
});

test.each([
  [[], {}],
  [['too_far'], {size: 40}],
  [['too_near'], {size: 470}],
  [['off_centre'], {centreX: 60}],
  [['too_dark'], {luma: 10}],
  [['too_bright'], {luma: 255}],
  [['too_far', 'too_dark'], {size: 40, luma: 10}],
])('finds %j for the face %j', (expectedIssues, face) => {
  expect(findFramingIssues(createObservation([createFace(face)]))).toEqual(expectedIssues);
});

test('finds several_faces for two faces of a similar size', () => {
  const faces = [createFace({centreX: 520, size: 190}), createFace()];

  expect(findFramingIssues(createObservation(faces))).toEqual(['several_faces']);
});

test('ignores a small face in the background', () => {
  const faces = [createFace({centreX: 600, size: 50}), createFace()];

  expect(findFramingIssues(createObservation(faces))).toEqual([]);
});

test('names the light first when no face is visible in a dark scene', () => {
  expect(findFramingIssues(createObservation([], 5))).toEqual(['too_dark', 'no_face']);
});

test('judges the light on the face, not on a bright background', () => {
  expect(findFramingIssues(createObservation([createFace({luma: 10})], 255))).toEqual(['too_dark']);
});

test('accepts a dark face that has highlights', () => {
  const face = {...createFace(), lumaSamples: [...Array(90).fill(15), ...Array(10).fill(70)]};

  expect(findFramingIssues(createObservation([face]))).toEqual([]);
});

test('accepts a face as wide as a portrait frame', () => {
  const face = createFace({centreX: 240, centreY: 320, size: 480});

  expect(findFramingIssues({...createObservation([face]), width: 480, height: 640})).toEqual([]);
});

test("finds no issue in a frame that the server's quality gate accepts", () => {
  fc.assert(
    fc.property(faceArbitrary, fc.integer({min: 0, max: 99}), (face, secondFacePercent) => {
      const quality = {
        secondFaceRatio: secondFacePercent / 100,
        faceHeightPx: face.size,
        faceSizeRatio: face.size / 480,
        centreOffsetRatio: Math.max(
          Math.abs(face.centreX / 640 - 0.5),
          Math.abs(face.centreY / 480 - 0.5),
        ),
        highlightLuma: face.luma,
        medianLuma: face.luma,
      };
      fc.pre(findQualityIssue([{quality}], 1) === null);
      const faces = [createFace(face), createFace({size: face.size * quality.secondFaceRatio})];

      expect(findFramingIssues(createObservation(faces))).toEqual([]);
    }),
    {numRuns: 500},
  );
});
