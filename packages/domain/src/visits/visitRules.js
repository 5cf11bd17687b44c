import moment from 'moment';
import {ApiError} from '../errors/index.js';
import {createFieldError} from '../validation/index.js';
import {MAX_RESCHEDULE_COUNT, MAX_VISIT_HOURS} from './limits.js';
import {getVisitStatus} from './visitStatus.js';

export function assertVisitTimes({start, end}, currentTime) {
  if (!moment(start).isAfter(currentTime)) {
    throw createFieldError(
      'start',
      'futureStart',
      `start must be in the future, received ${start}`,
    );
  }
  const hours = moment(end).diff(start, 'hours', true);
  if (hours <= 0 || hours > MAX_VISIT_HOURS) {
    const message = `end must be after start by at most ${MAX_VISIT_HOURS} hours, received ${end}`;
    throw createFieldError('end', 'visitDuration', message, {max: MAX_VISIT_HOURS});
  }
}

function isAwaitingArrival(visit, currentTime) {
  return ['pending', 'approved'].includes(getVisitStatus(visit, currentTime));
}

/** A visitor cancels up to the start; the host or an admin, until the visitor arrives. */
function canCancelVisit(visit, {isVisitor, currentTime}) {
  const hasStarted = moment(currentTime).isAfter(visit.start);
  return isAwaitingArrival(visit, currentTime) && !(isVisitor && hasStarted);
}

function isVisitorOnSite({checkedInAt, checkedOutAt}) {
  return Boolean(checkedInAt) && !checkedOutAt;
}

/** What the visitor, or else the host or an admin, can do with a visit. */
export function getVisitActions(visit, {isVisitor, currentTime}) {
  const hasReschedulesLeft = visit.rescheduleCount < MAX_RESCHEDULE_COUNT;
  return {
    canReschedule: isVisitor && hasReschedulesLeft && isAwaitingArrival(visit, currentTime),
    canCancel: canCancelVisit(visit, {isVisitor, currentTime}),
    canCheckOut: isVisitorOnSite(visit),
    canClose: !isVisitor && getVisitStatus(visit, currentTime) === 'checked_in',
  };
}

export function assertVisitReschedulable(visit, currentTime) {
  if (!isAwaitingArrival(visit, currentTime)) {
    throw new ApiError(
      'VISIT_NOT_RESCHEDULABLE',
      `status must be pending or approved, received ${getVisitStatus(visit, currentTime)}`,
    );
  }
  if (visit.rescheduleCount >= MAX_RESCHEDULE_COUNT) {
    throw new ApiError(
      'RESCHEDULE_LIMIT_REACHED',
      `rescheduleCount must be below ${MAX_RESCHEDULE_COUNT}`,
      {max: MAX_RESCHEDULE_COUNT},
    );
  }
}

export function assertVisitCancellable(visit, {isVisitor, currentTime}) {
  if (!canCancelVisit(visit, {isVisitor, currentTime})) {
    throw new ApiError(
      'VISIT_NOT_CANCELLABLE',
      'status must be pending or approved, and a visitor must cancel by start',
    );
  }
}

export function assertVisitorOnSite(visit) {
  if (!isVisitorOnSite(visit)) {
    throw new ApiError('VISITOR_NOT_ON_SITE', 'checkedInAt must be set and checkedOutAt null');
  }
}

export function assertVisitClosable(visit, currentTime) {
  const status = getVisitStatus(visit, currentTime);
  if (status !== 'checked_in') {
    throw new ApiError('VISITOR_NOT_ON_SITE', `status must be checked_in, received ${status}`);
  }
}

export function canApproveVisit({idCheck, isBlocked}) {
  return idCheck.status === 'verified' && !isBlocked;
}

export function assertVisitApprovable({idCheck, isBlocked}) {
  if (idCheck.status !== 'verified') {
    throw new ApiError('ID_NOT_VERIFIED', `ID status must be verified, received ${idCheck.status}`);
  }
  if (isBlocked) throw new ApiError('VISITOR_BLOCKED', 'the organisation has blocked the visitor');
}
