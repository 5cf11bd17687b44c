// Exposure is judged by the brightest 5% and by clipping, not by the average, and sharpness is
// relative to contrast, so that skin tone does not decide.
const isTooDark = ({highlightLuma}) => highlightLuma < 40;
const isTooBright = ({medianLuma}) => medianLuma > 245;
const isTurnedAway = ({yawRatio, pitchRatio}) => yawRatio > 0.45 || pitchRatio > 0.4;

// Alignment shrinks a large face and its blur with it, so the limit grows with the face.
const isBlurred = ({sharpness, faceHeightPx}) => sharpness < 0.02 * Math.max(faceHeightPx / 200, 1);

// In order of precedence.
const QUALITY_RULES = [
  {issue: 'several_faces', isViolated: ({secondFaceRatio}) => secondFaceRatio > 0.6},
  {issue: 'too_far', isViolated: ({faceHeightPx}) => faceHeightPx < 90},
  {issue: 'too_near', isViolated: ({faceSizeRatio}) => faceSizeRatio > 0.9},
  {issue: 'off_centre', isViolated: ({centreOffsetRatio}) => centreOffsetRatio > 0.3},
  {issue: 'too_dark', isViolated: isTooDark},
  {issue: 'too_bright', isViolated: isTooBright},
  {issue: 'blurred', isViolated: isBlurred},
  {issue: 'turned_away', isViolated: isTurnedAway},
];

/** Returns the first issue that at least `minFrameCount` of the faces have, or null. */
export function findQualityIssue(faces, minFrameCount) {
  const violatedRule = QUALITY_RULES.find(
    ({isViolated}) => faces.filter(face => isViolated(face.quality)).length >= minFrameCount,
  );
  return violatedRule?.issue ?? null;
}

/** Poor exposure hides a face from the detector, and is then the more useful reason to give. */
export function getMissingFaceIssue(exposure) {
  if (isTooDark(exposure)) {
    return 'too_dark';
  }
  return isTooBright(exposure) ? 'too_bright' : 'no_face';
}
