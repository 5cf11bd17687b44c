import {ApiError} from '../errors/index.js';
import {addDays, isFaultyDay} from './calendar.js';
import {MAX_PENDING_REGULARISATIONS, REGULARISATION_WINDOW_DAYS} from './limits.js';

export function getRegularisationWindow(today) {
  return {from: addDays(today, -REGULARISATION_WINDOW_DAYS), to: today};
}

export function isInRegularisationWindow(date, today) {
  const {from, to} = getRegularisationWindow(today);
  return from <= date && date <= to;
}

/** The faulty days that have no pending request, latest first. */
export function listDaysToRegularise(days, pendingDates) {
  return days.filter(day => isFaultyDay(day) && !pendingDates.includes(day.date)).reverse();
}

/** `pendingDates` are the dates of the person's pending requests. */
export function assertRegularisationAllowed({date, today, pendingDates}) {
  if (!isInRegularisationWindow(date, today)) {
    throw new ApiError(
      'REGULARISATION_DATE_OUT_OF_RANGE',
      `date must be within the past ${REGULARISATION_WINDOW_DAYS} days, received ${date}`,
      {windowDays: REGULARISATION_WINDOW_DAYS},
    );
  }
  if (pendingDates.includes(date)) {
    throw new ApiError('REGULARISATION_ALREADY_PENDING', `date ${date} has a pending request`);
  }
  if (pendingDates.length >= MAX_PENDING_REGULARISATIONS) {
    throw new ApiError(
      'REGULARISATION_LIMIT_REACHED',
      `at most ${MAX_PENDING_REGULARISATIONS} requests can be pending`,
      {max: MAX_PENDING_REGULARISATIONS},
    );
  }
}
