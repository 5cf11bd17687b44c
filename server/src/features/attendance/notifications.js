import {formatDateText} from '../../platform/time.js';
import {formatCorrectedTimes} from './formatCorrectedTimes.js';

export function buildCorrectionNotification(admin, correction) {
  const {date} = correction;
  const times = formatCorrectedTimes(correction);
  return {
    kind: 'attendance_corrected',
    category: 'decisions',
    target: {type: 'attendanceDay', id: date},
    mentionedPersonIds: [admin.id],
    texts: {
      en: {
        title: 'Your attendance was corrected',
        body: `${admin.name} changed ${formatDateText(date, 'en')}: ${times.en}.`,
      },
      es: {
        title: 'Se ha corregido tu asistencia',
        body: `${admin.name} cambió el ${formatDateText(date, 'es')}: ${times.es}.`,
      },
    },
  };
}

export function buildMissingCheckOutNotification(date) {
  return {
    kind: 'check_out_missing',
    category: 'account',
    target: {type: 'attendanceDay', id: date},
    texts: {
      en: {
        title: 'Your check-out is missing',
        body: `Regularise ${formatDateText(date, 'en')} so that your hours count.`,
      },
      es: {
        title: 'Falta tu salida',
        body: `Regulariza el ${formatDateText(date, 'es')} para que cuenten tus horas.`,
      },
    },
  };
}
