export function buildManualCheckInEvent({visitorId, siteName}, comment) {
  return {
    action: 'gate.override',
    subjectPersonId: visitorId,
    comment,
    descriptions: {
      en: `Checked a visitor in by hand at ${siteName}`,
      es: `Registró a mano la entrada de una visita en ${siteName}`,
    },
  };
}
