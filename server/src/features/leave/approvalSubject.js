import {assertSufficientBalance} from '@portico/domain/leave';
import {findPerson} from '../people/queries.js';
import {listCharges} from './balanceService.js';
import {
  findLeaveRequest,
  listChargedDates,
  listLeaveRequestsByIds,
  listTeamLeave,
} from './queries.js';
import {changeLeaveStatus} from './service.js';

async function listRequestCharges(db, request) {
  return listCharges(db, request, await listChargedDates(db, request.id));
}

// Pending days do not reduce the balance, so it is checked again at the final approval.
async function assertDecidable(_context, db, {subjectId, decision, isFinalLevel}) {
  if (decision !== 'approved' || !isFinalLevel) return;
  assertSufficientBalance(await listRequestCharges(db, await findLeaveRequest(db, subjectId)));
}

async function applyDecision(context, db, {subjectId, status, level}) {
  await changeLeaveStatus(context, db, await findLeaveRequest(db, subjectId), {status, level});
}

async function getDetail(_context, db, subjectId) {
  const request = await findLeaveRequest(db, subjectId);
  return {
    ...request,
    charges: await listRequestCharges(db, request),
    teamLeave: await listTeamLeave(db, await findPerson(db, request.personId), request),
  };
}

export const approvalSubject = {
  name: 'leave',
  assertDecidable,
  applyDecision,
  listSummaries: (_context, db, subjectIds) => listLeaveRequestsByIds(db, subjectIds),
  getDetail,
};
