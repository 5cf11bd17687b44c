import {useTranslation} from 'react-i18next';
import {formatDate} from '../format/index.js';
import {useConfirmation} from '../forms/index.js';
import {usePerson} from '../session/index.js';
import {getTextVariant, listConsentTerms} from './consentTerms.js';
import {describeEnrolmentStep} from './enrolmentSteps.js';
import {faceApi} from './faceApi.js';
import {useResetRequest} from './useResetRequest.js';

const STATUS_APPEARANCES = {
  enrolled: {tone: 'success', icon: 'check-circle'},
  held: {tone: 'warning', icon: 'timer-sand'},
  locked: {tone: 'danger', icon: 'lock-outline'},
  none: {tone: 'neutral', icon: 'face-recognition'},
};

function describeOwnFace(t, {name, faceStatus, face}, {portrait, enrolledAt, consentDecidedAt}) {
  const status = face.enrolmentStatus === 'held' ? 'held' : faceStatus;
  return {
    name,
    portrait,
    chip: {label: t(`face.settings.statuses.${status}.label`), ...STATUS_APPEARANCES[status]},
    statusText: t(`face.settings.statuses.${status}.message`, {
      date: enrolledAt && formatDate(enrolledAt),
    }),
    consentText: t(`face.settings.consentStatuses.${face.consentStatus}`, {
      date: consentDecidedAt && formatDate(consentDecidedAt),
    }),
  };
}

function useEnrolmentAction({faceStatus, face}, openEnrolment) {
  const {t} = useTranslation();
  const resetRequest = useResetRequest();
  const isEnrolled = faceStatus === 'enrolled';

  if (faceStatus === 'locked' || face.enrolmentStatus === 'held') return null;
  if (face.consentStatus === 'outdated')
    return {label: t('face.settings.renewConsent'), run: openEnrolment};
  if (face.isResetRequested) return null;
  if (!isEnrolled) return {label: t('face.settings.enrol'), run: openEnrolment};
  if (face.needsReset) return {...resetRequest, isSecondary: true};
  return {label: t('face.settings.enrolAgain'), run: openEnrolment, isSecondary: true};
}

export function useFaceSettings({openEnrolment}) {
  const {t} = useTranslation();
  const person = usePerson();
  const {consentStatus, isResetRequested} = person.face;
  const query = faceApi.useGetOwnFaceQuery();
  const [withdrawConsent] = faceApi.useWithdrawConsentMutation();
  const enrolmentAction = useEnrolmentAction(person, openEnrolment);

  const withdrawal = useConfirmation({
    describe: () => ({
      title: t('face.settings.withdraw.title'),
      message: t(`face.settings.withdraw.${getTextVariant(person)}`),
      confirmLabel: t('face.settings.withdraw.confirm'),
    }),
    onConfirm: () => withdrawConsent().unwrap(),
    successMessage: t('face.settings.withdraw.done'),
  });
  const withdrawalAction = ['granted', 'outdated'].includes(consentStatus) && {
    label: t('face.settings.withdraw.action'),
    run: withdrawal.open,
    tone: 'danger',
    isSecondary: true,
  };

  return {
    query,
    ownFace: query.data && describeOwnFace(t, person, query.data),
    resetNotice: isResetRequested ? describeEnrolmentStep(t, 'resetRequested', person) : null,
    terms: listConsentTerms(t, person),
    actions: [enrolmentAction, withdrawalAction].filter(Boolean),
    withdrawal,
  };
}
