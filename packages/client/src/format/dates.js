import {DATE_FORMAT} from '@portico/domain/validation';
import moment from 'moment';
import {i18n} from '../i18n/index.js';

const MONTH_FORMAT = 'YYYY-MM';
const UTC_OFFSET_PATTERN = /T.*[+-]\d\d:\d\d$/;
const PATTERNS = {
  en: {dayMonth: 'D MMMM', monthYear: 'MMMM YYYY'},
  es: {dayMonth: 'D [de] MMMM', monthYear: 'MMMM [de] YYYY'},
};
const RELATIVE_DAY_KEYS = {'-1': 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow'};

const capitalise = text => text.charAt(0).toUpperCase() + text.slice(1);

/** An instant with a UTC offset keeps it (the site's time); any other is in the device's zone. */
export function parseInstant(value) {
  const hasOffset = typeof value === 'string' && UTC_OFFSET_PATTERN.test(value);
  return hasOffset ? moment.parseZone(value) : moment(value);
}

// moment's Spanish abbreviations end in a full stop ("lun. 1 mar.").
function formatWithPattern(value, pattern) {
  return capitalise(parseInstant(value).locale(i18n.language).format(pattern).replace(/\./g, ''));
}

export const formatTime = value => formatWithPattern(value, 'HH:mm');
export const formatDate = value => formatWithPattern(value, 'D MMM YYYY');
export const formatShortDate = value => formatWithPattern(value, 'D MMM');
export const formatWeekdayDate = value => formatWithPattern(value, 'ddd D MMM');
export const formatDateTime = value => formatWithPattern(value, 'D MMM YYYY, HH:mm');
export const formatMonth = value => formatWithPattern(value, PATTERNS[i18n.language].monthYear);
export const formatTimeRange = (start, end) => `${formatTime(start)}–${formatTime(end)}`;

export const formatTimeZone = timeZone => timeZone.replace(/_/g, ' ');

export function formatLongDate(value) {
  return formatWithPattern(value, `dddd, ${PATTERNS[i18n.language].dayMonth}`);
}

export function formatRelativeDay(value) {
  const instant = parseInstant(value);
  const now = instant.isLocal() ? moment() : moment().utcOffset(instant.utcOffset());
  const dayOffset = moment
    .utc(instant.format(DATE_FORMAT))
    .diff(moment.utc(now.format(DATE_FORMAT)), 'days');
  if (dayOffset in RELATIVE_DAY_KEYS) return i18n.t(RELATIVE_DAY_KEYS[dayOffset]);
  return instant.year() === now.year() ? formatWeekdayDate(value) : formatDate(value);
}

export function formatRelativeDateTime(value) {
  return `${formatRelativeDay(value)} ${formatTime(value)}`;
}

/** An instant ahead of the device's clock, which can be slow, also reads "Just now". */
export function formatTimeAgo(value) {
  if (moment().diff(value, 'minutes') < 1) return i18n.t('common.justNow');
  return capitalise(moment(value).fromNow());
}

export function formatDateRange(from, to) {
  const start = parseInstant(from);
  const end = parseInstant(to);
  const endText = formatWithPattern(to, PATTERNS[i18n.language].dayMonth);
  if (start.isSame(end, 'day')) return endText;
  if (start.isSame(end, 'month')) return `${start.date()}–${endText}`;
  if (start.isSame(end, 'year')) return `${formatShortDate(from)} – ${formatShortDate(to)}`;
  return `${formatDate(from)} – ${formatDate(to)}`;
}

export function formatDuration(durationMinutes) {
  const wholeMinutes = Math.max(0, Math.floor(durationMinutes));
  return i18n.t('common.duration', {
    hours: Math.floor(wholeMinutes / 60),
    minutes: String(wholeMinutes % 60).padStart(2, '0'),
  });
}

export function formatCountdown(remainingMs) {
  return moment.utc(remainingMs).format('m:ss');
}

/** Monday first. `width` is 'min', 'short' or 'long'. */
export function getWeekdayNames(width = 'short') {
  const pattern = {min: 'dd', short: 'ddd', long: 'dddd'}[width];
  return [1, 2, 3, 4, 5, 6, 7].map(day => formatWithPattern(moment().isoWeekday(day), pattern));
}

export const getToday = () => moment().format(DATE_FORMAT);
export const getCurrentMonth = () => moment().format(MONTH_FORMAT);

export function addMonths(month, monthCount) {
  return moment(month, MONTH_FORMAT).add(monthCount, 'months').format(MONTH_FORMAT);
}
