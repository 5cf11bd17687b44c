import {
  APPROVAL_SUBJECTS,
  approvalListQuerySchema,
  assertApprovalVisible,
  canDecide,
  createChainSchema,
  decisionSchema,
  getDefaultChainLevels,
  isApprover,
} from '@portico/domain/approvals';
import {ApiError} from '@portico/domain/errors';
import {validateInput} from '@portico/domain/validation';
import {decideRequest, getApprovalProgress, getLatestApproval, listSteps} from './approvalFlow.js';
import {readPortrait} from './faceChecks.js';
import {buildSinglePage, filterRecords, getRecord} from './records.js';

function listInboxItems({state, approvalSubjects}, actor, {subject, view}) {
  const isListed = step =>
    view === 'pending' ? canDecide([step], actor.id) : step.approverId === actor.id;
  return filterRecords(state.approvals, subject ? {subject} : {}).flatMap(approval =>
    approval.steps.filter(isListed).map(({id, level, status, decidedAt}) => ({
      id,
      level,
      status,
      decidedAt,
      sequenceNumber: approval.sequenceNumber,
      subject: approval.subject,
      subjectId: approval.subjectId,
      submittedAt: approval.submittedAt,
      isOverdue: false,
      requesterName: getRecord(state.people, {id: approval.requesterId}).name,
      summary: approvalSubjects[approval.subject].getSummary(approval.subjectId),
    })),
  );
}

function describeApproval(fake, actor, request) {
  const approval = getLatestApproval(fake, request, {orgId: actor.orgId});
  const steps = listSteps(fake, request);
  assertApprovalVisible(steps, actor);
  const {id, name, employeeNumber} = getRecord(fake.state.people, {id: approval.requesterId});
  const requester = {id, name, employeeNumber, portrait: readPortrait(fake, id)};
  return {
    ...request,
    submittedAt: approval.submittedAt,
    canDecide: canDecide(steps, actor.id),
    requester: request.subject === 'visit' ? null : requester,
    request: fake.approvalSubjects[request.subject].getDetail(request.subjectId),
    progress: getApprovalProgress(fake, actor, request),
  };
}

function describeChain({state}, {orgId, subject, levels}) {
  const describeApprover = id => {
    const person = getRecord(state.people, {orgId, id});
    return {id, name: person.name, isEligible: isApprover(person)};
  };
  return {
    subject,
    levels: levels.map(({kind, name, approverIds}, index) => ({
      level: index + 1,
      kind,
      name,
      approvers: approverIds.map(describeApprover),
    })),
  };
}

function registerChainRoutes(fake) {
  const {approvalChains} = fake.state;
  fake.hooks.onOrganisationCreated.push(({id: orgId}) => {
    for (const subject of APPROVAL_SUBJECTS) {
      approvalChains.push({
        orgId,
        subject,
        levels: getDefaultChainLevels(subject),
        isEdited: false,
      });
    }
  });
  fake.hooks.describeSetup.push(orgId => ({
    hasEditedApprovalChain: filterRecords(approvalChains, {orgId, isEdited: true}).length > 0,
  }));

  fake.addRoute('GET /approval-chains', 'admin', ({actor: {orgId}}) => ({
    items: filterRecords(approvalChains, {orgId}).map(chain => describeChain(fake, chain)),
  }));

  fake.addRoute('PUT /approval-chains/:subject', 'admin', ({actor: {orgId}, params, body}) => {
    const {levels} = validateInput(createChainSchema(params.subject), body);
    const reply = describeChain(fake, {orgId, ...params, levels});
    const approvers = reply.levels.flatMap(level => level.approvers);
    const ineligible = approvers.find(approver => !approver.isEligible);
    if (ineligible) {
      throw new ApiError('APPROVER_NOT_ELIGIBLE', 'roles must include approver', {
        name: ineligible.name,
      });
    }
    Object.assign(getRecord(approvalChains, {orgId, ...params}), {levels, isEdited: true});
    return reply;
  });
}

export function registerApprovalRoutes(fake) {
  Object.assign(fake.state, {approvals: [], approvalChains: []});
  /** Each subject's routes add `{assertDecidable?, applyDecision, getSummary, getDetail}`. */
  fake.approvalSubjects = {};
  registerChainRoutes(fake);

  fake.addRoute('GET /approvals', 'employee', ({actor, query}) =>
    buildSinglePage(listInboxItems(fake, actor, validateInput(approvalListQuerySchema, query))),
  );

  fake.addRoute('GET /approvals/counts', 'employee', ({actor}) => {
    const countPending = subject => listInboxItems(fake, actor, {subject, view: 'pending'}).length;
    const counts = APPROVAL_SUBJECTS.map(subject => [subject, countPending(subject)]);
    return {total: countPending(), ...Object.fromEntries(counts)};
  });

  fake.addRoute('GET /approvals/:subject/:subjectId', 'employee', ({actor, params}) =>
    describeApproval(fake, actor, params),
  );

  fake.addRoute(
    'POST /approvals/:subject/:subjectId/decision',
    'employee',
    ({actor, params, body}) =>
      decideRequest(fake, actor, params, validateInput(decisionSchema, body)),
  );
}
