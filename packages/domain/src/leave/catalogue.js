export const LEAVE_CATEGORIES = ['annual', 'sick', 'casual', 'family', 'study', 'other'];
/** The statuses in which a request occupies its dates. */
export const ACTIVE_LEAVE_STATUSES = ['pending', 'approved'];

export const MAX_LEAVE_RANGE_DAYS = 366;
export const MAX_LEAVE_REASON_LENGTH = 500;
export const MAX_YEARLY_DAYS = 366;
export const MAX_LEAVE_TYPE_NAME_LENGTH = 40;
export const MAX_ACTIVE_LEAVE_TYPES = 30;
export const MAX_HOLIDAY_NAME_LENGTH = 60;
/** Leave can be requested for the previous, the current and the next year. */
export const MAX_LEAVE_YEAR_OFFSET = 1;

const DEFAULT_LEAVE_TYPES = [
  {category: 'annual', yearlyDays: 20, names: {en: 'Annual', es: 'Vacaciones'}},
  {category: 'sick', yearlyDays: 10, names: {en: 'Sick', es: 'Enfermedad'}},
  {category: 'casual', yearlyDays: 6, names: {en: 'Casual', es: 'Asuntos propios'}},
];

export function getDefaultLeaveTypes(language) {
  return DEFAULT_LEAVE_TYPES.map(({names, ...type}) => ({...type, name: names[language]}));
}
