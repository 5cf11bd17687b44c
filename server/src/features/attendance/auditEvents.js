import {formatDateText} from '../../platform/time.js';
import {formatCorrectedTimes} from './formatCorrectedTimes.js';

export function buildCorrectionEvent(correction) {
  const {personId, date, reason} = correction;
  const times = formatCorrectedTimes(correction);
  const year = date.slice(0, 4);
  return {
    action: 'attendance.corrected',
    subjectPersonId: personId,
    comment: reason,
    descriptions: {
      en: `Corrected the attendance of ${formatDateText(date, 'en')} ${year}: ${times.en}`,
      es: `Corrigió la asistencia del ${formatDateText(date, 'es')} ${year}: ${times.es}`,
    },
  };
}
