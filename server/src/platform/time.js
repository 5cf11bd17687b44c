import {isDeepStrictEqual} from 'node:util';
import {createFieldError, DATE_FORMAT} from '@portico/domain/validation';
import moment from 'moment-timezone';
import {LOCALES} from './locales.js';

export {addDays} from '@portico/domain/attendance';

export function listTimeZones() {
  const regionalZones = moment.tz.countries().flatMap(code => moment.tz.zonesForCountry(code));
  return ['UTC', ...[...new Set(regionalZones)].sort()];
}

function getZoneRules(name) {
  const {offsets, untils} = moment.tz.zone(name);
  return {offsets, untils};
}

// Browsers report aliases such as Asia/Calcutta, which some PostgreSQL builds lack, and PostgreSQL
// reads CET as a fixed offset.
function resolveZoneAlias(name) {
  const listedNames = listTimeZones();
  if (listedNames.includes(name)) return name;
  const rules = getZoneRules(name);
  return listedNames.find(other => isDeepStrictEqual(getZoneRules(other), rules)) ?? name;
}

/** Returns the current IANA name of timeZone, or throws VALIDATION_FAILED. */
export function normaliseTimeZone(timeZone) {
  const zone = moment.tz.names().find(name => name.toLowerCase() === timeZone.toLowerCase());
  if (zone) return resolveZoneAlias(zone);
  throw createFieldError(
    'timeZone',
    'oneOf',
    `timeZone must be an IANA time zone, received ${timeZone}`,
  );
}

/** The YYYY-MM-DD date of an instant in timeZone. */
export function getLocalDate(instant, timeZone) {
  return moment.tz(instant, timeZone).format(DATE_FORMAT);
}

/** The first instant of a YYYY-MM-DD date in timeZone. */
export function getStartOfDate(date, timeZone) {
  return moment.tz(date, DATE_FORMAT, timeZone).toDate();
}

/** Shifts an instant by a duration such as `{minutes: -30}`. */
export function addDuration(instant, duration) {
  return moment.utc(instant).add(duration).toDate();
}

/** ISO 8601 with the offset of timeZone, which lets clients show site time. Null stays null. */
export function formatZonedTimestamp(instant, timeZone) {
  return instant ? moment.tz(instant, timeZone).format('YYYY-MM-DDTHH:mm:ss.SSSZ') : null;
}

/** A YYYY-MM-DD date for notification and email text: "Mon 1 Mar". */
export function formatDateText(date, language) {
  const options = {weekday: 'short', day: 'numeric', month: 'short', timeZone: 'UTC'};
  return new Date(date).toLocaleDateString(LOCALES[language], options);
}

/** A YYYY-MM-DD date for the audit log, which is read in later years too: "1 Mar 2027". */
export function formatFullDateText(date, language) {
  return new Date(date).toLocaleDateString(LOCALES[language], {
    dateStyle: 'medium',
    timeZone: 'UTC',
  });
}

export function formatDateRangeText({from, to}, language) {
  const dates = from === to ? [from] : [from, to];
  return dates.map(date => formatDateText(date, language)).join(' – ');
}

/** An instant's time of day for notification and email text: "15:30". */
export function formatTimeText(instant, timeZone) {
  return moment.tz(instant, timeZone).format('HH:mm');
}
