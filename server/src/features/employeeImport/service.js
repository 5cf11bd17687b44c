import {randomUUID} from 'node:crypto';
import {recordAuditEvent} from '../audit/service.js';
import {buildImportEvent} from '../invitations/auditEvents.js';
import {consumeInvitationQuota, sendInvitations} from '../invitations/service.js';
import {lockOrganisation} from '../organisations/queries.js';
import {parseEmployeeFile} from './parseEmployeeFile.js';
import {planImport} from './planImport.js';
import {listEmployeesAndInvitees} from './queries.js';

const IMPORT_LIMIT = {name: 'employee-import', count: 300, windowSeconds: 3600};

const selectNewRows = plan => plan.rows.filter(row => row.status === 'new');

/** Ids are assigned here, so that a row can name a manager who is invited by the same file. */
function buildInvitees(newRows, members) {
  const newMembers = newRows.map(({email}) => ({email, invitationId: randomUUID()}));
  const membersByEmail = new Map([...members, ...newMembers].map(member => [member.email, member]));
  return newRows.map(row => ({
    ...row,
    id: membersByEmail.get(row.email).invitationId,
    managerId: membersByEmail.get(row.managerEmail)?.personId,
    managerInvitationId: membersByEmail.get(row.managerEmail)?.invitationId,
  }));
}

export async function importEmployees(context, file, {dryRun}) {
  const {orgId} = context.actor;
  await context.rateLimiter.consume(IMPORT_LIMIT, orgId);
  const records = parseEmployeeFile(file);
  const preview = planImport(records, await listEmployeesAndInvitees(context.database, orgId));
  const newRowCount = selectNewRows(preview).length;
  if (dryRun || newRowCount === 0) return {...preview, invitedCount: 0};

  await consumeInvitationQuota(context, newRowCount);
  return context.transact(async db => {
    // The plan is made again under the lock, so that concurrent imports add no duplicates.
    await lockOrganisation(db, orgId);
    const members = await listEmployeesAndInvitees(db, orgId);
    const plan = planImport(records, members);
    const invitations = await sendInvitations(
      context,
      db,
      buildInvitees(selectNewRows(plan), members),
    );
    await recordAuditEvent(context, db, buildImportEvent(invitations.length));
    context.realtime.publishChange(db, {topics: ['Employees', 'Organisation'], orgId});
    return {...plan, invitedCount: invitations.length};
  });
}
