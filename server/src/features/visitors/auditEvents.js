const DESCRIPTIONS = {
  blocked: {en: 'Blocked a visitor', es: 'Bloqueó a un visitante'},
  unblocked: {en: 'Unblocked a visitor', es: 'Desbloqueó a un visitante'},
};

export function buildBlockChangeEvent(change, {visitorId, reason}) {
  return {
    action: `visitor.${change}`,
    descriptions: DESCRIPTIONS[change],
    subjectPersonId: visitorId,
    comment: reason,
  };
}
