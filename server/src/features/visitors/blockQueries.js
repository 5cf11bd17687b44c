import {buildPage, decodeCursor} from '../../platform/database/pagination.js';

/** A block stops its visitor, and any account whose ID has the same number. */
export function findBlockOfVisitor(db, orgId, visitorId) {
  return db.queryRow(
    `SELECT id, reason FROM visitor_blocks
     WHERE org_id = $1
       AND (visitor_id = $2 OR number_hash = (SELECT number_hash FROM gov_ids WHERE person_id = $2))
     ORDER BY created_at DESC
     LIMIT 1`,
    [orgId, visitorId],
  );
}

export async function isVisitorBlocked(db, orgId, visitorId) {
  return (await findBlockOfVisitor(db, orgId, visitorId)) !== null;
}

/**
 * Returns null unless the visitor has booked a visit at the organisation. The block holds the ID
 * that the organisation last approved, since the visitor can replace theirs with any number.
 */
export function insertBlock(db, orgId, {visitorId, reason}, createdAt) {
  return db.queryRow(
    `INSERT INTO visitor_blocks (org_id, visitor_id, number_hash, reason, created_at)
     SELECT org_id, visitor_id, coalesce(approved_number_hash, gov_ids.number_hash), $3, $4
     FROM visits LEFT JOIN gov_ids ON gov_ids.person_id = visits.visitor_id
     WHERE org_id = $1 AND visitor_id = $2
     ORDER BY approved_number_hash IS NULL, start_at DESC
     LIMIT 1
     RETURNING id, visitor_id, reason, created_at`,
    [orgId, visitorId, reason, createdAt],
  );
}

export function deleteBlock(db, orgId, blockId) {
  return db.queryRow(
    'DELETE FROM visitor_blocks WHERE org_id = $1 AND id = $2 RETURNING id, visitor_id',
    [orgId, blockId],
  );
}

export async function selectBlockPage(db, orgId, {cursor, limit}) {
  const rows = await db.queryRows(
    `SELECT block.id, block.visitor_id, block.reason, block.created_at,
            people.name AS visitor_name, people.company AS visitor_company
     FROM visitor_blocks block LEFT JOIN people ON people.id = block.visitor_id
     WHERE block.org_id = $1
       AND ($2::timestamptz IS NULL OR (block.created_at, block.id) < ($2, $3))
     ORDER BY block.created_at DESC, block.id DESC
     LIMIT $4`,
    [orgId, ...decodeCursor(cursor, 2), limit + 1],
  );
  return buildPage(rows, limit, block => [block.createdAt, block.id]);
}

/** Leaves only the numberHash of a deleted visitor's blocks. */
export async function anonymiseBlocks(db, visitorId) {
  await db.execute('DELETE FROM visitor_blocks WHERE visitor_id = $1 AND number_hash IS NULL', [
    visitorId,
  ]);
  await db.execute('UPDATE visitor_blocks SET reason = NULL WHERE visitor_id = $1', [visitorId]);
}
