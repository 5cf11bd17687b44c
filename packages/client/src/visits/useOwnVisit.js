import {isVisitOpen, MAX_RESCHEDULE_COUNT} from '@portico/domain/visits';
import {formatTime} from '../format/index.js';
import {i18n} from '../i18n/index.js';
import {describeVisit, getVisitState, listVisitDetails} from './describeVisit.js';
import {useVisitCancellation, useVisitCheckOut} from './visitConfirmations.js';
import {visitsApi} from './visitsApi.js';

function getStateMessage(visit) {
  if (visit.status === 'cancelled') return i18n.t(`visits.cancelReasons.${visit.cancelReason}`);
  if (visit.status === 'checked_in' && !visit.qrPayload) return i18n.t('visits.own.cardRevoked');
  return i18n.t(`visits.states.${getVisitState(visit)}.message`, {
    time: formatTime(visit.entryStart),
  });
}

function describeStatusSummary(visit) {
  if (isVisitOpen(visit.status) && !visit.isEntryAvailable) {
    return {
      icon: 'information-outline',
      tone: 'warning',
      title: i18n.t('visits.own.entryUnavailable.title'),
      message: i18n.t('visits.own.entryUnavailable.message'),
    };
  }
  const title = i18n.t(`visits.states.${getVisitState(visit)}.title`);
  return {title, message: getStateMessage(visit)};
}

function describeIdNotice({status, idCheck, organisationName}) {
  if (status !== 'pending' || idCheck.status === 'verified') return null;
  const needsId = idCheck.status !== 'manual_review';
  const message = i18n.t(`visits.own.idNotices.${idCheck.status}`, {organisationName});
  return {tone: needsId ? 'warning' : 'primary', message, needsId};
}

function describeOwnVisit(visit) {
  const remainingCount = MAX_RESCHEDULE_COUNT - visit.rescheduleCount;
  return {
    ...describeVisit(visit),
    ...describeStatusSummary(visit),
    notice: describeIdNotice(visit),
    details: listVisitDetails(visit),
    isAwaitingArrival: ['pending', 'approved'].includes(visit.status),
    canBookAgain: !isVisitOpen(visit.status) && visit.isEntryAvailable,
    rescheduleHint:
      remainingCount > 0
        ? i18n.t('visits.own.reschedulesLeft', {count: remainingCount})
        : i18n.t('errors.RESCHEDULE_LIMIT_REACHED'),
  };
}

export function useOwnVisit(id) {
  const query = visitsApi.useGetOwnVisitQuery(id);
  return {
    query,
    visit: query.currentData && describeOwnVisit(query.currentData),
    cancellation: useVisitCancellation(),
    checkOut: useVisitCheckOut(),
  };
}
