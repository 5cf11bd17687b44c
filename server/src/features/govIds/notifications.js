export function buildReviewOpenedNotification({visitorId, visitorName}) {
  return {
    kind: 'gov_id.review_opened',
    category: 'security',
    texts: {
      en: {
        title: 'ID to review',
        body: `${visitorName} booked a visit with an ID that needs a manual check.`,
      },
      es: {
        title: 'Documento por revisar',
        body: `${visitorName} reservó una visita con un documento que necesita revisión manual.`,
      },
    },
    target: {type: 'security', id: 'idReviews'},
    mentionedPersonIds: [visitorId],
  };
}

function buildVisitorNotification(kind, texts) {
  return {kind: `gov_id.${kind}`, category: 'visits', texts, target: {type: 'govId'}};
}

export function buildReviewDecidedNotification({name}, decision) {
  if (decision === 'verified') {
    return buildVisitorNotification(decision, {
      en: {title: 'Your ID is verified', body: `${name} can now approve your visit.`},
      es: {title: 'Tu documento está verificado', body: `${name} ya puede aprobar tu visita.`},
    });
  }
  return buildVisitorNotification(decision, {
    en: {
      title: 'Your ID wasn’t accepted',
      body: `${name} couldn’t verify it. Scan it again or use another document.`,
    },
    es: {
      title: 'Tu documento no se ha aceptado',
      body: `${name} no pudo verificarlo. Vuelve a escanearlo o usa otro documento.`,
    },
  });
}

export function buildNewScanNeededNotification({organisationName}) {
  return buildVisitorNotification('scan_needed', {
    en: {
      title: 'Scan your ID again',
      body: `${organisationName} needs a new scan before it can approve your visit.`,
    },
    es: {
      title: 'Vuelve a escanear tu documento',
      body: `${organisationName} necesita una imagen nueva para poder aprobar tu visita.`,
    },
  });
}
