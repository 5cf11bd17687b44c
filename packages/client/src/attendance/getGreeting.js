import {i18n} from '../i18n/index.js';

const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 19;

export function getGreeting() {
  const hour = new Date().getHours();
  if (hour < AFTERNOON_START_HOUR) return i18n.t('attendance.greeting.morning');
  return i18n.t(`attendance.greeting.${hour < EVENING_START_HOUR ? 'afternoon' : 'evening'}`);
}
