import {ROLES} from '@portico/domain/accounts';
import {ApiError} from '@portico/domain/errors';
import {ORGANISATION_CODE_LENGTH} from '@portico/domain/organisations';
import {runFeatureHooks} from '../../platform/featureHooks.js';
import {generateReadableCode} from '../../platform/readableCode.js';
import {normaliseTimeZone} from '../../platform/time.js';
import {recordAuditEvent} from '../audit/service.js';
import {joinOrganisation} from '../employees/membership.js';
import {countActiveEmployees} from '../employees/queries.js';
import {buildOrganisationCreatedEvent, buildOrganisationUpdatedEvent} from './auditEvents.js';
import * as queries from './queries.js';

async function insertWithUniqueCode(db, fields) {
  const code = generateReadableCode(ORGANISATION_CODE_LENGTH);
  const organisation = await queries.insertOrganisation(db, {...fields, code});
  return organisation ?? insertWithUniqueCode(db, fields);
}

export function createOrganisation(context, {name, adminName, timeZone}) {
  return context.transact(async db => {
    const organisation = await insertWithUniqueCode(db, {
      name,
      timeZone: normaliseTimeZone(timeZone),
      createdAt: context.clock.now(),
    });
    await runFeatureHooks(context, 'onOrganisationCreated', db, organisation);
    await joinOrganisation(context, db, {orgId: organisation.id, name: adminName, roles: ROLES});
    await recordAuditEvent(context, db, buildOrganisationCreatedEvent(organisation));
    return organisation;
  });
}

export function editOrganisation(context, input) {
  const {orgId} = context.actor;
  return context.transact(async db => {
    const timeZone = normaliseTimeZone(input.timeZone);
    const organisation = await queries.updateOrganisation(db, orgId, {...input, timeZone});
    await recordAuditEvent(context, db, buildOrganisationUpdatedEvent(organisation));
    context.realtime.publishChange(db, {topics: ['Organisation', 'Me'], orgId});
    return organisation;
  });
}

/** Deletes the organisation of its only active member, with all its records. */
export async function deleteOrganisationAsLastMember(context, db, member) {
  await queries.lockOrganisation(db, member.orgId);
  const activeEmployeeCount = await countActiveEmployees(db, member.orgId);
  if (activeEmployeeCount > 1) {
    throw new ApiError(
      'ORGANISATION_HAS_MEMBERS',
      `active employee count must be 1, received ${activeEmployeeCount}`,
    );
  }
  await runFeatureHooks(context, 'onOrganisationClosing', db, member);
  await runFeatureHooks(context, 'onEmployeeDeactivated', db, {...member, active: false});
  await queries.deleteOrganisation(db, member.orgId);
  context.realtime.publishChange(db, {topics: ['Me'], personIds: [member.id]});
}

export function closeOrganisation(context) {
  return context.transact(db => deleteOrganisationAsLastMember(context, db, context.actor));
}

export function getSetupStatus(context) {
  return runFeatureHooks(context, 'describeSetup', context.database, context.actor.orgId);
}

export async function describeMembership(_context, db, {orgId}) {
  if (!orgId) return {organisation: null};
  const {id, name, code, timeZone} = await queries.findOrganisation(db, orgId);
  return {organisation: {id, name, code, timeZone}};
}
