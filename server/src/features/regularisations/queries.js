import {buildPage, decodeCursor} from '../../platform/database/pagination.js';

const SELECT_REQUESTS = `
  SELECT request.id, request.sequence_number, request.org_id, request.person_id, request.site_id,
         request.date, request.in_at, request.out_at, request.reason, request.status, request.level,
         request.created_at, sites.name AS site_name, sites.time_zone
  FROM regularisation_requests request JOIN sites ON sites.id = request.site_id`;

export function findRegularisation(db, requestId) {
  return db.queryRow(`${SELECT_REQUESTS} WHERE request.id = $1`, [requestId]);
}

export function listRegularisationsById(db, requestIds) {
  return db.queryRows(`${SELECT_REQUESTS} WHERE request.id = ANY ($1)`, [requestIds]);
}

export function listAllRegularisations(db, personId) {
  return db.queryRows(
    `${SELECT_REQUESTS} WHERE request.person_id = $1 ORDER BY request.sequence_number`,
    [personId],
  );
}

export function listPendingRegularisations(db, personId) {
  return db.queryRows(
    `SELECT id, date FROM regularisation_requests WHERE person_id = $1 AND status = 'pending'`,
    [personId],
  );
}

export async function selectRegularisationPage(db, personId, {cursor, limit}) {
  const rows = await db.queryRows(
    `${SELECT_REQUESTS}
     WHERE request.person_id = $1 AND ($2::bigint IS NULL OR request.sequence_number < $2)
     ORDER BY request.sequence_number DESC
     LIMIT $3`,
    [personId, ...decodeCursor(cursor, 1), limit + 1],
  );
  return buildPage(rows, limit, row => [row.sequenceNumber]);
}

/** The times that an approved request replaced, or null while it has not been applied. */
export function findReplacedTimes(db, requestId) {
  return db.queryRow(
    `SELECT previous_in_at AS in_at, previous_out_at AS out_at
     FROM attendance_corrections WHERE regularisation_id = $1`,
    [requestId],
  );
}

export function insertRegularisation(db, person, request) {
  const {siteId, date, inAt, outAt, reason, createdAt} = request;
  return db.queryRow(
    `INSERT INTO regularisation_requests
       (org_id, person_id, site_id, date, in_at, out_at, reason, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     RETURNING id`,
    [person.orgId, person.id, siteId, date, inAt, outAt, reason, createdAt],
  );
}

export async function updateRegularisationStatus(db, requestId, {status, level}) {
  await db.execute('UPDATE regularisation_requests SET status = $2, level = $3 WHERE id = $1', [
    requestId,
    status,
    level,
  ]);
}
