import {countWorkedMinutes, getRecordStatus} from '@portico/domain/attendance';
import {formatZonedTimestamp} from '../../platform/time.js';

export function describeTimes({inAt, outAt}, timeZone) {
  return {inAt: formatZonedTimestamp(inAt, timeZone), outAt: formatZonedTimestamp(outAt, timeZone)};
}

/** `row` is an attendance record with its site's `siteName` and `timeZone`. */
export function describeRecord(row, now) {
  const {id, personId, siteId, siteName, date, inLat, inLng, source} = row;
  return {
    id,
    personId,
    siteId,
    siteName,
    date,
    ...describeTimes(row, row.timeZone),
    inLat,
    inLng,
    source,
    status: getRecordStatus(row, now),
    workedMinutes: countWorkedMinutes(row),
  };
}

export function describePunch({id, type, at, siteName, distanceM, timeZone}) {
  return {id, type, at: formatZonedTimestamp(at, timeZone), siteName, distanceM};
}

export function describeCorrection(row) {
  const {id, origin, regularisationId, authorName, reason, timeZone} = row;
  return {
    id,
    origin,
    regularisationId,
    authorName,
    reason,
    ...describeTimes(row, timeZone),
    appliedAt: formatZonedTimestamp(row.appliedAt, timeZone),
  };
}
