import {APPROVAL_SUBJECTS, getDefaultChainLevels, isApprover} from '@portico/domain/approvals';
import {ApiError} from '@portico/domain/errors';
import {assertFound} from '../../platform/database/assertFound.js';
import {recordAuditEvent} from '../audit/service.js';
import {buildChainUpdatedEvent} from './auditEvents.js';
import {listChainLevels, listEmployeesByIds, replaceChain} from './chainQueries.js';

async function describeChain(db, orgId, subject) {
  const levels = [];
  for (const {approverIds, ...chainLevel} of await listChainLevels(db, orgId, subject)) {
    const people = await listEmployeesByIds(db, orgId, approverIds);
    const approvers = people.map(person => ({
      id: person.id,
      name: person.name,
      isEligible: isApprover(person),
    }));
    levels.push({...chainLevel, approvers});
  }
  return {subject, levels};
}

async function assertApproversEligible(db, orgId, approverIds) {
  const people = await listEmployeesByIds(db, orgId, approverIds);
  for (const approverId of approverIds) {
    const person = people.find(({id}) => id === approverId);
    if (isApprover(assertFound(person, 'approver'))) continue;
    throw new ApiError(
      'APPROVER_NOT_ELIGIBLE',
      `approverIds must identify active approvers or admins, received ${approverId}`,
      {name: person.name},
    );
  }
}

export async function listChains({database, actor}) {
  const chains = APPROVAL_SUBJECTS.map(subject => describeChain(database, actor.orgId, subject));
  return {items: await Promise.all(chains)};
}

export function editChain(context, subject, {levels}) {
  const {orgId} = context.actor;
  const approverIds = levels.flatMap(level => level.approverIds);
  return context.transact(async db => {
    await assertApproversEligible(db, orgId, approverIds);
    await replaceChain(db, {orgId, subject, levels, editedAt: context.clock.now()});
    await recordAuditEvent(context, db, buildChainUpdatedEvent(subject, levels.length));
    context.realtime.publishChange(db, {topics: ['ApprovalChains', 'Organisation'], orgId});
    return describeChain(db, orgId, subject);
  });
}

export async function createDefaultChains(_context, db, organisation) {
  for (const subject of APPROVAL_SUBJECTS) {
    const levels = getDefaultChainLevels(subject);
    await replaceChain(db, {orgId: organisation.id, subject, levels, editedAt: null});
  }
}
