import {buildContainsPattern} from '../../platform/database/likePattern.js';
import {buildPage, decodeCursor} from '../../platform/database/pagination.js';
import {findPersonIdsByName} from '../people/queries.js';
import {HAS_OPEN_STATUS, SELECT_VISITS} from './queries.js';

const IS_UPCOMING = `${HAS_OPEN_STATUS} AND visits.end_at >= $1`;

// A visit lasts 24 hours at most, so the bounds on start_at only let the indexes skip old rows.
const PERIODS = {
  upcoming: {
    condition: `${IS_UPCOMING} AND visits.start_at >= $1::timestamptz - interval '24 hours'`,
    comparison: '>',
    order: 'ASC',
  },
  present: {
    condition: `visits.checked_in_at IS NOT NULL AND visits.checked_out_at IS NULL
      AND visits.end_at >= $1::timestamptz - interval '24 hours'
      AND visits.start_at >= $1::timestamptz - interval '48 hours'`,
    comparison: '>',
    order: 'ASC',
  },
  past: {condition: `NOT (${IS_UPCOMING})`, comparison: '<', order: 'DESC'},
};

/** The visits of one visitor, host or organisation: exactly one of the three ids is given. */
export async function selectVisitPage(db, {visitorId, hostId, orgId}, query) {
  const {currentTime, period, siteId, search, cursor, limit} = query;
  const {condition, comparison, order} = PERIODS[period];
  const personIds = search && (await findPersonIdsByName(db, buildContainsPattern(search)));
  const rows = await db.queryRows(
    `${SELECT_VISITS}
     WHERE ${condition}
       AND (visits.visitor_id = $2 OR visits.host_id = $3 OR visits.org_id = $4)
       AND ($5::uuid IS NULL OR visits.site_id = $5)
       AND ($6::uuid[] IS NULL OR visits.visitor_id = ANY ($6) OR visits.host_id = ANY ($6))
       AND ($7::timestamptz IS NULL OR (visits.start_at, visits.id) ${comparison} ($7, $8))
     ORDER BY visits.start_at ${order}, visits.id ${order}
     LIMIT $9`,
    [
      currentTime,
      visitorId,
      hostId,
      orgId,
      siteId,
      personIds,
      ...decodeCursor(cursor, 2),
      limit + 1,
    ],
  );
  return buildPage(rows, limit, visit => [visit.start, visit.id]);
}
