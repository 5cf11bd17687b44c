import {clamp, interpolate} from '../arithmetic.js';
import {LIVENESS_SETTINGS} from './livenessSettings.js';

// An enrolment this far above the phone's liveThreshold needs none of the webcam's leniency.
const LENIENCY_RANGE = 6;

/**
 * Returns the thresholds and cue weights for one capture. The person declares `webcam` and may
 * lie, so its thresholds rise toward the phone's as the enrolment's own logit does, unless an
 * admin approved the camera. `enrolment` is absent while enrolling.
 */
export function selectLivenessPolicy(
  {cameraType, enrolment, isCameraApproved},
  settings = LIVENESS_SETTINGS,
) {
  if (cameraType === 'phone' || !enrolment || isCameraApproved) {
    return settings[cameraType];
  }
  const {phone, webcam} = settings;
  const strictness = clamp((enrolment.networkLogit - phone.liveThreshold) / LENIENCY_RANGE, 0, 1);
  return {
    liveThreshold: interpolate(webcam.liveThreshold, phone.liveThreshold, strictness),
    spoofThreshold: interpolate(webcam.spoofThreshold, phone.spoofThreshold, strictness),
    cueWeights: webcam.cueWeights,
  };
}
