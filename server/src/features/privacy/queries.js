import {buildPage, decodeCursor} from '../../platform/database/pagination.js';

const SELECT_REQUESTS = `
  SELECT request.id, request.person_id, people.name AS person_name, people.email AS person_email,
         request.status, request.requested_at, request.scheduled_at, request.completed_at
  FROM deletion_requests request LEFT JOIN people ON people.id = request.person_id`;

export function insertRequest(db, {orgId, personId, requestedAt, scheduledAt}) {
  return db.queryRow(
    `INSERT INTO deletion_requests (org_id, person_id, requested_at, scheduled_at)
     VALUES ($1, $2, $3, $4)
     RETURNING id, status, requested_at, scheduled_at`,
    [orgId, personId, requestedAt, scheduledAt],
  );
}

export function findOpenRequest(db, personId) {
  return db.queryRow(
    'SELECT id, requested_at, scheduled_at FROM deletion_requests WHERE person_id = $1',
    [personId],
  );
}

export function findRequest(db, orgId, requestId) {
  return db.queryRow(`${SELECT_REQUESTS} WHERE request.org_id = $1 AND request.id = $2`, [
    orgId,
    requestId,
  ]);
}

/** Open requests come first, because 'open' sorts after 'done'. */
export async function selectRequestPage(db, orgId, {cursor, limit}) {
  const rows = await db.queryRows(
    `${SELECT_REQUESTS}
     WHERE request.org_id = $1
       AND ($2::text IS NULL OR (request.status, request.requested_at, request.id) < ($2, $3, $4))
     ORDER BY request.status DESC, request.requested_at DESC, request.id DESC
     LIMIT $5`,
    [orgId, ...decodeCursor(cursor, 3), limit + 1],
  );
  return buildPage(rows, limit, request => [request.status, request.requestedAt, request.id]);
}

export async function setScheduledAt(db, requestId, scheduledAt) {
  await db.execute('UPDATE deletion_requests SET scheduled_at = $2 WHERE id = $1', [
    requestId,
    scheduledAt,
  ]);
}

export function deleteOpenRequest(db, personId) {
  return db.queryRow('DELETE FROM deletion_requests WHERE person_id = $1 RETURNING id', [personId]);
}

export async function completeOpenRequest(db, personId, completedAt) {
  await db.execute(
    `UPDATE deletion_requests SET status = 'done', completed_at = $2 WHERE person_id = $1`,
    [personId, completedAt],
  );
}

export async function listDuePersonIds(db, currentTime) {
  const rows = await db.queryRows(
    `SELECT person_id FROM deletion_requests WHERE status = 'open' AND scheduled_at <= $1`,
    [currentTime],
  );
  return rows.map(row => row.personId);
}

/** Accounts outside any organisation, created before cutoffTime, with no visit ending after it. */
export async function listInactiveVisitorIds(db, cutoffTime, personId = null) {
  const rows = await db.queryRows(
    `SELECT id FROM people
     WHERE org_id IS NULL AND created_at <= $1 AND ($2::uuid IS NULL OR id = $2)
       AND NOT EXISTS (SELECT FROM visits WHERE visitor_id = people.id AND end_at > $1)`,
    [cutoffTime, personId],
  );
  return rows.map(row => row.id);
}

export async function findLastGateEventTime(db, visitorId) {
  const {lastEventAt} = await db.queryRow(
    `SELECT max(gate_events.at) AS last_event_at
     FROM visits JOIN gate_events ON gate_events.visit_id = visits.id
     WHERE visits.visitor_id = $1`,
    [visitorId],
  );
  return lastEventAt;
}

export async function listVisitedOrgIds(db, visitorId) {
  const rows = await db.queryRows('SELECT DISTINCT org_id FROM visits WHERE visitor_id = $1', [
    visitorId,
  ]);
  return rows.map(row => row.orgId);
}

export async function deletePerson(db, personId) {
  await db.execute('DELETE FROM people WHERE id = $1', [personId]);
}
