import {formatVisitTime} from './visitTexts.js';

const VERBS = {
  cancelled: {en: 'Cancelled the visit', es: 'Canceló la visita'},
  closed: {en: 'Closed the visit', es: 'Finalizó la visita'},
  checked_out: {en: 'Checked out the visitor', es: 'Registró la salida del visitante'},
};

export function buildVisitActionEvent(action, visit) {
  const getDescription = language =>
    `${VERBS[action][language]} (${visit.siteName}, ${formatVisitTime(visit, language)})`;
  return {
    action: `visit.${action}`,
    descriptions: {en: getDescription('en'), es: getDescription('es')},
    orgId: visit.orgId,
    subjectPersonId: visit.visitorId,
  };
}
