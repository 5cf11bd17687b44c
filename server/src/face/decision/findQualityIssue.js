const QUALITY_RULES = [
  {issue: 'several_faces', isViolated: quality => quality.secondFaceRatio > 0.6},
  {issue: 'too_far', isViolated: quality => quality.faceHeightPx < 80},
  {issue: 'too_near', isViolated: quality => quality.faceSizeRatio > 0.9},
  {issue: 'off_centre', isViolated: quality => quality.centreOffsetRatio > 0.3},
  {issue: 'too_dark', isViolated: quality => quality.highlightLuma < 25},
  {issue: 'too_bright', isViolated: quality => quality.medianLuma > 245},
  {issue: 'turned_away', isViolated: quality => quality.yawRatio > 0.5},
  {issue: 'blurred', isViolated: quality => quality.sharpness < 0.02},
];

export const QUALITY_ISSUES = ['no_face', ...QUALITY_RULES.map(({issue}) => issue), 'uncertain'];

export function findQualityIssue({face}) {
  if (!face) {
    return 'no_face';
  }
  return QUALITY_RULES.find(({isViolated}) => isViolated(face.quality))?.issue ?? null;
}
