import {buildPage, decodeCursor} from '../../platform/database/pagination.js';

const SELECT_INBOX_ITEMS = `
  SELECT steps.id, approvals.sequence_number, subject, subject_id, people.name AS requester_name,
    steps.level, steps.status, submitted_at, decided_at, reminded_at IS NOT NULL AS is_overdue
  FROM approval_steps AS steps
  JOIN approvals ON approvals.id = approval_id
  JOIN people ON people.id = requester_id`;

/** Oldest first. */
export async function selectPendingPage(db, personId, {subject, cursor, limit}) {
  const rows = await db.queryRows(
    `${SELECT_INBOX_ITEMS}
     WHERE steps.status = 'pending' AND assignee_ids @> ARRAY[$1::uuid]
       AND ($2::text IS NULL OR subject = $2)
       AND ($3::bigint IS NULL OR approvals.sequence_number > $3)
     ORDER BY approvals.sequence_number
     LIMIT $4`,
    [personId, subject, ...decodeCursor(cursor, 1), limit + 1],
  );
  return buildPage(rows, limit, item => [item.sequenceNumber]);
}

/** Latest decision first. */
export async function selectDecidedPage(db, personId, {subject, cursor, limit}) {
  const rows = await db.queryRows(
    `${SELECT_INBOX_ITEMS}
     WHERE approver_id = $1
       AND ($2::text IS NULL OR subject = $2)
       AND ($3::timestamptz IS NULL OR (decided_at, steps.id) < ($3, $4))
     ORDER BY decided_at DESC, steps.id DESC
     LIMIT $5`,
    [personId, subject, ...decodeCursor(cursor, 2), limit + 1],
  );
  return buildPage(rows, limit, item => [item.decidedAt, item.id]);
}

export function countPendingBySubject(db, personId) {
  return db.queryRow(
    `SELECT count(*) AS total,
       count(*) FILTER (WHERE subject = 'leave') AS leave,
       count(*) FILTER (WHERE subject = 'regularisation') AS regularisation,
       count(*) FILTER (WHERE subject = 'visit') AS visit
     FROM approval_steps AS steps
     JOIN approvals ON approvals.id = approval_id
     WHERE steps.status = 'pending' AND assignee_ids @> ARRAY[$1::uuid]`,
    [personId],
  );
}
