import {ApiError} from '../errors/index.js';
import {createFieldError} from '../validation/index.js';
import {addDays} from './calendar.js';
import {MAX_OPEN_SHIFT_HOURS} from './limits.js';
import {getOpenUntil} from './record.js';

/** Whether an HH:mm check-out falls on the day after the check-in. */
export function isOvernightShift({inTime, outTime}) {
  return Boolean(inTime && outTime) && outTime < inTime;
}

/**
 * Converts typed times to `{inAt, outAt}` and refuses those that have not happened yet.
 * `getInstant(date, time)` applies the site's time zone.
 */
export function resolveShift({date, inTime, outTime}, now, getInstant) {
  const outDate = isOvernightShift({inTime, outTime}) ? addDays(date, 1) : date;
  const inAt = getInstant(date, inTime);
  const outAt = outTime ? getInstant(outDate, outTime) : null;

  if (inAt > now) throw createFieldError('inTime', 'pastTime', 'inTime must not be in the future');
  if (outAt > now) {
    throw createFieldError('outTime', 'pastTime', 'outTime must not be in the future');
  }
  // An inTime that a daylight-saving change skips moves forward, possibly past outTime.
  if (outAt && outAt <= inAt) {
    throw createFieldError('outTime', 'afterCheckIn', 'outTime must be after inTime');
  }
  if (!outAt && now >= getOpenUntil(inAt)) {
    const message = `outTime is required ${MAX_OPEN_SHIFT_HOURS} hours after inTime`;
    throw createFieldError('outTime', 'required', message);
  }
  return {inAt, outAt};
}

/** Refuses a shift whose hours a completed record of another date already counts. */
export function assertNoShiftOverlap({date, inAt, outAt}, records) {
  const overlappingRecord = records.find(
    record =>
      record.date !== date && record.outAt && inAt < record.outAt && record.inAt < (outAt ?? inAt),
  );
  if (overlappingRecord) {
    throw new ApiError(
      'SHIFT_OVERLAP',
      `the times overlap the record of ${overlappingRecord.date}`,
    );
  }
}
