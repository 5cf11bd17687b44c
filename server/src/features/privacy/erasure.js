import {ApiError} from '@portico/domain/errors';
import {runFeatureHooks} from '../../platform/featureHooks.js';
import {eraseIdempotencyRecords} from '../../platform/http/idempotencyRetention.js';
import {recordAuditEvent} from '../audit/service.js';
import {isLastAdmin} from '../employees/membership.js';
import {countActiveEmployees, setDeactivatedAt} from '../employees/queries.js';
import {lockOrganisation} from '../organisations/queries.js';
import {deleteOrganisationAsLastMember} from '../organisations/service.js';
import {findPerson, lockPerson} from '../people/queries.js';
import {buildDeletionCompletedEvent} from './auditEvents.js';
import {completeOpenRequest, deletePerson, listVisitedOrgIds} from './queries.js';

/** Locks the person's organisation and then the person. Returns null if they no longer exist. */
export async function lockPersonWithOrganisation(db, personId) {
  const person = await findPerson(db, personId);
  if (person?.orgId) await lockOrganisation(db, person.orgId);
  return lockPerson(db, personId);
}

export async function assertErasable(db, {id, orgId}) {
  if (orgId && (await isLastAdmin(db, orgId, id)) && (await countActiveEmployees(db, orgId)) > 1) {
    throw new ApiError('LAST_ADMIN', 'the last admin cannot be deleted while employees are active');
  }
}

async function endEmployment(context, db, person) {
  if (await isLastAdmin(db, person.orgId, person.id)) {
    await deleteOrganisationAsLastMember(context, db, person);
    return;
  }
  if (person.active) {
    const deactivatedPerson = await setDeactivatedAt(db, person.id, context.clock.now());
    await runFeatureHooks(context, 'onEmployeeDeactivated', db, deactivatedPerson);
  }
  await recordAuditEvent(context, db, buildDeletionCompletedEvent(person));
  context.realtime.publishChange(db, {topics: ['Deletions', 'Employees'], orgId: person.orgId});
}

/** Deletes a locked person. Foreign keys delete or unlink the rows that the features' hooks leave. */
export async function erasePerson(context, db, person) {
  await assertErasable(db, person);
  const orgIds = [person.orgId, ...(await listVisitedOrgIds(db, person.id))];
  if (person.orgId) await endEmployment(context, db, person);
  await runFeatureHooks(context, 'erasePersonalData', db, person);
  await eraseIdempotencyRecords(context, db, person, orgIds);
  await completeOpenRequest(db, person.id, context.clock.now());
  await deletePerson(db, person.id);
  db.afterCommit(() => context.realtime.disconnectPerson(person.id));
}
