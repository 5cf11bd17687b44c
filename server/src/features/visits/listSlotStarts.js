import {SLOT_INTERVAL_MINUTES} from '@portico/domain/visits';
import {addDays, addDuration, formatZonedTimestamp, getStartOfDate} from '../../platform/time.js';

/** The start times after currentTime on a YYYY-MM-DD date in timeZone, with that zone's offset. */
export function listSlotStarts(date, timeZone, currentTime) {
  const endOfDate = getStartOfDate(addDays(date, 1), timeZone);
  const starts = [];
  let start = getStartOfDate(date, timeZone);
  while (start < endOfDate) {
    if (start > currentTime) starts.push(formatZonedTimestamp(start, timeZone));
    start = addDuration(start, {minutes: SLOT_INTERVAL_MINUTES});
  }
  return starts;
}
