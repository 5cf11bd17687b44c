import {normaliseRoles} from '@portico/domain/accounts';
import {ApiError} from '@portico/domain/errors';
import {getCaller} from '../../platform/caller.js';
import {assertFound} from '../../platform/database/assertFound.js';
import {runFeatureHooks} from '../../platform/featureHooks.js';
import {recordAuditEvent} from '../audit/service.js';
import {endPersonSessions} from '../auth/service.js';
import {lockOrganisation} from '../organisations/queries.js';
import {
  buildEmployeeDeactivatedEvent,
  buildEmployeeReactivatedEvent,
  buildEmployeeUpdatedEvent,
} from './auditEvents.js';
import {
  assertActiveManager,
  assertEmployeeNumberAvailable,
  assertNotLastAdmin,
  publishMembershipChange,
} from './membership.js';
import * as queries from './queries.js';

export function listEmployees({database, actor}, query) {
  return queries.selectEmployeePage(database, actor.orgId, query);
}

export async function getEmployee({database, actor}, personId) {
  return assertFound(await queries.findEmployee(database, actor.orgId, personId), 'employee');
}

// The organisation lock stops two admins from demoting each other at once.
async function lockEmployee(db, orgId, personId) {
  await lockOrganisation(db, orgId);
  return assertFound(await queries.findEmployee(db, orgId, personId), 'employee');
}

async function assertManagerAssignable(db, orgId, {id, managerId}) {
  await assertActiveManager(db, orgId, managerId);
  if (managerId && (await queries.isInReportingLine(db, managerId, id))) {
    throw new ApiError(
      'MANAGER_CYCLE',
      'managerId must not be the employee or one of their reports',
    );
  }
}

/** Applies any of `name`, `roles`, `employeeNumber` and `managerId`. */
export function editEmployee(context, personId, changes) {
  const {orgId} = getCaller(context);
  return context.transact(async db => {
    const current = await lockEmployee(db, orgId, personId);
    const edited = {...current, ...changes, roles: normaliseRoles(changes.roles ?? current.roles)};
    if (!edited.roles.includes('admin')) await assertNotLastAdmin(db, orgId, personId);
    if (edited.managerId !== current.managerId) await assertManagerAssignable(db, orgId, edited);
    await assertEmployeeNumberAvailable(db, orgId, edited);

    const person = await queries.updateEmployee(db, edited);
    await runFeatureHooks(context, 'onEmployeeUpdated', db, person);
    await recordAuditEvent(context, db, buildEmployeeUpdatedEvent(person));
    publishMembershipChange(context, db, person, current.managerId);
    return queries.findEmployee(db, orgId, personId);
  });
}

export function deactivateEmployee(context, personId) {
  const {orgId} = getCaller(context);
  return context.transact(async db => {
    const employee = await lockEmployee(db, orgId, personId);
    if (!employee.active) return employee;
    await assertNotLastAdmin(db, orgId, personId);

    const person = await queries.setDeactivatedAt(db, personId, context.clock.now());
    await endPersonSessions(context, db, personId);
    await runFeatureHooks(context, 'onEmployeeDeactivated', db, person);
    await recordAuditEvent(context, db, buildEmployeeDeactivatedEvent(person));
    publishMembershipChange(context, db, person);
    return queries.findEmployee(db, orgId, personId);
  });
}

// A deactivated admin who has kept an API key could otherwise restore their own access.
function assertReactivationAllowed({apiKey}, {roles}) {
  if (apiKey && roles.includes('admin')) {
    throw new ApiError(
      'FORBIDDEN',
      'an API key cannot reactivate an employee whose roles include admin',
    );
  }
}

export function reactivateEmployee(context, personId) {
  const {orgId} = getCaller(context);
  return context.transact(async db => {
    const employee = await lockEmployee(db, orgId, personId);
    if (employee.active) return employee;
    assertReactivationAllowed(context, employee);
    await queries.insertInactivePeriod(db, personId, context.clock.now());

    const person = await queries.setDeactivatedAt(db, personId, null);
    await runFeatureHooks(context, 'onEmployeeUpdated', db, person);
    await recordAuditEvent(context, db, buildEmployeeReactivatedEvent(person));
    publishMembershipChange(context, db, person);
    return queries.findEmployee(db, orgId, personId);
  });
}
