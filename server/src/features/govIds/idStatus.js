import {getIdCheck} from '@portico/domain/govIds';
import {getLocalDate} from '../../platform/time.js';
import {findGovId} from './queries.js';
import {findReview, listReviewsOfGovId} from './reviewQueries.js';

/** A visitor's view of their own ID, or null. */
export async function describeOwnGovId({clock}, db, personId) {
  const govId = await findGovId(db, personId, clock.now());
  if (!govId) return null;
  return {
    ...govId,
    checkStatus: getIdCheck(govId, null, getLocalDate(clock.now(), 'UTC')).status,
    reviews: await listReviewsOfGovId(db, govId.id),
  };
}

/** What the visitor's ID is worth at the visit's organisation, on the day of the visit. */
export async function checkVisitorId({clock}, db, {orgId, visitorId, start, timeZone}) {
  const govId = await findGovId(db, visitorId, clock.now());
  const review = govId && (await findReview(db, orgId, govId.id, clock.now()));
  return {
    ...getIdCheck(govId, review, getLocalDate(start, timeZone)),
    govIdId: govId?.id ?? null,
    idType: govId?.idType ?? null,
    numberMasked: govId?.numberMasked ?? null,
  };
}
