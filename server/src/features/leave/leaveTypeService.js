import {ApiError} from '@portico/domain/errors';
import {getDefaultLeaveTypes, MAX_ACTIVE_LEAVE_TYPES} from '@portico/domain/leave';
import {assertFound} from '../../platform/database/assertFound.js';
import {recordAuditEvent} from '../audit/service.js';
import {lockOrganisation} from '../organisations/queries.js';
import {buildLeaveTypeChangeEvent} from './auditEvents.js';
import * as queries from './policyQueries.js';

async function recordLeaveTypeChange(context, db, change, leaveType) {
  await recordAuditEvent(context, db, buildLeaveTypeChangeEvent(change, leaveType));
  context.realtime.publishChange(db, {topics: ['Leave'], orgId: context.actor.orgId});
}

async function assertWithinTypeLimit(db, orgId) {
  if ((await queries.countActiveLeaveTypes(db, orgId)) <= MAX_ACTIVE_LEAVE_TYPES) return;
  throw new ApiError(
    'LEAVE_TYPE_LIMIT_REACHED',
    `active leave type count must be at most ${MAX_ACTIVE_LEAVE_TYPES}`,
    {max: MAX_ACTIVE_LEAVE_TYPES},
  );
}

export function listLeaveTypes({database, actor}, query) {
  return queries.selectLeaveTypePage(database, actor.orgId, query);
}

export function createLeaveType(context, input) {
  const {orgId} = context.actor;
  return context.transact(async db => {
    await lockOrganisation(db, orgId);
    const leaveType = await queries.insertLeaveType(db, orgId, input);
    await assertWithinTypeLimit(db, orgId);
    await recordLeaveTypeChange(context, db, 'created', leaveType);
    return leaveType;
  });
}

export function editLeaveType(context, typeId, input) {
  return context.transact(async db => {
    const leaveType = await queries.updateLeaveType(db, context.actor.orgId, typeId, input);
    await recordLeaveTypeChange(context, db, 'updated', assertFound(leaveType, 'leave type'));
    return leaveType;
  });
}

/** Deletes a leave type, or archives it if any request refers to it. */
export function removeLeaveType(context, typeId) {
  const {orgId} = context.actor;
  return context.transact(async db => {
    await lockOrganisation(db, orgId);
    const leaveType = assertFound(await queries.findLeaveType(db, orgId, typeId), 'leave type');
    const archived = !(await queries.deleteLeaveTypeWithoutHistory(db, typeId));
    if (archived) await queries.setLeaveTypeArchivedAt(db, orgId, typeId, context.clock.now());
    await recordLeaveTypeChange(context, db, archived ? 'archived' : 'deleted', leaveType);
    return {archived};
  });
}

export function restoreLeaveType(context, typeId) {
  const {orgId} = context.actor;
  return context.transact(async db => {
    await lockOrganisation(db, orgId);
    const leaveType = await queries.setLeaveTypeArchivedAt(db, orgId, typeId, null);
    await assertWithinTypeLimit(db, orgId);
    await recordLeaveTypeChange(context, db, 'restored', assertFound(leaveType, 'leave type'));
    return leaveType;
  });
}

export async function createDefaultLeaveTypes({actor}, db, organisation) {
  for (const leaveType of getDefaultLeaveTypes(actor.language)) {
    await queries.insertLeaveType(db, organisation.id, leaveType);
  }
}
