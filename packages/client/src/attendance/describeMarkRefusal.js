import {describeFailure} from '../capture/describeFailure.js';
import {formatDistance} from '../format/index.js';

// A null illustration draws the refusal as a failed result.
const REFUSAL_ILLUSTRATIONS = {
  CHECK_OUT_TOO_EARLY: 'clock',
  LOCATION_DENIED: 'site',
  LOCATION_INACCURATE: 'site',
  LOCATION_MOCKED: null,
  LOCATION_UNAVAILABLE: 'site',
  NO_SHIFT_TO_END: null,
  OUTSIDE_GEOFENCE: null,
};
const ENROLMENT_CODES = ['CONSENT_REQUIRED', 'FACE_NOT_ENROLLED'];

/** Whether an attendance rule refused the mark, so that another capture alone cannot succeed. */
export function isAttendanceRefusal({code}) {
  return code in REFUSAL_ILLUSTRATIONS;
}

function describeAttendanceRefusal(t, {code, details}) {
  const hasNoSite = code === 'OUTSIDE_GEOFENCE' && !details.siteName;
  const key = `attendance.mark.refusals.${hasNoSite ? 'NO_SITE' : code}`;
  return {
    code,
    hasNoSite,
    status: 'failure',
    illustration: REFUSAL_ILLUSTRATIONS[code],
    title: t(`${key}.title`),
    message: t(`${key}.message`, {
      count: details.waitMinutes,
      siteName: details.siteName,
      distance: details.distanceM && formatDistance(details.distanceM),
      accuracy: details.accuracyM && formatDistance(details.accuracyM),
    }),
    canRetry: code !== 'CHECK_OUT_TOO_EARLY',
  };
}

/** An outcome with `nextAction`, which is retry, enrol or close, and that action's label. */
export function describeMarkRefusal(translators, error) {
  const {t} = translators;
  const refusal = isAttendanceRefusal(error)
    ? describeAttendanceRefusal(t, error)
    : describeFailure(translators, error, {offlineMessage: t('attendance.mark.offline')});

  if (ENROLMENT_CODES.includes(error.code)) {
    return {
      ...refusal,
      illustration: 'face',
      message: t(`attendance.mark.refusals.${error.code}.message`),
      nextAction: 'enrol',
      actionLabel: t('common.continue'),
    };
  }
  return refusal.canRetry
    ? {...refusal, nextAction: 'retry', actionLabel: t('common.retry')}
    : {...refusal, nextAction: 'close', actionLabel: t('common.done')};
}
