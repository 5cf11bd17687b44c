import {i18n} from '../i18n/index.js';
import {describeVisit, listVisitDetails} from './describeVisit.js';

function listIdentityChips({idCheck, isFaceEnrolled, isBlocked}) {
  const {t} = i18n;
  return [
    idCheck.status === 'verified'
      ? {label: t('visits.request.idVerified'), tone: 'success', icon: 'shield-check'}
      : {label: t('visits.request.idNotVerified'), tone: 'danger', icon: 'shield-alert'},
    isFaceEnrolled
      ? {label: t('visits.request.faceEnrolled'), tone: 'success', icon: 'face-recognition'}
      : {label: t('visits.request.faceNotEnrolled'), tone: 'warning', icon: 'face-recognition'},
    isBlocked && {label: t('visits.request.blocked'), tone: 'danger', icon: 'cancel'},
  ].filter(Boolean);
}

function listIdDetails({idType, numberMasked, verifiedBy}) {
  const {t} = i18n;
  return [
    idType && {
      icon: 'card-account-details-outline',
      label: t(`govId.types.${idType}`),
      value: numberMasked,
    },
    verifiedBy && {
      icon: 'shield-check-outline',
      label: t('visits.request.verifiedBy'),
      value: t(`visits.request.verifiers.${verifiedBy}`),
    },
  ].filter(Boolean);
}

function describeApprovalNotice({status, idCheck, isBlocked, block}) {
  const {t} = i18n;
  if (isBlocked) {
    const message = block?.reason ?? t('visits.request.blockedMessage');
    return {tone: 'danger', title: t('visits.request.blockedTitle'), message};
  }
  if (status !== 'pending' || idCheck.status === 'verified') return null;
  const message = t(`visits.request.idObstacles.${idCheck.status}`);
  return {tone: 'warning', title: t('visits.request.cannotApprove'), message};
}

/** What a host, an approver or an admin sees of a visit and its visitor. An old one has no idCheck. */
export function describeVisitRequest(visit) {
  return {
    profile: {
      name: describeVisit(visit).visitorName,
      subtitle: visit.visitorCompany,
      imageUri: visit.portrait,
    },
    chips: visit.visitorId && visit.idCheck ? listIdentityChips(visit) : [],
    notice: describeApprovalNotice(visit),
    hasOpenIdReview: visit.status === 'pending' && visit.idCheck.status === 'manual_review',
    details: [...listVisitDetails(visit), ...listIdDetails(visit.idCheck ?? {})],
  };
}
