import {assertFound} from '../../platform/database/assertFound.js';
import {formatZonedTimestamp} from '../../platform/time.js';
import {findSite} from '../sites/queries.js';
import {countPeopleOnSite, selectEveryoneOnSite, selectOnSitePage} from './onSiteQueries.js';
import {selectGateEventPage} from './queries.js';

async function assertOwnSite({database, actor}, siteId) {
  if (siteId) assertFound(await findSite(database, actor.orgId, siteId), 'site');
}

function describeGateEvent({sequenceNumber, timeZone, ...event}) {
  return {...event, at: formatZonedTimestamp(event.at, timeZone)};
}

function describePersonOnSite({sortName, timeZone, ...person}) {
  return {...person, arrivedAt: formatZonedTimestamp(person.arrivedAt, timeZone)};
}

export async function listGateEvents(context, query) {
  await assertOwnSite(context, query.siteId);
  const page = await selectGateEventPage(context.database, context.actor.orgId, query);
  return {...page, items: page.items.map(describeGateEvent)};
}

export async function listPeopleOnSite(context, query) {
  const {database, actor, clock} = context;
  await assertOwnSite(context, query.siteId);
  const criteria = {...query, orgId: actor.orgId, currentTime: clock.now()};
  const page = await selectOnSitePage(database, criteria);
  return {
    ...page,
    ...(await countPeopleOnSite(database, criteria)),
    items: page.items.map(describePersonOnSite),
    generatedAt: criteria.currentTime,
  };
}

/** Not paginated: an evacuation needs one consistent snapshot, which pages could not give. */
export async function getRollCall(context, {siteId}) {
  await assertOwnSite(context, siteId);
  const criteria = {siteId, orgId: context.actor.orgId, currentTime: context.clock.now()};
  const people = await selectEveryoneOnSite(context.database, criteria);
  return {people: people.map(describePersonOnSite), generatedAt: criteria.currentTime};
}
