import {
  ACTIVE_LEAVE_STATUSES,
  assertHasWorkingDates,
  assertLeaveCancellable,
  assertRequestableYears,
  assertSufficientBalance,
  countLeaveDays,
  createOverlapError,
  isLeaveCancellable,
} from '@portico/domain/leave';
import {ApiError} from '@portico/domain/errors';
import {assertFound} from '../../platform/database/assertFound.js';
import {getLocalDate} from '../../platform/time.js';
import {getApprovalProgress, startApproval, withdrawApproval} from '../approvals/service.js';
import {recordAuditEvent} from '../audit/service.js';
import {notifyPeople} from '../notifications/service.js';
import {shareLockOrganisation} from '../organisations/shareLockOrganisation.js';
import {lockPerson} from '../people/queries.js';
import {emitWebhookEvent} from '../webhooks/events.js';
import {buildApprovedLeaveCancelledEvent} from './auditEvents.js';
import {getOrganisationDate, listCharges} from './balanceService.js';
import {buildLeaveCancelledNotification} from './notifications.js';
import {findLeaveType} from './policyQueries.js';
import * as queries from './queries.js';
import {getWorkingDates, loadWorkCalendar} from './workCalendar.js';

const getSubjectKey = requestId => ({subject: 'leave', subjectId: requestId});

async function assertLeaveTypeActive(db, orgId, typeId) {
  const {archivedAt} = assertFound(await findLeaveType(db, orgId, typeId), 'leave type');
  if (archivedAt) throw new ApiError('LEAVE_TYPE_ARCHIVED', `leave type ${typeId} is archived`);
}

async function assertNoOverlap(db, personId, range) {
  const [overlappingRequest] = await queries.listOverlappingRequests(db, personId, range);
  if (overlappingRequest) throw createOverlapError(overlappingRequest);
}

async function getOwnRequest(db, personId, requestId) {
  const request = await queries.findLeaveRequest(db, requestId);
  return assertFound(request?.personId === personId ? request : null, 'leave request');
}

export function listLeaveRequests({database, actor}, query) {
  return queries.selectLeaveRequestPage(database, actor.id, query);
}

export async function getLeaveRequest(context, requestId) {
  const {database, actor} = context;
  const request = await getOwnRequest(database, actor.id, requestId);
  return {
    ...request,
    canCancel: isLeaveCancellable(request, await getOrganisationDate(context, database)),
    progress: await getApprovalProgress(context, database, getSubjectKey(requestId)),
  };
}

export function applyForLeave(context, input) {
  const {actor, clock} = context;
  const {orgId, id: personId} = actor;
  return context.transact(async db => {
    const organisation = await shareLockOrganisation(db, orgId);
    await lockPerson(db, personId);

    assertRequestableYears(input, getLocalDate(clock.now(), organisation.timeZone));
    await assertLeaveTypeActive(db, orgId, input.typeId);
    const workingDates = getWorkingDates(await loadWorkCalendar(db, orgId, input), input);
    assertHasWorkingDates(workingDates, input);
    await assertNoOverlap(db, personId, input);
    assertSufficientBalance(await listCharges(db, {...input, orgId, personId}, workingDates));

    const days = countLeaveDays(workingDates, input.halfDay);
    const fields = {...input, days, createdAt: clock.now()};
    const requestId = await queries.insertLeaveRequest(db, actor, fields, workingDates);
    await startApproval(context, db, {...getSubjectKey(requestId), orgId, requesterId: personId});
    return queries.findLeaveRequest(db, requestId);
  });
}

export async function changeLeaveStatus(context, db, request, {status, level = request.level}) {
  const {id, orgId, personId} = request;
  await queries.updateLeaveStatus(db, id, {status, level});
  if (status === 'pending') return;

  if (!ACTIVE_LEAVE_STATUSES.includes(status)) await queries.deleteLeaveDays(db, id);
  await emitWebhookEvent(context, db, {orgId, type: `leave.${status}`, recordId: id});
  const personIds = await queries.listTeamMemberIds(db, personId);
  context.realtime.publishChange(db, {topics: ['Leave', 'Attendance'], personIds, orgId});
}

async function publishApprovedLeaveCancelled(context, db, request) {
  const {actor} = context;
  await recordAuditEvent(context, db, buildApprovedLeaveCancelledEvent(request));
  if (actor.managerId) {
    await notifyPeople(
      context,
      db,
      [actor.managerId],
      buildLeaveCancelledNotification(actor, request),
    );
  }
}

async function cancelRequest(context, db, request) {
  await withdrawApproval(context, db, getSubjectKey(request.id));
  await changeLeaveStatus(context, db, request, {status: 'cancelled'});
}

export function cancelLeave(context, requestId) {
  const personId = context.actor.id;
  return context.transact(async db => {
    await shareLockOrganisation(db, context.actor.orgId);
    await lockPerson(db, personId);
    const request = await getOwnRequest(db, personId, requestId);
    assertLeaveCancellable(request, await getOrganisationDate(context, db));

    await cancelRequest(context, db, request);
    if (request.status === 'approved') await publishApprovedLeaveCancelled(context, db, request);
    return queries.findLeaveRequest(db, requestId);
  });
}

export async function cancelPendingLeave(context, db, person) {
  const requests = await queries.listAllLeaveRequests(db, person.id);
  for (const request of requests.filter(({status}) => status === 'pending')) {
    await cancelRequest(context, db, request);
  }
}
