import moment from 'moment';
import {MAX_OPEN_SHIFT_HOURS, MIN_CHECK_OUT_INTERVAL_MINUTES} from './limits.js';

const MS_PER_MINUTE = 60000;

export function getEarliestCheckOut(inAt) {
  return moment(inAt).add(MIN_CHECK_OUT_INTERVAL_MINUTES, 'minutes').toDate();
}

export function getOpenUntil(inAt) {
  return moment(inAt).add(MAX_OPEN_SHIFT_HOURS, 'hours').toDate();
}

/** A shift in progress counts as present. */
export function getRecordStatus({inAt, outAt, openUntil}, now) {
  if (!inAt) return 'absent';
  return outAt || now < openUntil ? 'present' : 'partial';
}

/** Seconds are dropped from both ends, so that the result agrees with the times on screen. */
export function countWorkedMinutes({inAt, outAt}) {
  if (!outAt) return 0;
  return Math.floor(new Date(outAt) / MS_PER_MINUTE) - Math.floor(new Date(inAt) / MS_PER_MINUTE);
}

/** Returns the daily record after one more punch. `record` is null before the first. */
export function applyPunch(record, {at, siteId, lat, lng}) {
  if (record?.inAt) return at < getEarliestCheckOut(record.inAt) ? record : {...record, outAt: at};
  return {
    siteId,
    inAt: at,
    outAt: null,
    openUntil: getOpenUntil(at),
    inLat: lat,
    inLng: lng,
    source: 'face',
  };
}

/**
 * Derives the daily record from the day's punches, oldest first, and its latest correction.
 * A correction supersedes the punches made until its `enteredAt`; later ones still count.
 */
export function deriveRecord(punches, correction) {
  if (!correction) return punches.reduce(applyPunch, null);
  const {siteId, inAt, outAt, enteredAt} = correction;
  const correctedRecord = {
    siteId,
    inAt,
    outAt,
    openUntil: inAt && getOpenUntil(inAt),
    inLat: null,
    inLng: null,
    source: 'regularised',
  };
  return punches.filter(punch => punch.at > enteredAt).reduce(applyPunch, correctedRecord);
}
