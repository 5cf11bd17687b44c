import {useTranslation} from 'react-i18next';
import {describeGovId} from '../govIds/index.js';
import {usePerson} from '../session/index.js';

const STEP_SCREENS = {
  profile: 'VisitorProfileForm',
  consent: 'FaceEnrolment',
  face: 'FaceEnrolment',
  id: 'GovId',
  booking: 'BookVisit',
};
const STEPS = Object.keys(STEP_SCREENS);

/** Derived from the account, so that onboarding resumes on any device. */
function getOnboardingStep(person) {
  if (person.kind !== 'visitor') return 'profile';
  if (person.face.consentStatus !== 'granted') return 'consent';
  if (person.faceStatus !== 'enrolled') return 'face';
  return person.govId && person.govId.status !== 'pending' ? 'booking' : 'id';
}

/** The first screen that stands between the person and a booking, or else the booking screen. */
export function getScreenBeforeBooking(person) {
  return STEP_SCREENS[getOnboardingStep(person)];
}

export function getNextOnboardingScreen(person) {
  const screenName = getScreenBeforeBooking(person);
  return screenName === 'BookVisit' && person.hasBookedVisit ? 'Visits' : screenName;
}

/** The props of StepProgress for `step`; null for an employee and after the first booking. */
export function useOnboardingProgress(step) {
  const {t} = useTranslation();
  const person = usePerson();
  if (!person || person.kind === 'employee' || person.hasBookedVisit) return null;
  return {
    stepNumber: STEPS.indexOf(step) + 1,
    stepCount: STEPS.length,
    label: t(`visits.onboarding.steps.${step}`),
  };
}

/** What the ID status screen offers beside a new scan: the first booking, or the way out. */
export function useIdNextStep(needsScan) {
  const {t} = useTranslation();
  if (usePerson().hasBookedVisit) {
    return {isBooking: false, label: t(needsScan ? 'common.notNow' : 'common.done')};
  }
  return {isBooking: true, label: t(needsScan ? 'govId.bookAnyway' : 'visits.book')};
}

/** What a visitor must still do before a gate can admit them, or null. */
export function useSetupPrompt() {
  const {t} = useTranslation();
  const person = usePerson();
  const step = getOnboardingStep(person);
  if (STEP_SCREENS[step] === 'FaceEnrolment') {
    return {
      step,
      screenName: 'FaceEnrolment',
      icon: 'face-recognition',
      tone: 'primary',
      title: t('visits.onboarding.faceTitle'),
      message: t('visits.onboarding.faceMessage'),
    };
  }
  const {needsScan, tone, title, message} = describeGovId(person.govId);
  if (!needsScan) return null;
  return {
    step: 'id',
    screenName: 'GovId',
    icon: 'card-account-details-outline',
    tone,
    title,
    message,
  };
}
