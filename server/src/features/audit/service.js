import {getCaller} from '../../platform/caller.js';
import {addDays, getStartOfDate} from '../../platform/time.js';
import {findOrganisation} from '../organisations/queries.js';
import {insertAuditEvent, selectAuditPage} from './queries.js';

function getActorKind({actor, apiKey}) {
  if (actor) return 'person';
  return apiKey ? 'api_key' : 'system';
}

/**
 * Records `{action, descriptions: {en, es}, subjectPersonId?, subjectEmail?, comment?, orgId?}` as
 * an action of the caller. Descriptions must hold no personal data: they survive a deletion.
 */
export async function recordAuditEvent(context, db, event) {
  await insertAuditEvent(db, {
    ...event,
    orgId: event.orgId ?? getCaller(context).orgId,
    actorKind: getActorKind(context),
    actorId: context.actor?.id,
    at: context.clock.now(),
  });
}

export async function listAuditEvents({database, actor}, {from, to, ...query}) {
  const {timeZone} = await findOrganisation(database, actor.orgId);
  return selectAuditPage(database, actor.orgId, {
    ...query,
    language: actor.language,
    start: from && getStartOfDate(from, timeZone),
    end: to && getStartOfDate(addDays(to, 1), timeZone),
  });
}
