const DESCRIPTIONS = {
  scan_viewed: {
    en: 'Viewed the scan of a visitor’s ID',
    es: 'Vio la imagen del documento de un visitante',
  },
  number_compared: {
    en: 'Compared a number with a visitor’s ID',
    es: 'Comparó un número con el documento de un visitante',
  },
  verified: {en: 'Verified a visitor’s ID', es: 'Verificó el documento de un visitante'},
  failed: {en: 'Rejected a visitor’s ID', es: 'Rechazó el documento de un visitante'},
};

export function buildReviewActionEvent(action, {visitorId}, comment) {
  return {
    action: `gov_id.${action}`,
    descriptions: DESCRIPTIONS[action],
    subjectPersonId: visitorId,
    comment,
  };
}
