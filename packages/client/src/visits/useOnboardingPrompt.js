import {useTranslation} from 'react-i18next';
import {describeGovId} from '../govIds/index.js';
import {usePerson} from '../session/index.js';
import {getOnboardingStep, STEP_SCREENS} from './onboardingSteps.js';

/** What a visitor must still do before a gate can admit them, or null. */
export function useOnboardingPrompt() {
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
