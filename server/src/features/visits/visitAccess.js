import {isAdmin} from '@portico/domain/accounts';
import {assertFound} from '../../platform/database/assertFound.js';
import {shareLockOrganisation} from '../organisations/shareLockOrganisation.js';
import {lockPerson} from '../people/queries.js';
import {findVisit, lockVisit} from './queries.js';

function canAccessVisit(actor, {visitorId, hostId, orgId}) {
  return [visitorId, hostId].includes(actor.id) || (isAdmin(actor) && actor.orgId === orgId);
}

/** Throws NOT_FOUND unless the actor is the visit's visitor, its host or an admin. */
export async function getAccessibleVisit(db, actor, visitId) {
  const visit = await findVisit(db, visitId);
  return assertFound(visit && canAccessVisit(actor, visit) ? visit : null, 'visit');
}

/** Takes the locks in the order that approval decisions and gate checks take them. */
export async function lockVisitorAndVisit(db, {id, visitorId}) {
  await lockPerson(db, visitorId);
  return lockVisit(db, id);
}

export async function lockAccessibleVisit(db, actor, visitId) {
  const visit = await getAccessibleVisit(db, actor, visitId);
  await shareLockOrganisation(db, visit.orgId);
  return assertFound(await lockVisitorAndVisit(db, visit), 'visit');
}
