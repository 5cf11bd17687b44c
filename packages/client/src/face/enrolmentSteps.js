import {findEnrolmentRefusal, MAX_DAILY_ENROLMENT_TRIES} from '@portico/domain/face';
import {formatDateTime} from '../format/index.js';
import {getTextVariant, listConsentTerms} from './consentTerms.js';

export const STEPS_BY_REFUSAL_CODE = {
  CONSENT_REQUIRED: 'consent',
  ENROLMENT_HELD: 'held',
  ENROLMENT_LIMIT_REACHED: 'limitReached',
  FACE_LOCKED: 'locked',
  FACE_RESET_REQUIRED: 'resetRequired',
};

const TIP_ICONS = {light: 'white-balance-sunny', uncover: 'glasses', alone: 'account-box-outline'};
const CONFIRMATION_ICONS = {live: 'face-recognition', stored: 'shield-lock-outline'};

/** The step that the account's state leads to, so that enrolment resumes on any device. */
export function getEnrolmentStep({faceStatus, face}, {isReplacingFace}) {
  const isUsable = faceStatus === 'enrolled' && face.consentStatus === 'granted';
  if (isUsable && !isReplacingFace) return 'enrolled';
  const refusal = findEnrolmentRefusal({...face, isLocked: faceStatus === 'locked'});
  const step = STEPS_BY_REFUSAL_CODE[refusal?.code] ?? 'getReady';
  return step === 'resetRequired' && face.isResetRequested ? 'resetRequested' : step;
}

function translateTexts(t, key, values) {
  return {title: t(`${key}.title`), message: t(`${key}.message`, values)};
}

function listPoints(t, key, icons, tone) {
  return Object.entries(icons).map(([name, icon]) => ({
    icon,
    tone,
    ...translateTexts(t, `${key}.${name}`),
  }));
}

const STEP_DESCRIBERS = {
  consent: (t, person) => ({
    title: t(
      person.face.consentStatus === 'outdated'
        ? 'face.consent.outdatedTitle'
        : 'face.consent.title',
    ),
    message: t('face.consent.message'),
    points: listConsentTerms(t, person),
  }),
  getReady: t => ({
    ...translateTexts(t, 'face.getReady'),
    illustration: 'face',
    points: listPoints(t, 'face.getReady', TIP_ICONS, 'primary'),
  }),
  enrolled: (t, person) => ({
    status: 'success',
    title: t('face.outcomes.enrolled.title'),
    message: t(`face.outcomes.enrolled.${getTextVariant(person)}`),
    points: listPoints(t, 'face.outcomes.enrolled', CONFIRMATION_ICONS, 'success'),
  }),
  declined: (t, person) => ({
    illustration: 'approvals',
    title: t('face.outcomes.declined.title'),
    message: t(`face.outcomes.declined.${getTextVariant(person)}`),
  }),
  held: t => ({status: 'pending', ...translateTexts(t, 'face.outcomes.held')}),
  locked: t => ({
    status: 'failure',
    title: t('face.failureTitles.FACE_LOCKED'),
    message: t('errors.FACE_LOCKED'),
  }),
  limitReached: (t, {face}) => ({
    status: 'pending',
    ...translateTexts(t, 'face.outcomes.limitReached', {
      max: MAX_DAILY_ENROLMENT_TRIES,
      time: formatDateTime(face.enrolmentRetryAt),
    }),
  }),
  resetRequired: t => ({
    illustration: 'security',
    ...translateTexts(t, 'face.outcomes.resetRequired'),
  }),
  resetRequested: t => ({status: 'pending', ...translateTexts(t, 'face.outcomes.resetRequested')}),
};

/** Returns `{title, message, points?}` with an `illustration` or a result `status`. */
export function describeEnrolmentStep(t, step, person) {
  return STEP_DESCRIBERS[step](t, person);
}
