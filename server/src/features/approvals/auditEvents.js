const SUBJECT_NAMES = {
  leave: {en: 'leave', es: 'permiso'},
  regularisation: {en: 'regularisation', es: 'regularización'},
  visit: {en: 'visit', es: 'visita'},
};
const VERBS = {
  approved: {en: 'Approved', es: 'Aprobó'},
  rejected: {en: 'Rejected', es: 'Rechazó'},
};

export function buildChainUpdatedEvent(subject, levelCount) {
  const isPlural = levelCount > 1;
  return {
    action: 'approval_chain.updated',
    descriptions: {
      en: `Changed the ${SUBJECT_NAMES[subject].en} approval chain (${levelCount} ${isPlural ? 'levels' : 'level'})`,
      es: `Modificó la cadena de aprobación de ${SUBJECT_NAMES[subject].es} (${levelCount} ${isPlural ? 'niveles' : 'nivel'})`,
    },
  };
}

export function buildDecisionEvent(
  {subject, requesterId},
  {level, levelCount},
  {decision, comment},
) {
  return {
    action: `${subject}.${decision}`,
    descriptions: {
      en: `${VERBS[decision].en} a ${SUBJECT_NAMES[subject].en} request at level ${level} of ${levelCount}`,
      es: `${VERBS[decision].es} una solicitud de ${SUBJECT_NAMES[subject].es} en el nivel ${level} de ${levelCount}`,
    },
    subjectPersonId: requesterId,
    comment,
  };
}

export function buildExceptionUsedEvent({requesterId}, approverId) {
  const ownRequestEvent = {
    action: 'approval.own_request_decided',
    descriptions: {
      en: 'Decided their own request as the only admin',
      es: 'Decidió su propia solicitud por ser la única persona administradora',
    },
  };
  const secondLevelEvent = {
    action: 'approval.second_level_decided',
    descriptions: {
      en: 'Decided more than one level of a request, as no other admin could',
      es: 'Decidió más de un nivel de una solicitud porque nadie más podía hacerlo',
    },
  };
  const event = approverId === requesterId ? ownRequestEvent : secondLevelEvent;
  return {...event, subjectPersonId: requesterId};
}
