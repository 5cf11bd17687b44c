import {isAdmin} from '../accounts/index.js';
import {ApiError} from '../errors/index.js';

function hasAssignee(steps, personId) {
  return steps.some(step => step.assigneeIds.includes(personId));
}

export function findPendingStep(steps) {
  return steps.find(step => step.status === 'pending');
}

export function canDecide(steps, personId) {
  return findPendingStep(steps)?.assigneeIds.includes(personId) ?? false;
}

/** Admins see every request; anyone else sees those that have been assigned to them. */
export function assertApprovalVisible(steps, person) {
  if (isAdmin(person) || hasAssignee(steps, person.id)) return;
  throw new ApiError('NOT_APPROVER', 'caller must be an admin or an approver of the request');
}

/**
 * Returns the pending step among the steps of all rounds, if personId may decide it. `level` and
 * `approvalRound` are the ones that the approver saw, so that a late decision is not applied to
 * the next level or to a changed request.
 */
export function getDecidableStep(steps, personId, {level, approvalRound}) {
  const step = findPendingStep(steps);
  const isCurrent = step?.level === level && step?.approvalRound === approvalRound;
  if (isCurrent && canDecide(steps, personId)) return step;
  if (!hasAssignee(steps, personId)) {
    throw new ApiError('NOT_APPROVER', `caller must be an approver of level ${level}`);
  }
  throw new ApiError('ALREADY_DECIDED', "the caller's level is no longer pending");
}

/** The request's `{status, level}` after a decision on `level`. */
export function getDecisionOutcome(decision, {level, levelCount}) {
  if (decision === 'approved' && level < levelCount) return {status: 'pending', level: level + 1};
  return {status: decision, level};
}
