import {formatTemperatureText} from '../../platform/locales.js';

const DENIAL_PHRASES = {
  blocked: {en: 'they are blocked', es: 'tiene el acceso bloqueado'},
  face_locked: {en: 'their face check is locked', es: 'su verificación facial está bloqueada'},
  face_mismatch: {en: 'the face did not match', es: 'el rostro no coincide'},
};

// A spoof is absent because the face check sends its own alert.
export const ALERT_REASONS = [...Object.keys(DENIAL_PHRASES), 'temperature'];

export function buildArrivalNotification({id, visitorId, visitorName, siteName}) {
  return {
    kind: 'gate.arrived',
    category: 'visits',
    target: {type: 'hostedVisit', id},
    mentionedPersonIds: [visitorId],
    texts: {
      en: {
        title: `${visitorName} has arrived`,
        body: `Your visitor is at ${siteName} and on the way to you.`,
      },
      es: {
        title: `${visitorName} ha llegado`,
        body: `Tu visitante está en ${siteName} y va a tu encuentro.`,
      },
    },
  };
}

export function buildDenialNotification({visitorId, visitorName}, kiosk, {reason, tempC}) {
  const phrase = DENIAL_PHRASES[reason] ?? {
    en: `their temperature was ${formatTemperatureText(tempC, 'en')}`,
    es: `su temperatura era de ${formatTemperatureText(tempC, 'es')}`,
  };
  return {
    kind: 'gate.denied',
    category: 'security',
    target: {type: 'gateLog'},
    mentionedPersonIds: [visitorId],
    texts: {
      en: {
        title: 'Entry denied',
        body: `${visitorName} was stopped at ${kiosk.name}, ${kiosk.siteName}: ${phrase.en}.`,
      },
      es: {
        title: 'Entrada denegada',
        body: `${visitorName} no pudo entrar por ${kiosk.name}, ${kiosk.siteName}: ${phrase.es}.`,
      },
    },
  };
}
