import {formatDateRangeText} from '../../platform/time.js';

export function buildLeaveCancelledNotification(requester, request) {
  const getBody = language => `${requester.name} · ${formatDateRangeText(request, language)}`;
  return {
    kind: 'leave.cancelled',
    category: 'approvals',
    texts: {
      en: {title: 'Approved leave was cancelled', body: getBody('en')},
      es: {title: 'Se ha cancelado un permiso aprobado', body: getBody('es')},
    },
    mentionedPersonIds: [requester.id],
  };
}
