import {CAPTURE_FRAME_COUNT} from '@portico/domain/face';

const CHECKS = [
  {key: 'light', issues: ['too_dark', 'too_bright']},
  {key: 'distance', issues: ['too_far', 'too_near']},
  {key: 'oneFace', issues: ['several_faces']},
];

const CHECK_APPEARANCES = {
  pending: {tone: 'neutral', icon: 'circle-outline'},
  passed: {tone: 'success', icon: 'check-circle'},
  failed: {tone: 'warning', icon: 'alert-circle'},
};

function getCheckStatus(check, issues) {
  if (issues?.some(issue => check.issues.includes(issue))) return 'failed';
  return !issues || issues.includes('no_face') ? 'pending' : 'passed';
}

function describeCheck(t, check, issues) {
  const status = getCheckStatus(check, issues);
  const label = t(`face.capture.checks.${check.key}`);
  const accessibilityLabel = t(`face.capture.checkStatuses.${status}`, {label});
  return {key: check.key, label, accessibilityLabel, ...CHECK_APPEARANCES[status]};
}

function describeHint(t, {phase, issues, frames, isFrameRequested}, isVisible) {
  const getTexts = key => ({title: t(`${key}.title`), message: t(`${key}.message`)});
  if (phase !== 'scanning') return {...getTexts('face.capture.verifying'), progress: 1};
  if (!isVisible) return {...getTexts('face.capture.paused'), progress: 0};
  if (!issues) return {...getTexts('face.capture.starting'), progress: 0};
  if (issues.length > 0) return {...getTexts(`face.capture.hints.${issues[0]}`), progress: 0};

  const frameNumber = frames.length + (isFrameRequested ? 1 : 0);
  const texts = getTexts('face.capture.holdStill');
  const frameText = t('face.capture.takingPhoto', {
    number: frameNumber,
    total: CAPTURE_FRAME_COUNT,
  });
  return {
    title: texts.title,
    message: frameNumber > 0 ? frameText : texts.message,
    progress: frameNumber / CAPTURE_FRAME_COUNT,
  };
}

/** What is drawn over the preview: the hint, the ring's progress from 0 to 1, and the checks. */
export function describeGuidance(t, state, isVisible) {
  return {
    ...describeHint(t, state, isVisible),
    isVerifying: state.phase !== 'scanning',
    checks: CHECKS.map(check => describeCheck(t, check, state.issues)),
  };
}
