import {unwrapBody} from '../support/apiClient.js';
import {createEmployee} from './accounts.js';

export function createApprover(server, organisation, overrides) {
  const approver = {name: 'Priya Shah', roles: ['employee', 'approver']};
  return createEmployee(server, organisation, {...approver, ...overrides});
}

/** Each level is 'manager', 'host' or a list of people. */
export function setApprovalChain(organisation, subject, levels) {
  const describeLevel = level =>
    Array.isArray(level) ? {kind: 'people', approverIds: level.map(({id}) => id)} : {kind: level};
  return unwrapBody(
    organisation.admin.api.put(`/approval-chains/${subject}`, {levels: levels.map(describeLevel)}),
  );
}

/** Returns the response, whatever its status. */
export function sendDecision(person, subject, subjectId, body = {decision: 'approved'}) {
  return person.api.post(`/approvals/${subject}/${subjectId}/decision`, body);
}

export function approveRequest(person, subject, subjectId) {
  return unwrapBody(sendDecision(person, subject, subjectId));
}

export function rejectRequest(person, subject, subjectId, comment = 'Not possible that week') {
  return unwrapBody(sendDecision(person, subject, subjectId, {decision: 'rejected', comment}));
}

export async function listApprovals(person, query) {
  return (await unwrapBody(person.api.get('/approvals', query))).items;
}
