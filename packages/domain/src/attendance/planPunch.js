import moment from 'moment';
import {ApiError} from '../errors/index.js';
import {addDays} from './calendar.js';
import {MAX_OPEN_SHIFT_HOURS, MIN_CHECK_OUT_INTERVAL_MINUTES} from './limits.js';
import {getEarliestCheckOut} from './record.js';

function findStartedRecord(records, date) {
  return records.find(record => record.date === date && record.inAt) ?? null;
}

/** The previous date's record, while it can still be ended and today has no check-in. */
export function findPreviousShift(records, today, now) {
  if (findStartedRecord(records, today)) return null;
  const previousRecord = findStartedRecord(records, addDays(today, -1));
  return previousRecord && now < previousRecord.openUntil ? previousRecord : null;
}

function planCheckOut(record, now) {
  const waitMinutes = Math.ceil(
    moment(getEarliestCheckOut(record.inAt)).diff(now, 'minutes', true),
  );
  if (waitMinutes > 0) {
    throw new ApiError(
      'CHECK_OUT_TOO_EARLY',
      `a check-out must be at least ${MIN_CHECK_OUT_INTERVAL_MINUTES} minutes after inAt`,
      {waitMinutes},
    );
  }
  return {type: 'out', date: record.date, record};
}

/**
 * Decides what a passed face check does: returns `{type, date, record}`, where `record` is the
 * one that a check-out ends. `records` holds the person's records of `today` and the date before.
 */
export function planPunch({records, today, now, punchType}) {
  const todayRecord = findStartedRecord(records, today);
  if (todayRecord) return planCheckOut(todayRecord, now);
  if (punchType !== 'out') return {type: 'in', date: today, record: null};

  const previousShift = findPreviousShift(records, today, now);
  if (previousShift) return planCheckOut(previousShift, now);
  throw new ApiError(
    'NO_SHIFT_TO_END',
    `punchType out needs a check-in within the last ${MAX_OPEN_SHIFT_HOURS} hours`,
  );
}
