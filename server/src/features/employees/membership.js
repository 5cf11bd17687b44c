import {normaliseRoles} from '@portico/domain/accounts';
import {ApiError} from '@portico/domain/errors';
import {runFeatureHooks} from '../../platform/featureHooks.js';
import {listAdminIds, lockPerson} from '../people/queries.js';
import {findEmployee, isEmployeeNumberTaken, setMembership} from './queries.js';

export function publishMembershipChange({realtime}, db, person, previousManagerId) {
  db.afterCommit(() => realtime.updateAdminRoom(person));
  realtime.publishChange(db, {topics: ['Employees', 'Organisation'], orgId: person.orgId});
  realtime.publishChange(db, {
    topics: ['Me', 'Employees'],
    personIds: [person.id, person.managerId, previousManagerId],
  });
}

/** Makes the caller an employee of `membership.orgId`. */
export async function joinOrganisation(context, db, membership) {
  const account = await lockPerson(db, context.actor.id);
  if (account.kind === 'employee') {
    throw new ApiError('ALREADY_EMPLOYEE', 'the account already belongs to an organisation');
  }
  const roles = normaliseRoles(membership.roles);
  const person = await setMembership(db, account.id, {...membership, roles}, context.clock.now());
  await runFeatureHooks(context, 'onEmployeeJoined', db, person);
  publishMembershipChange(context, db, person);
}

export async function isLastAdmin(db, orgId, personId) {
  const adminIds = await listAdminIds(db, orgId);
  return adminIds.length === 1 && adminIds[0] === personId;
}

export async function assertNotLastAdmin(db, orgId, personId) {
  if (await isLastAdmin(db, orgId, personId)) {
    throw new ApiError('LAST_ADMIN', 'the organisation must keep one active admin');
  }
}

export async function assertActiveManager(db, orgId, managerId) {
  if (managerId && !(await findEmployee(db, orgId, managerId))?.active) {
    throw new ApiError('NOT_FOUND', 'managerId must identify an active employee');
  }
}

export async function assertEmployeeNumberAvailable(db, orgId, {employeeNumber, email}) {
  if (employeeNumber && (await isEmployeeNumberTaken(db, orgId, {employeeNumber, email}))) {
    throw new ApiError('EMPLOYEE_NUMBER_TAKEN', `employeeNumber ${employeeNumber} is in use`);
  }
}
