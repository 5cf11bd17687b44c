import {useIsAdmin} from '../session/index.js';
import {describeHostedVisit} from './describeVisit.js';
import {useVisitCancellation, useVisitCheckOut, useVisitClosing} from './visitConfirmations.js';
import {visitsApi} from './visitsApi.js';

function isAwaitingViewer({status, progress}) {
  const isOwnStep = step => step.status === 'pending' && step.isAssignedToViewer;
  return status === 'pending' && progress.steps.some(isOwnStep);
}

/** A visit for its host or an admin. Each of `actions` has a confirmation, also while unavailable. */
export function useHostedVisit(id) {
  const isAdmin = useIsAdmin();
  const query = visitsApi.useGetHostedVisitQuery(id);
  const visit = query.currentData && describeHostedVisit(query.currentData);
  const {canCheckOut, canClose, canCancel} = visit?.actions ?? {};
  return {
    query,
    visit,
    phoneUrl: visit?.visitorPhone && `tel:${visit.visitorPhone.replace(/[^+\d]/g, '')}`,
    canDecide: Boolean(visit) && isAwaitingViewer(visit),
    canBlock: isAdmin && Boolean(visit?.visitorId),
    actions: [
      {
        name: 'checkOut',
        icon: 'logout',
        tone: 'primary',
        isAvailable: canCheckOut,
        confirmation: useVisitCheckOut(),
      },
      {
        name: 'close',
        icon: 'check-all',
        tone: 'primary',
        isAvailable: canClose,
        confirmation: useVisitClosing(),
      },
      {
        name: 'cancel',
        icon: 'calendar-remove-outline',
        tone: 'danger',
        isAvailable: canCancel,
        confirmation: useVisitCancellation(),
      },
    ],
  };
}
