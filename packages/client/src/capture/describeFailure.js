import {isConnectionError} from '../api/index.js';

const CAMERA_CODES = [
  'CAMERA_BUSY',
  'CAMERA_DENIED',
  'CAMERA_FAILED',
  'CAMERA_INSECURE',
  'CAMERA_MISSING',
  'FACE_TIMEOUT',
];

/** The server refuses the account, not the frames, so another capture cannot succeed. */
const ACCOUNT_REFUSAL_CODES = [
  'CONSENT_REQUIRED',
  'ENROLMENT_HELD',
  'ENROLMENT_LIMIT_REACHED',
  'FACE_LOCKED',
  'FACE_NOT_ENROLLED',
  'FACE_RESET_REQUIRED',
];

function describeReason({t, getErrorText}, error) {
  if (error.code === 'POOR_QUALITY') {
    const key = `face.qualityIssues.${error.details.qualityIssue ?? 'uncertain'}`;
    return {title: t(`${key}.title`), message: t(`${key}.message`)};
  }
  const title = t([`face.failureTitles.${error.code}`, 'face.failureTitles.default']);
  return {title, message: getErrorText(error)};
}

function describeRemainingAttempts(t, count, isEnrolment) {
  if (count === undefined) return null;
  const key = isEnrolment ? 'face.enrolmentTries' : 'face.checkTries';
  return count === 0
    ? {tone: 'danger', icon: 'lock-outline', message: t(`${key}.exhausted`)}
    : {tone: 'warning', icon: 'refresh', message: t(`${key}.remaining`, {count})};
}

/**
 * Returns `{code, title, message, illustration, notice, canRetry}`. A failure of the device has an
 * illustration; a refusal by the server has none and is drawn as a result.
 */
export function describeFailure(translators, error, {isEnrolment, offlineMessage}) {
  const {t} = translators;
  const {code, details} = error;
  if (isConnectionError(error)) {
    // After a timeout the request may have been handled, which offlineMessage would deny.
    const texts =
      code === 'TIMEOUT'
        ? {title: t('face.timeout.title'), message: t('face.timeout.message')}
        : {title: offlineMessage ?? t('common.offline.title'), message: t('face.offline')};
    return {code, ...texts, illustration: 'offline', notice: null, canRetry: true};
  }
  return {
    code,
    status: 'failure',
    ...describeReason(translators, error),
    illustration: CAMERA_CODES.includes(code) ? 'camera' : null,
    notice: describeRemainingAttempts(t, details?.remainingAttempts, isEnrolment),
    canRetry: details?.remainingAttempts !== 0 && !ACCOUNT_REFUSAL_CODES.includes(code),
  };
}
