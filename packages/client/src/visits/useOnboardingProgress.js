import {useTranslation} from 'react-i18next';
import {usePerson} from '../session/index.js';
import {STEP_SCREENS} from './onboardingSteps.js';

const STEPS = Object.keys(STEP_SCREENS);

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
