import {getDecidableStep, getDecisionOutcome} from '@portico/domain/approvals';
import {recordAuditEvent} from '../audit/service.js';
import {notifyPeople} from '../notifications/service.js';
import {shareLockOrganisation} from '../organisations/shareLockOrganisation.js';
import {lockPerson} from '../people/queries.js';
import {openLevel, publishApprovalChange} from './assignmentService.js';
import {buildDecisionEvent, buildExceptionUsedEvent} from './auditEvents.js';
import {getLatestApproval} from './inboxService.js';
import {buildRequestDecidedNotification} from './notifications.js';
import * as queries from './queries.js';
import {getSubjectHandler, getSubjectSummary} from './subjects.js';

/** Without `level` and `approvalRound` in the input, expects those read before the locks. */
async function lockDecidableStep({actor}, db, approval, input) {
  const {level = approval.level, approvalRound = approval.approvalRound} = input;
  await shareLockOrganisation(db, approval.orgId);
  // Serialises the decision with the requester's other requests, which can share a balance.
  await lockPerson(db, approval.requesterId);
  await queries.lockPendingApproval(db, approval);
  return getDecidableStep(await queries.listSteps(db, approval), actor.id, {level, approvalRound});
}

async function recordDecision(context, db, {approval, step, decision}) {
  await queries.setStepDecision(db, step.id, {...decision, decidedAt: context.clock.now()});
  await recordAuditEvent(context, db, buildDecisionEvent(approval, step, decision));
  if (step.assignment === 'exception') {
    await recordAuditEvent(context, db, buildExceptionUsedEvent(approval, decision.approverId));
  }
}

async function notifyRequester(context, db, approval, decision) {
  if (approval.requesterId === decision.approverId) return;
  const summary = await getSubjectSummary(context, db, approval);
  const notification = buildRequestDecidedNotification(approval, summary, decision);
  await notifyPeople(context, db, [approval.requesterId], notification);
}

export function decideRequest(context, request, input) {
  const {subject, subjectId} = request;
  const decision = {decision: input.decision, comment: input.comment, approverId: context.actor.id};
  return context.transact(async db => {
    const approval = await getLatestApproval(db, context.actor.orgId, request);
    const step = await lockDecidableStep(context, db, approval, input);
    const handler = getSubjectHandler(context, subject);
    await handler.assertDecidable?.(context, db, {
      subjectId,
      decision: input.decision,
      isFinalLevel: step.level === step.levelCount,
    });

    const outcome = getDecisionOutcome(input.decision, step);
    await recordDecision(context, db, {approval, step, decision});
    await queries.updateApproval(db, approval.id, outcome);
    await handler.applyDecision(context, db, {subjectId, ...outcome, comment: input.comment});

    if (outcome.status === 'pending') {
      await openLevel(context, db, {...approval, ...outcome});
    } else if (!handler.hasOwnDecisionNotification) {
      await notifyRequester(context, db, approval, decision);
    }
    await publishApprovalChange(context, db, approval);
    return outcome;
  });
}
