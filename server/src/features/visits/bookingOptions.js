import {ApiError} from '@portico/domain/errors';
import {assertFound} from '../../platform/database/assertFound.js';
import {getLocalDate} from '../../platform/time.js';
import {findOrganisationByCode} from '../organisations/queries.js';
import {findSite, listActiveSites} from '../sites/queries.js';
import {assertBookingAvailable} from './booking.js';
import {searchHosts} from './bookingQueries.js';
import {listSlotStarts} from './listSlotStarts.js';

// Anyone can become a visitor, so these limits slow the guessing of codes and the listing of staff.
export const CODE_LOOKUP_LIMIT = {name: 'code-lookup', count: 120, windowSeconds: 600};
export const HOST_SEARCH_LIMIT = {name: 'host-search', count: 40, windowSeconds: 600};

async function getBookableOrganisation({database, rateLimiter, actor}, code) {
  await rateLimiter.consume(CODE_LOOKUP_LIMIT, actor.id);
  const organisation = await findOrganisationByCode(database, code);
  if (!organisation)
    throw new ApiError('ORGANISATION_NOT_FOUND', `no organisation has code ${code}`);
  await assertBookingAvailable(database, organisation.id, actor.id);
  return organisation;
}

export async function getBookingOptions(context, {code}) {
  const organisation = await getBookableOrganisation(context, code);
  const sites = await listActiveSites(context.database, organisation.id);
  return {
    code,
    name: organisation.name,
    sites: sites.map(({id, name, timeZone}) => ({
      id,
      name,
      timeZone,
      today: getLocalDate(context.clock.now(), timeZone),
    })),
  };
}

export async function listHosts(context, {code, search}) {
  await context.rateLimiter.consume(HOST_SEARCH_LIMIT, context.actor.id);
  const organisation = await getBookableOrganisation(context, code);
  return {items: await searchHosts(context.database, organisation.id, search)};
}

export async function listSlots(context, {code, siteId, date}) {
  const organisation = await getBookableOrganisation(context, code);
  const {timeZone} = assertFound(await findSite(context.database, organisation.id, siteId), 'site');
  return {items: listSlotStarts(date, timeZone, context.clock.now())};
}
