import {getIdCheck} from '@portico/domain/govIds';
import {getLocalDate} from '../../platform/time.js';
import {findGovId, listGovIdsWithReviews} from './queries.js';
import {listReviewsOfGovId} from './reviewQueries.js';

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

/** For each visit to one organisation, what its visitor's ID is worth there on that day. */
export async function checkVisitorIds({clock}, db, visits) {
  const visitorIds = visits.map(visit => visit.visitorId);
  const govIds = await listGovIdsWithReviews(db, visits[0]?.orgId, visitorIds, clock.now());
  return visits.map(({visitorId, start, timeZone}) => {
    const govId = govIds.find(({personId}) => personId === visitorId);
    return {
      ...getIdCheck(govId, govId?.review, getLocalDate(start, timeZone)),
      govIdId: govId?.id ?? null,
      idType: govId?.idType ?? null,
      numberMasked: govId?.numberMasked ?? null,
    };
  });
}

export async function checkVisitorId(context, db, visit) {
  const [idCheck] = await checkVisitorIds(context, db, [visit]);
  return idCheck;
}
