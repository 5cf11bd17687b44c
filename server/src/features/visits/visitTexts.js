import {ENTRY_LEAD_MINUTES} from '@portico/domain/visits';
import {formatDateText, formatTimeText, getLocalDate} from '../../platform/time.js';

/** A visit's time at its site: "Mon 1 Mar, 15:30–16:30". */
export function formatVisitTime({start, end, timeZone}, language) {
  const date = formatDateText(getLocalDate(start, timeZone), language);
  return `${date}, ${formatTimeText(start, timeZone)}–${formatTimeText(end, timeZone)}`;
}

/** What a visitor is told about each outcome, in an email and in a notification. */
export const OUTCOME_TEXTS = {
  requested: {
    en: {title: 'Visit requested', advice: 'We’ll email your QR card once the visit is approved.'},
    es: {
      title: 'Visita solicitada',
      advice: 'Te enviaremos tu tarjeta QR en cuanto se apruebe la visita.',
    },
  },
  rescheduled: {
    en: {
      title: 'Visit rescheduled',
      advice: 'The new time needs approval. Any earlier QR card no longer works.',
    },
    es: {
      title: 'Visita reprogramada',
      advice: 'El nuevo horario necesita aprobación. Las tarjetas QR anteriores ya no sirven.',
    },
  },
  approved: {
    en: {
      title: 'Visit approved',
      advice: `Show this QR card at the gate, then look at the camera. It works from ${ENTRY_LEAD_MINUTES} minutes before the start.`,
    },
    es: {
      title: 'Visita aprobada',
      advice: `Muestra esta tarjeta QR en el acceso y mira a la cámara. Sirve desde ${ENTRY_LEAD_MINUTES} minutos antes del inicio.`,
    },
  },
  rejected: {
    en: {
      title: 'Visit not approved',
      advice: 'Open the visit to see why, or contact your host to arrange another.',
    },
    es: {
      title: 'Visita no aprobada',
      advice: 'Abre la visita para ver el motivo o habla con tu anfitrión para acordar otra.',
    },
  },
  reopened: {
    en: {
      title: 'Visit needs approval again',
      advice:
        'Your face, name or ID changed, so your QR card no longer works. You’ll get a new one once your ID is verified and the visit is approved.',
    },
    es: {
      title: 'La visita necesita otra aprobación',
      advice:
        'Tu rostro, tu nombre o tu documento ha cambiado, así que tu tarjeta QR ya no sirve. Recibirás otra cuando se verifique tu documento y se apruebe la visita.',
    },
  },
  cancelled: {
    en: {
      title: 'Visit cancelled',
      advice: 'This visit won’t take place, and its QR card no longer works. You can book another.',
    },
    es: {
      title: 'Visita cancelada',
      advice: 'Esta visita no tendrá lugar y su tarjeta QR ya no sirve. Puedes reservar otra.',
    },
  },
  expired: {
    en: {
      title: 'Visit expired',
      advice: 'The time of this visit has passed. Book another if you still need it.',
    },
    es: {
      title: 'Visita caducada',
      advice: 'La hora de esta visita ya ha pasado. Reserva otra si aún la necesitas.',
    },
  },
};
