import {assertFound} from '../../platform/database/assertFound.js';
import {runFeatureHooks} from '../../platform/featureHooks.js';
import {recordAuditEvent} from '../audit/service.js';
import {describeAccount} from '../me/service.js';
import {notifyAdmins} from '../notifications/service.js';
import {lockOrganisation} from '../organisations/queries.js';
import {lockPerson} from '../people/queries.js';
import {buildDeletionCancelledEvent, buildDeletionRequestedEvent} from './auditEvents.js';
import {assertErasable, erasePerson, lockPersonWithOrganisation} from './erasure.js';
import {buildDeletionRequestedNotification} from './notifications.js';
import * as queries from './queries.js';
import {computeScheduledTime} from './schedule.js';

const DOWNLOAD_LIMIT = {name: 'personal-data', count: 10, windowSeconds: 3600};

export async function exportOwnData(context) {
  const {database, actor} = context;
  await context.rateLimiter.consume(DOWNLOAD_LIMIT, actor.id);
  return {
    exportedAt: context.clock.now(),
    account: await describeAccount(context, database, actor.id),
    ...(await runFeatureHooks(context, 'exportPersonalData', database, actor)),
  };
}

function publishRequestChange({realtime}, db, {id, orgId}) {
  realtime.publishChange(db, {topics: ['Me'], personIds: [id]});
  realtime.publishChange(db, {topics: ['Deletions'], orgId});
}

export function requestDeletion(context) {
  return context.transact(async db => {
    const person = assertFound(await lockPersonWithOrganisation(db, context.actor.id), 'person');
    await assertErasable(db, person);
    const {id: personId, orgId} = person;
    const requestedAt = context.clock.now();
    const scheduledAt = await computeScheduledTime(db, person, requestedAt);
    const request = await queries.insertRequest(db, {orgId, personId, requestedAt, scheduledAt});
    await runFeatureHooks(context, 'onDeletionRequested', db, person);

    if (scheduledAt <= requestedAt) {
      await erasePerson(context, db, person);
      return {...request, status: 'done'};
    }
    if (orgId) {
      await notifyAdmins(context, db, orgId, buildDeletionRequestedNotification(person));
      await recordAuditEvent(context, db, buildDeletionRequestedEvent(person));
    }
    publishRequestChange(context, db, person);
    return request;
  });
}

export function cancelDeletion(context) {
  const {actor} = context;
  return context.transact(async db => {
    await lockPersonWithOrganisation(db, actor.id);
    const request = await queries.deleteOpenRequest(db, actor.id);
    if (!request) return;
    if (actor.orgId) await recordAuditEvent(context, db, buildDeletionCancelledEvent(actor));
    publishRequestChange(context, db, actor);
  });
}

export function listDeletionRequests({database, actor}, query) {
  return queries.selectRequestPage(database, actor.orgId, query);
}

export function confirmDeletion(context, requestId) {
  const {orgId} = context.actor;
  return context.transact(async db => {
    // Taken before the request is read, so that a concurrent cancellation is seen.
    await lockOrganisation(db, orgId);
    const request = assertFound(
      await queries.findRequest(db, orgId, requestId),
      'deletion request',
    );
    if (request.status === 'done') return request;
    await erasePerson(context, db, await lockPerson(db, request.personId));
    return queries.findRequest(db, orgId, requestId);
  });
}
