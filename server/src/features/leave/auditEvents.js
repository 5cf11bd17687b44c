const VERBS = {
  created: {en: 'Added', es: 'Añadió'},
  updated: {en: 'Changed', es: 'Modificó'},
  archived: {en: 'Archived', es: 'Archivó'},
  restored: {en: 'Restored', es: 'Restauró'},
  deleted: {en: 'Deleted', es: 'Eliminó'},
};
const WEEKDAY_NAMES = {
  en: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'],
  es: ['lun', 'mar', 'mié', 'jue', 'vie', 'sáb', 'dom'],
};

function formatFullDate(date, locale) {
  return new Date(date).toLocaleDateString(locale, {dateStyle: 'medium', timeZone: 'UTC'});
}

export function describeLeaveTypeChange(change, {name, yearlyDays}) {
  return {
    action: `leave_type.${change}`,
    descriptions: {
      en: `${VERBS[change].en} the leave type ${name} (days a year: ${yearlyDays})`,
      es: `${VERBS[change].es} el tipo de permiso ${name} (días al año: ${yearlyDays})`,
    },
  };
}

export function describeHolidayChange(change, {name, date}) {
  return {
    action: `holiday.${change}`,
    descriptions: {
      en: `${VERBS[change].en} the holiday ${name} (${formatFullDate(date, 'en-GB')})`,
      es: `${VERBS[change].es} el festivo ${name} (${formatFullDate(date, 'es-ES')})`,
    },
  };
}

export function describeWorkingWeekChange(workingDays) {
  const listNames = language => workingDays.map(day => WEEKDAY_NAMES[language][day - 1]).join(', ');
  return {
    action: 'working_week.updated',
    descriptions: {
      en: `Set the working week to ${listNames('en')}`,
      es: `Cambió la semana laboral a ${listNames('es')}`,
    },
  };
}

export function describeApprovedLeaveCancelled({personId}) {
  return {
    action: 'leave.cancelled',
    descriptions: {en: 'Cancelled approved leave', es: 'Canceló un permiso aprobado'},
    subjectPersonId: personId,
  };
}
