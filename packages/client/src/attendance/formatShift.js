import {countWorkedMinutes} from '@portico/domain/attendance';
import {formatDuration, formatTime} from '../format/index.js';
import {i18n} from '../i18n/index.js';

const NO_VALUE = '–';

/** "06:00", or "06:00 +1" when the instant falls after the shift's `date`. */
export function formatShiftTime(instant, date) {
  if (!instant) return NO_VALUE;
  const time = formatTime(instant);
  return instant.startsWith(date) ? time : i18n.t('attendance.nextDayTime', {time});
}

export function formatShiftRange({inAt, outAt}, date) {
  if (!outAt) return i18n.t('attendance.since', {time: formatTime(inAt)});
  return `${formatTime(inAt)}–${formatShiftTime(outAt, date)}`;
}

/** The check-in, check-out and time worked as texts. `shift` is `{inAt, outAt}` or null. */
export function formatShift(shift, date) {
  return {
    checkIn: formatShiftTime(shift?.inAt, date),
    checkOut: formatShiftTime(shift?.outAt, date),
    worked: shift?.outAt ? formatDuration(countWorkedMinutes(shift)) : NO_VALUE,
  };
}

/** Labels the texts of formatShift, as `[{key, label, value}]`. */
export function listShiftFigures(shiftTexts) {
  return Object.entries(shiftTexts).map(([key, value]) => ({
    key,
    label: i18n.t(`attendance.${key}`),
    value,
  }));
}
