import {getYear} from '@portico/domain/leave';
import {formatDateRange, formatNumber, getToday} from '../format/index.js';
import {i18n} from '../i18n/index.js';

export const CATEGORY_APPEARANCES = {
  annual: {icon: 'beach', tone: 'primary'},
  sick: {icon: 'medical-bag', tone: 'success'},
  casual: {icon: 'coffee-outline', tone: 'accent'},
  family: {icon: 'human-male-child', tone: 'warning'},
  study: {icon: 'school-outline', tone: 'accent'},
  other: {icon: 'calendar-blank-outline', tone: 'primary'},
};

export function formatDayCount(dayCount) {
  return i18n.t('leave.days', {count: dayCount, days: formatNumber(dayCount)});
}

export function formatLeaveLength({days, halfDay}) {
  if (!halfDay) return formatDayCount(days);
  return days === 0.5
    ? i18n.t('leave.halfDay')
    : i18n.t('leave.inHalfDays', {total: formatDayCount(days)});
}

/** "15–17 March", with the year when it is not the current one. */
export function formatLeaveDates({from, to}) {
  const isInOtherYear = getYear(from) === getYear(to) && getYear(from) !== getYear(getToday());
  return isInOtherYear
    ? i18n.t('leave.datesOfYear', {dates: formatDateRange(from, to), year: getYear(from)})
    : formatDateRange(from, to);
}
