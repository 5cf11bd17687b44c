export const CAMERA_TYPES = ['phone', 'webcam'];

const THRESHOLDS = {phone: {live: 4, spoof: 0}, webcam: {live: -2, spoof: -4}};

export function selectLivenessThresholds({cameraType, enrolment, isCameraApproved}) {
  const {live, spoof} = THRESHOLDS[cameraType];
  if (!enrolment || isCameraApproved) {
    return {live, spoof};
  }
  return {
    live: Math.max(live, Math.min(enrolment.livenessLogit - 4, THRESHOLDS.phone.live)),
    spoof,
  };
}
