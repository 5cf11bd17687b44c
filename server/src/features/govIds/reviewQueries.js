import {buildPage, decodeCursor} from '../../platform/database/pagination.js';

const REVIEW_COLUMNS = `
  gov_ids.id, gov_ids.id_type, gov_ids.number_masked, gov_ids.reason, review.opened_at,
  people.id AS visitor_id, people.name AS visitor_name, people.company AS visitor_company`;
const REVIEW_TABLES = `
  gov_id_reviews review
  JOIN gov_ids ON gov_ids.id = review.gov_id_id
  JOIN people ON people.id = gov_ids.person_id`;
const HAS_SCAN = `
  EXISTS (SELECT FROM gov_id_scans WHERE gov_id_id = review.gov_id_id AND expires_at > $2)`;

export function findReview(db, orgId, govIdId, currentTime) {
  return db.queryRow(
    `SELECT ${REVIEW_COLUMNS}, gov_ids.number_hash, gov_ids.checks, gov_ids.extracted,
            review.decision, review.expiry_date, ${HAS_SCAN} AS has_scan
     FROM ${REVIEW_TABLES}
     WHERE review.org_id = $1 AND review.gov_id_id = $3`,
    [orgId, currentTime, govIdId],
  );
}

export async function selectOpenReviewPage(db, orgId, {currentTime, cursor, limit}) {
  const rows = await db.queryRows(
    `SELECT ${REVIEW_COLUMNS} FROM ${REVIEW_TABLES}
     WHERE review.org_id = $1 AND review.decision IS NULL AND ${HAS_SCAN}
       AND ($3::timestamptz IS NULL OR (review.opened_at, review.gov_id_id) > ($3, $4))
     ORDER BY review.opened_at, review.gov_id_id
     LIMIT $5`,
    [orgId, currentTime, ...decodeCursor(cursor, 2), limit + 1],
  );
  return buildPage(rows, limit, review => [review.openedAt, review.id]);
}

export async function countOpenIdReviews(db, orgId, currentTime) {
  const {count} = await db.queryRow(
    `SELECT count(*) FROM gov_id_reviews review
     WHERE review.org_id = $1 AND review.decision IS NULL AND ${HAS_SCAN}`,
    [orgId, currentTime],
  );
  return count;
}

export function listReviewsOfGovId(db, govIdId) {
  return db.queryRows(
    `SELECT review.org_id, organisations.name AS organisation_name, review.decision, review.comment
     FROM gov_id_reviews review JOIN organisations ON organisations.id = review.org_id
     WHERE review.gov_id_id = $1
     ORDER BY review.opened_at, organisations.name`,
    [govIdId],
  );
}

/** Returns false when the organisation already has a review of this ID. */
export async function insertReview(db, orgId, govIdId, openedAt) {
  const {rowCount} = await db.execute(
    `INSERT INTO gov_id_reviews (org_id, gov_id_id, opened_at) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [orgId, govIdId, openedAt],
  );
  return rowCount === 1;
}

export async function setReviewDecision(db, orgId, govIdId, review) {
  const {decision, comment, expiryDate, reviewerId, decidedAt} = review;
  await db.execute(
    `UPDATE gov_id_reviews
     SET decision = $3, comment = $4, expiry_date = $5, reviewer_id = $6, decided_at = $7
     WHERE org_id = $1 AND gov_id_id = $2`,
    [orgId, govIdId, decision, comment, expiryDate, reviewerId, decidedAt],
  );
}

export async function deleteReviews(db, govIdId) {
  await db.execute('DELETE FROM gov_id_reviews WHERE gov_id_id = $1', [govIdId]);
}

/** An organisation may see a scan only while the visitor has a pending visit there. */
export async function deleteReviewWithoutPendingVisit(db, orgId, visitorId) {
  await db.execute(
    `DELETE FROM gov_id_reviews
     WHERE org_id = $1 AND decision IS NULL
       AND gov_id_id = (SELECT id FROM gov_ids WHERE person_id = $2)
       AND NOT EXISTS (
         SELECT FROM visits WHERE org_id = $1 AND visitor_id = $2 AND status = 'pending'
       )`,
    [orgId, visitorId],
  );
}

export async function clearCommentsByReviewer(db, {id, orgId}) {
  await db.execute(
    'UPDATE gov_id_reviews SET comment = NULL WHERE org_id = $1 AND reviewer_id = $2',
    [orgId, id],
  );
}
