import {isAdmin} from '@portico/domain/accounts';
import {
  describeProgress,
  findPendingStep,
  getDecidableStep,
  getDecisionOutcome,
  listCandidateIds,
  resolveAssignees,
  SUBJECT_TOPICS,
} from '@portico/domain/approvals';
import {SOCKET_EVENTS} from '@portico/domain/realtime';
import {filterRecords, getRecord} from './records.js';

export function getLatestApproval({state}, {subject, subjectId}, criteria) {
  return getRecord([...state.approvals].reverse(), {subject, subjectId, ...criteria});
}

function listStoredSteps({state}, {subject, subjectId}) {
  return filterRecords(state.approvals, {subject, subjectId}).flatMap(approval => approval.steps);
}

export function listSteps(fake, request) {
  const getName = id => getRecord(fake.state.people, {id}).name;
  return listStoredSteps(fake, request).map(step => ({
    ...step,
    approverName: step.approverId && getName(step.approverId),
    assigneeNames: (step.status === 'unreached' ? step.candidateIds : step.assigneeIds).map(
      getName,
    ),
  }));
}

function publishChange(fake, {subject, requesterId, steps}) {
  for (const personId of new Set([requesterId, ...steps.flatMap(step => step.assigneeIds)])) {
    fake.emitToPerson(personId, SOCKET_EVENTS.dataChanged, ['Approvals', SUBJECT_TOPICS[subject]]);
  }
}

function openLevel({state}, {orgId, requesterId, level, steps}) {
  const step = steps[level - 1];
  const employees = filterRecords(state.people, {orgId});
  const assignees = resolveAssignees({
    kind: step.kind,
    candidates: employees.filter(({id}) => step.candidateIds.includes(id)),
    adminIds: employees.filter(isAdmin).map(({id}) => id),
    requesterId,
    earlierApproverIds: steps.map(({approverId}) => approverId),
  });
  Object.assign(step, {status: 'pending', ...assignees});
}

export function withdrawApproval(fake, {subject, subjectId}) {
  const [approval] = filterRecords(fake.state.approvals, {subject, subjectId, status: 'pending'});
  if (!approval) return;
  approval.status = 'withdrawn';
  findPendingStep(approval.steps).status = 'withdrawn';
  publishChange(fake, approval);
}

export function startApproval(fake, {subject, subjectId, orgId, requesterId, hostId}) {
  const {approvals, approvalChains, people} = fake.state;
  const {levels} = getRecord(approvalChains, {orgId, subject});
  const {managerId} = getRecord(people, {id: requesterId});
  const approvalRound = filterRecords(approvals, {subjectId}).length + 1;
  const steps = levels.map((chainLevel, index) => ({
    id: fake.createId(),
    approvalRound,
    level: index + 1,
    levelCount: levels.length,
    kind: chainLevel.kind,
    name: chainLevel.name,
    candidateIds: listCandidateIds(chainLevel, {managerId, hostId}),
    assigneeIds: [],
    assignment: 'chain',
    status: 'unreached',
    approverId: null,
    comment: null,
    decidedAt: null,
  }));
  const approval = {
    sequenceNumber: approvals.length + 1,
    orgId,
    subject,
    subjectId,
    requesterId,
    approvalRound,
    status: 'pending',
    level: 1,
    submittedAt: fake.clock.now(),
    steps,
  };
  approvals.push(approval);
  openLevel(fake, approval);
  publishChange(fake, approval);
  return {approvalRound};
}

export function decideRequest(fake, actor, request, {decision, comment, ...expected}) {
  const approval = getLatestApproval(fake, request, {orgId: actor.orgId});
  const {subject, subjectId, level, approvalRound} = approval;
  const steps = listStoredSteps(fake, request);
  const step = getDecidableStep(steps, actor.id, {level, approvalRound, ...expected});
  const handler = fake.approvalSubjects[subject];
  handler.assertDecidable?.({subjectId, decision, isFinalLevel: step.level === step.levelCount});

  const outcome = getDecisionOutcome(decision, step);
  Object.assign(step, {
    status: decision,
    comment,
    approverId: actor.id,
    decidedAt: fake.clock.now(),
  });
  Object.assign(approval, outcome);
  handler.applyDecision({subjectId, ...outcome, comment});
  if (outcome.status === 'pending') openLevel(fake, approval);
  publishChange(fake, approval);
  return outcome;
}

export function getApprovalProgress(fake, actor, request) {
  return describeProgress(getLatestApproval(fake, request), listSteps(fake, request), actor);
}
