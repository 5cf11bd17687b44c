import {expect, test} from 'vitest';
import {LIVENESS_SETTINGS} from './livenessSettings.js';
import {selectLivenessPolicy} from './selectLivenessPolicy.js';

const {phone, webcam} = LIVENESS_SETTINGS;

test('applies the declared webcam while enrolling', () => {
  expect(selectLivenessPolicy({cameraType: 'webcam'})).toEqual(webcam);
});

test.each([
  [-4, webcam.liveThreshold],
  [3, webcam.liveThreshold],
  [6, -1],
  [9, phone.liveThreshold],
  [15, phone.liveThreshold],
])(
  'gives a declared webcam enrolled at logit %i the liveThreshold %i',
  (networkLogit, expectedThreshold) => {
    const policy = selectLivenessPolicy({cameraType: 'webcam', enrolment: {networkLogit}});

    expect(policy.liveThreshold).toBe(expectedThreshold);
  },
);

test('ignores the enrolment on an approved webcam', () => {
  const camera = {cameraType: 'webcam', enrolment: {networkLogit: 10}, isCameraApproved: true};

  expect(selectLivenessPolicy(camera)).toEqual(webcam);
});

test('keeps a phone strict for a person enrolled with a low logit', () => {
  expect(selectLivenessPolicy({cameraType: 'phone', enrolment: {networkLogit: -4}})).toEqual(phone);
});
