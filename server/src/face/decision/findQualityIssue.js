// In order of precedence. Exposure is judged by the face's brightest 5% and by clipping, not by
// its average, and sharpness is relative to contrast, so that skin tone does not decide.
const QUALITY_RULES = [
  {issue: 'several_faces', isViolated: quality => quality.secondFaceRatio > 0.6},
  {issue: 'too_far', isViolated: quality => quality.faceHeightPx < 90},
  {issue: 'too_near', isViolated: quality => quality.faceSizeRatio > 0.9},
  {issue: 'off_centre', isViolated: quality => quality.centreOffsetRatio > 0.3},
  {issue: 'too_dark', isViolated: quality => quality.highlightLuma < 40},
  {issue: 'too_bright', isViolated: quality => quality.medianLuma > 245},
  {issue: 'turned_away', isViolated: quality => quality.yawRatio > 0.45},
  {issue: 'blurred', isViolated: quality => quality.sharpness < 0.02},
];

export const QUALITY_ISSUES = ['no_face', ...QUALITY_RULES.map(({issue}) => issue), 'uncertain'];

/** Returns the first issue that at least `minFrameCount` of the faces have, or null. */
export function findQualityIssue(faces, minFrameCount) {
  const violatedRule = QUALITY_RULES.find(
    ({isViolated}) => faces.filter(face => isViolated(face.quality)).length >= minFrameCount,
  );
  return violatedRule?.issue ?? null;
}
