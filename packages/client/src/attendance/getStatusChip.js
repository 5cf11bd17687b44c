import {i18n} from '../i18n/index.js';

const STATUS_APPEARANCES = {
  present: {tone: 'success', icon: 'check'},
  in_progress: {tone: 'success', icon: 'timer-outline'},
  partial: {tone: 'warning', icon: 'circle-half-full'},
  absent: {tone: 'danger', icon: 'close'},
  leave: {tone: 'accent', icon: 'beach'},
  holiday: {tone: 'primary', icon: 'star-outline'},
  day_off: {tone: 'neutral', icon: 'coffee-outline'},
  not_in: {tone: 'warning', icon: 'clock-outline'},
  none: {tone: 'neutral', icon: 'minus'},
};

/** `status` is a day's status, or `in_progress` for a shift that has not ended. */
export function getStatusChip(status) {
  return {label: i18n.t(`attendance.statuses.${status}`), ...STATUS_APPEARANCES[status]};
}
