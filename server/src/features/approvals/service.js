import {describeProgress, listCandidateIds} from '@portico/domain/approvals';
import {shareLockOrganisation} from '../organisations/shareLockOrganisation.js';
import {findPerson} from '../people/queries.js';
import {openLevel, publishApprovalChange} from './assignmentService.js';
import {listChainLevels} from './chainQueries.js';
import * as queries from './queries.js';

// The features that own a subject call these, with a `request` of at least `{subject, subjectId}`.

/** Ends the pending round, if there is one, without a decision. */
export async function withdrawApproval(context, db, request) {
  const approval = await queries.lockPendingApproval(db, request);
  if (!approval) return;
  await queries.markStepWithdrawn(db, approval);
  await queries.updateApproval(db, approval.id, {status: 'withdrawn', level: approval.level});
  await publishApprovalChange(context, db, approval);
}

/**
 * Starts a round at level 1 with a copy of the current chain; earlier rounds keep their steps.
 * `request` also holds `orgId`, `requesterId` and, for a visit, `hostId`.
 */
export async function startApproval(context, db, request) {
  const {orgId, subject, requesterId, hostId} = request;
  // A concurrent deactivation of an approver either precedes this round or reassigns it.
  await shareLockOrganisation(db, orgId);
  await withdrawApproval(context, db, request);

  const approval = await queries.insertApproval(db, request, context.clock.now());
  const {managerId} = await findPerson(db, requesterId);
  for (const chainLevel of await listChainLevels(db, orgId, subject)) {
    const candidateIds = listCandidateIds(chainLevel, {managerId, hostId});
    await queries.insertStep(db, approval, {...chainLevel, candidateIds});
  }
  await openLevel(context, db, approval);
  await publishApprovalChange(context, db, approval);
  return {approvalRound: approval.approvalRound};
}

/** Returns null once the requester has been deleted. */
export async function getApprovalProgress({actor}, db, request) {
  const approval = await queries.findLatestApproval(db, request);
  return approval && describeProgress(approval, await queries.listSteps(db, request), actor);
}
