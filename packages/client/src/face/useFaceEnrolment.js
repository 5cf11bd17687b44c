import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAction} from '../forms/index.js';
import {useMeQuery, usePerson} from '../session/index.js';
import {getNextOnboardingScreen} from '../visits/onboardingSteps.js';
import {useOnboardingProgress} from '../visits/useOnboardingProgress.js';
import {describeEnrolmentStep, getEnrolmentStep, STEPS_BY_REFUSAL_CODE} from './enrolmentSteps.js';
import {faceApi} from './faceApi.js';
import {useResetRequest} from './useResetRequest.js';

function getNextScreen(person) {
  if (person.kind === 'employee') return 'Home';
  const screenName = getNextOnboardingScreen(person);
  return screenName === 'FaceEnrolment' ? 'Visits' : screenName;
}

function useConsentActions({onDeclined}) {
  const {t} = useTranslation();
  const {refetch: reloadPerson} = useMeQuery();
  const [decideConsent] = faceApi.useDecideConsentMutation();
  const agreement = useAction(async () => {
    await decideConsent('granted').unwrap();
    // The next step depends on the reloaded account, so the button stays busy until then.
    await reloadPerson();
  });
  const refusal = useAction(async () => {
    await decideConsent('declined').unwrap();
    onDeclined();
  });
  return [
    {...agreement, label: t('face.consent.agree')},
    {...refusal, label: t('face.consent.decline'), isSecondary: true},
  ];
}

/**
 * The enrolment flow: consent, get ready, capture and result. While `captureProps` is set, the view
 * is FaceCapture; otherwise it draws `content` and `actions`. `onFinish` gets the next screen's name.
 */
export function useFaceEnrolment({cameraType, onFinish}) {
  const {t} = useTranslation();
  const person = usePerson();
  const [enrolFace] = faceApi.useEnrolFaceMutation();
  const [isReplacingFace] = useState(
    person.kind === 'visitor' && getEnrolmentStep(person, {isReplacingFace: false}) === 'enrolled',
  );
  const [isCapturing, setIsCapturing] = useState(false);
  // Set by a reply, which arrives before the reloaded account does.
  const [finalStep, setFinalStep] = useState(null);
  const step = finalStep ?? getEnrolmentStep(person, {isReplacingFace});
  const progress = useOnboardingProgress(step === 'consent' ? 'consent' : 'face');

  const finishAction = {
    label: t(person.kind === 'employee' ? 'common.done' : 'common.continue'),
    run: () => onFinish(getNextScreen(person)),
  };
  const actionsByStep = {
    consent: useConsentActions({onDeclined: () => setFinalStep('declined')}),
    getReady: [{label: t('face.getReady.start'), run: () => setIsCapturing(true)}],
    resetRequired: [useResetRequest()],
  };

  const captureProps = {
    title: t('face.title'),
    stepLabel: progress && t('face.capture.step', progress),
    isEnrolment: true,
    onClose: () => setIsCapturing(false),
    onSubmit: capture => enrolFace({...capture, cameraType}).unwrap(),
    onSuccess({face}) {
      setFinalStep(face.enrolmentStatus);
      setIsCapturing(false);
    },
    onError({code}) {
      if (code in STEPS_BY_REFUSAL_CODE) setIsCapturing(false);
    },
  };

  const isPreparing = step === 'consent' || step === 'getReady';
  return {
    step,
    isPreparing,
    content: describeEnrolmentStep(t, step, person),
    progress: isPreparing ? progress : null,
    warning: step === 'getReady' && isReplacingFace ? t('face.getReady.replaceWarning') : null,
    actions: actionsByStep[step] ?? [finishAction],
    captureProps: isCapturing ? captureProps : null,
  };
}
