import {isAdmin} from '@portico/domain/accounts';
import {findPendingStep, resolveAssignees, SUBJECT_TOPICS} from '@portico/domain/approvals';
import {notifyPeople} from '../notifications/service.js';
import {listAdminIds} from '../people/queries.js';
import {listEmployeesByIds} from './chainQueries.js';
import {buildApprovalRequestedNotification} from './notifications.js';
import * as queries from './queries.js';
import {getSubjectSummary} from './subjects.js';

export async function publishApprovalChange({realtime}, db, approval) {
  const {subject, orgId, requesterId, hostId} = approval;
  const assigneeIds = (await queries.listSteps(db, approval)).flatMap(step => step.assigneeIds);
  realtime.publishChange(db, {
    topics: ['Approvals', SUBJECT_TOPICS[subject]],
    personIds: [requesterId, hostId, ...assigneeIds],
    orgId,
  });
}

/** Stores who may decide the pending step, and notifies those who could not before. */
async function assignPendingStep(context, db, approval, {excludedPersonId} = {}) {
  const {orgId, requesterId, approvalRound} = approval;
  const steps = await queries.listSteps(db, approval);
  const step = findPendingStep(steps);
  const isIncluded = id => id !== excludedPersonId;
  const assignees = resolveAssignees({
    kind: step.kind,
    candidates: await listEmployeesByIds(db, orgId, step.candidateIds.filter(isIncluded)),
    adminIds: (await listAdminIds(db, orgId)).filter(isIncluded),
    requesterId,
    earlierApproverIds: steps
      .filter(earlierStep => earlierStep.approvalRound === approvalRound)
      .map(earlierStep => earlierStep.approverId),
  });
  await queries.setStepAssignees(db, step.id, assignees);

  const addedIds = assignees.assigneeIds.filter(id => !step.assigneeIds.includes(id));
  const removedIds = step.assigneeIds.filter(id => !assignees.assigneeIds.includes(id));
  context.realtime.publishChange(db, {
    topics: ['Approvals'],
    personIds: [...addedIds, ...removedIds],
  });
  if (addedIds.length === 0) return;
  const summary = await getSubjectSummary(context, db, approval);
  await notifyPeople(context, db, addedIds, buildApprovalRequestedNotification(approval, summary));
}

/** Makes `approval.level` the pending step. */
export async function openLevel(context, db, approval) {
  await queries.markStepPending(db, approval, context.clock.now());
  await assignPendingStep(context, db, approval);
}

/**
 * Reassigns pending requests after a person joined, changed roles or left. `person.active` is false
 * for someone who is being deleted, even while their row is still active.
 */
export async function reassignApprovals(context, db, person) {
  const approvals = await queries.lockApprovalsAffectedBy(db, {
    orgId: person.orgId,
    personId: person.id,
    isAdmin: isAdmin(person),
  });
  const excludedPersonId = person.active ? null : person.id;
  for (const approval of approvals) {
    await assignPendingStep(context, db, approval, {excludedPersonId});
  }
}
