import {formatNumberText} from '../../platform/locales.js';
import {formatFullDateText} from '../../platform/time.js';
import {CHANGE_VERBS} from '../audit/changeVerbs.js';

const WEEKDAY_NAMES = {
  en: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'],
  es: ['lun', 'mar', 'mié', 'jue', 'vie', 'sáb', 'dom'],
};

export function buildLeaveTypeChangeEvent(change, {name, yearlyDays}) {
  return {
    action: `leave_type.${change}`,
    descriptions: {
      en: `${CHANGE_VERBS[change].en} the leave type ${name} (days a year: ${yearlyDays})`,
      es: `${CHANGE_VERBS[change].es} el tipo de permiso ${name} (días al año: ${formatNumberText(yearlyDays, 'es')})`,
    },
  };
}

export function buildHolidayChangeEvent(change, {name, date}) {
  return {
    action: `holiday.${change}`,
    descriptions: {
      en: `${CHANGE_VERBS[change].en} the holiday ${name} (${formatFullDateText(date, 'en')})`,
      es: `${CHANGE_VERBS[change].es} el festivo ${name} (${formatFullDateText(date, 'es')})`,
    },
  };
}

export function buildWorkingWeekChangeEvent(workingDays) {
  const listNames = language => workingDays.map(day => WEEKDAY_NAMES[language][day - 1]).join(', ');
  return {
    action: 'working_week.updated',
    descriptions: {
      en: `Set the working week to ${listNames('en')}`,
      es: `Cambió la semana laboral a ${listNames('es')}`,
    },
  };
}

export function buildApprovedLeaveCancelledEvent({personId}) {
  return {
    action: 'leave.cancelled',
    descriptions: {en: 'Cancelled approved leave', es: 'Canceló un permiso aprobado'},
    subjectPersonId: personId,
  };
}
