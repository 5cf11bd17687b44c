import {ApiError} from '../errors/index.js';
import {createFieldError} from '../validation/index.js';
import {getYear} from './calendar.js';
import {MAX_LEAVE_YEAR_OFFSET} from './catalogue.js';

export function countLeaveDays(workingDates, halfDay) {
  return workingDates.length * (halfDay ? 0.5 : 1);
}

/** Returns `[{year, days}]`: each day is charged to the year that it falls in. */
export function listYearlyCharges(workingDates, halfDay) {
  const years = [...new Set(workingDates.map(getYear))];
  return years.map(year => {
    const datesInYear = workingDates.filter(date => getYear(date) === year);
    return {year, days: countLeaveDays(datesInYear, halfDay)};
  });
}

export function getRequestableYears(today) {
  const year = getYear(today);
  return {min: year - MAX_LEAVE_YEAR_OFFSET, max: year + MAX_LEAVE_YEAR_OFFSET};
}

export function assertRequestableYears({from, to}, today) {
  const {min, max} = getRequestableYears(today);
  for (const [field, date] of Object.entries({from, to})) {
    if (getYear(date) >= min && getYear(date) <= max) continue;
    const message = `${field} must be in the years ${min} to ${max}, received ${date}`;
    throw createFieldError(field, 'leaveYear', message, {min, max});
  }
}

export function assertHasWorkingDates(workingDates, {from, to}) {
  if (workingDates.length > 0) return;
  throw new ApiError('NO_WORKING_DAYS', `the range ${from} to ${to} must hold a working day`);
}

export function isOverdrawn({days, remainingDays}) {
  return days > remainingDays;
}

/** `charges` is `[{year, days, remainingDays}]`. */
export function assertSufficientBalance(charges) {
  const overdrawnCharge = charges.find(isOverdrawn);
  if (!overdrawnCharge) return;
  const {year, days, remainingDays} = overdrawnCharge;
  throw new ApiError(
    'INSUFFICIENT_LEAVE_BALANCE',
    `days in ${year} must be at most the balance of ${remainingDays}, received ${days}`,
    {year, days, remainingDays},
  );
}

export function createOverlapError({from, to}) {
  return new ApiError('LEAVE_OVERLAP', `the range overlaps the request for ${from} to ${to}`, {
    from,
    to,
  });
}

export function isLeaveCancellable({status, from}, today) {
  return status === 'pending' || (status === 'approved' && from > today);
}

export function assertLeaveCancellable(request, today) {
  if (isLeaveCancellable(request, today)) return;
  throw new ApiError(
    'REQUEST_NOT_CANCELLABLE',
    `leave must be pending, or approved with from after ${today}, received ${request.status} from ${request.from}`,
  );
}
