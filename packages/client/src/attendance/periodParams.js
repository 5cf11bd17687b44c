import {addDays} from '@portico/domain/attendance';
import {dateField, monthField} from '@portico/domain/validation';
import {formatRelativeDay, getCurrentMonth, getToday} from '../format/index.js';
import {i18n} from '../i18n/index.js';

export function isValidDate(date) {
  return dateField().required().isValidSync(date);
}

// Screen parameters can come from a typed URL, so an invalid one falls back to the present.

export function resolveDate(date) {
  return isValidDate(date) ? date : getToday();
}

export function resolveMonth(month) {
  return monthField().required().isValidSync(month) ? month : getCurrentMonth();
}

/** The props of a PeriodSwitcher that steps through the days up to today. */
export function getDaySwitcherProps(date, onChange) {
  return {
    label: formatRelativeDay(date),
    previousLabel: i18n.t('attendance.previousDay'),
    nextLabel: i18n.t('attendance.nextDay'),
    onPrevious: () => onChange(addDays(date, -1)),
    onNext: date < getToday() ? () => onChange(addDays(date, 1)) : undefined,
  };
}
