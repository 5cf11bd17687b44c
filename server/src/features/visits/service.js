import {describeVisit} from './describeVisit.js';
import {describeVisitDetail} from './describeVisitDetail.js';
import {selectVisitPage} from './listQueries.js';
import {getAccessibleVisit} from './visitAccess.js';

export async function getVisit(context, visitId) {
  const {database, actor} = context;
  return describeVisitDetail(context, database, await getAccessibleVisit(database, actor, visitId));
}

async function listVisits(context, owner, query) {
  const currentTime = context.clock.now();
  const page = await selectVisitPage(context.database, owner, {...query, currentTime});
  return {...page, items: page.items.map(visit => describeVisit(context, visit))};
}

export function listOwnVisits(context, query) {
  return listVisits(context, {visitorId: context.actor.id}, query);
}

export function listHostedVisits(context, query) {
  return listVisits(context, {hostId: context.actor.id}, query);
}

export function listOrganisationVisits(context, query) {
  return listVisits(context, {orgId: context.actor.orgId}, query);
}
