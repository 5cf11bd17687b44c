import {formatVisitTime, OUTCOME_TEXTS} from './visitTexts.js';

/** It does not name the host, so that it outlives the host's deletion. */
export function buildVisitorNotification(visit, outcome) {
  const getText = language => ({
    title: OUTCOME_TEXTS[outcome][language].title,
    body: `${visit.organisationName} · ${formatVisitTime(visit, language)}`,
  });
  return {
    kind: `visit.${outcome}`,
    category: 'visits',
    texts: {en: getText('en'), es: getText('es')},
    target: {type: 'visit', id: visit.id},
    hasOwnEmail: true,
  };
}

export function buildHostNotification(visit, outcome) {
  const getText = language => ({
    title: OUTCOME_TEXTS[outcome][language].title,
    body: `${visit.visitorName} · ${formatVisitTime(visit, language)}`,
  });
  return {
    kind: `hosted_visit.${outcome}`,
    category: 'visits',
    texts: {en: getText('en'), es: getText('es')},
    target: {type: 'hostedVisit', id: visit.id},
    mentionedPersonIds: [visit.visitorId],
  };
}
