import {CAMERA_TYPES} from '@portico/domain/face';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {createFace, createMeasurement} from '../../../../test/faces/faceMeasurements.js';
import {assessCapture} from './assessCapture.js';
import {LIVENESS_SETTINGS} from './livenessSettings.js';

const UNCERTAIN_VERDICT = {liveness: 'poor_quality', qualityIssue: 'uncertain'};

const cameraTypeArbitrary = fc.constantFrom(...CAMERA_TYPES);
const logitArbitrary = fc.integer({min: -150, max: 150}).map(tenths => tenths / 10);

function decideCapture(fields, cameraType = 'phone') {
  return assessCapture(createMeasurement(fields), LIVENESS_SETTINGS[cameraType]).verdict;
}

function decideWithThirdFace(faceFields, cameraType) {
  return decideCapture({faces: [createFace(), createFace(), createFace(faceFields)]}, cameraType);
}

describe('liveness', () => {
  test.each([
    ['phone', 3, {liveness: 'live'}],
    ['phone', 2.9, UNCERTAIN_VERDICT],
    ['phone', -1, UNCERTAIN_VERDICT],
    ['phone', -1.1, {liveness: 'spoof'}],
    ['webcam', -5, {liveness: 'live'}],
    ['webcam', -5.1, UNCERTAIN_VERDICT],
    ['webcam', -8.1, {liveness: 'spoof'}],
  ])('decides a %s logit of %f as %o', (cameraType, networkLogit, expectedVerdict) => {
    expect(decideCapture({networkLogit}, cameraType)).toMatchObject(expectedVerdict);
  });

  test('is live exactly when livenessScore is at least 0.5', () => {
    fc.assert(
      fc.property(logitArbitrary, cameraTypeArbitrary, (networkLogit, cameraType) => {
        const {liveness, livenessScore} = decideCapture({networkLogit}, cameraType);

        expect(liveness === 'live').toBe(livenessScore >= 0.5);
      }),
    );
  });

  test.each(CAMERA_TYPES)(
    'does not let two live frames outvote a spoof frame on a %s',
    cameraType => {
      const networkLogit = LIVENESS_SETTINGS[cameraType].spoofThreshold - 0.1;

      expect(decideWithThirdFace({networkLogit}, cameraType).liveness).not.toBe('live');
    },
  );

  test('never raises livenessScore for a cue', () => {
    const cueArbitrary = fc.double({min: 0, max: 5, noNaN: true});
    const cuesArbitrary = fc.record({
      moire: cueArbitrary,
      sharedMotion: cueArbitrary,
      border: cueArbitrary,
    });

    fc.assert(
      fc.property(cuesArbitrary, cameraTypeArbitrary, (cues, cameraType) => {
        expect(decideCapture(cues, cameraType).livenessScore).toBeLessThanOrEqual(
          decideCapture({}, cameraType).livenessScore,
        );
      }),
    );
  });

  test('calls shared motion a spoof on a webcam', () => {
    expect(decideCapture({networkLogit: 0, sharedMotion: 0.8}, 'webcam').liveness).toBe('spoof');
  });

  test('ignores shared motion on a phone', () => {
    expect(decideCapture({networkLogit: 3, sharedMotion: 0.8}).liveness).toBe('live');
  });
});

describe('identity across frames', () => {
  test('calls a frame of a clearly different person a spoof', () => {
    expect(decideWithThirdFace({cosine: 0.2}).spoofReason).toBe('different_people');
  });

  test('is uncertain about a frame that only resembles the others', () => {
    expect(decideWithThirdFace({cosine: 0.35})).toMatchObject(UNCERTAIN_VERDICT);
  });

  test('is uncertain when the differing frame is of poor quality', () => {
    expect(decideWithThirdFace({cosine: 0.2, yawRatio: 0.8})).toMatchObject(UNCERTAIN_VERDICT);
  });

  test('accepts a frame that a slow camera delivered twice', () => {
    expect(decideCapture({fingerprints: ['first', 'first', 'second']}).liveness).toBe('live');
  });
});

describe('quality', () => {
  test('tolerates one blurred frame', () => {
    expect(decideWithThirdFace({sharpness: 0.01}).liveness).toBe('live');
  });

  test('reports the issue of two poor frames instead of a spoof', () => {
    const darkFace = createFace({highlightLuma: 20, networkLogit: -10});

    expect(decideCapture({faces: [darkFace, darkFace, createFace()]}).qualityIssue).toBe(
      'too_dark',
    );
  });
});
