import {buildPage, decodeCursor} from '../../platform/database/pagination.js';

// Someone who has since joined another organisation is still a visitor to this one.
const PERSON_FIELDS = `
  people.id AS person_id, people.name AS person_name,
  CASE WHEN people.org_id = $1 THEN 'employee' ELSE 'visitor' END AS person_kind`;

const ATTEMPT_FIELDS = `
  attempt.id, attempt.sequence_number, ${PERSON_FIELDS}, attempt.purpose, attempt.outcome,
  attempt.liveness, attempt.liveness_score, attempt.match_score, attempt.spoof_reason, attempt.at`;

const FLAGGED_ATTEMPTS = `
  face_attempts attempt JOIN people ON people.id = attempt.person_id
  WHERE attempt.org_id = $1 AND attempt.outcome IN ('spoof', 'mismatch')`;

export function countOpenItems(db, orgId) {
  return db.queryRow(
    `SELECT
       (SELECT count(*) FROM face_locks WHERE org_id = $1) AS lock_count,
       (SELECT count(*) FROM face_enrolments WHERE org_id = $1 AND is_held) AS duplicate_count,
       (SELECT count(*) FROM face_webcams WHERE org_id = $1 AND status = 'pending') AS webcam_count,
       (SELECT count(*) FROM face_reset_requirements
        WHERE org_id = $1 AND requested_at IS NOT NULL) AS reset_request_count`,
    [orgId],
  );
}

export async function selectAttemptPage(db, orgId, {outcome, cursor, limit}) {
  const rows = await db.queryRows(
    `SELECT ${ATTEMPT_FIELDS} FROM ${FLAGGED_ATTEMPTS}
       AND ($2::text IS NULL OR attempt.outcome = $2)
       AND ($3::timestamptz IS NULL OR (attempt.at, attempt.sequence_number) < ($3, $4))
     ORDER BY attempt.at DESC, attempt.sequence_number DESC
     LIMIT $5`,
    [orgId, outcome, ...decodeCursor(cursor, 2), limit + 1],
  );
  return buildPage(rows, limit, attempt => [attempt.at, attempt.sequenceNumber]);
}

export function findAttempt(db, orgId, attemptId) {
  return db.queryRow(
    `SELECT ${ATTEMPT_FIELDS}, attempt.evidence_frame FROM ${FLAGGED_ATTEMPTS} AND attempt.id = $2`,
    [orgId, attemptId],
  );
}

export async function selectLockPage(db, orgId, {cursor, limit}) {
  const rows = await db.queryRows(
    `SELECT ${PERSON_FIELDS}, locked_at,
            (SELECT attempt.id FROM face_attempts attempt
             WHERE attempt.person_id = people.id AND attempt.org_id = $1
               AND attempt.is_counted AND attempt.outcome IN ('spoof', 'mismatch')
             ORDER BY attempt.at DESC, attempt.sequence_number DESC
             LIMIT 1) AS latest_attempt_id
     FROM face_locks JOIN people ON people.id = person_id
     WHERE face_locks.org_id = $1
       AND ($2::timestamptz IS NULL OR (locked_at, person_id) < ($2, $3))
     ORDER BY locked_at DESC, face_locks.person_id DESC
     LIMIT $4`,
    [orgId, ...decodeCursor(cursor, 2), limit + 1],
  );
  return buildPage(rows, limit, lock => [lock.lockedAt, lock.personId]);
}

export async function selectDuplicatePage(db, orgId, {cursor, limit}) {
  const rows = await db.queryRows(
    `SELECT held.id, held.sequence_number, ${PERSON_FIELDS}, held.portrait, held.enrolled_at,
            held.duplicate_match_score AS match_score,
            original_person.name AS original_person_name, original.portrait AS original_portrait
     FROM face_enrolments held
     JOIN people ON people.id = held.person_id
     LEFT JOIN people original_person ON original_person.id = held.duplicate_person_id
     LEFT JOIN face_enrolments original ON original.person_id = held.duplicate_person_id
     WHERE held.org_id = $1 AND held.is_held AND ($2::bigint IS NULL OR held.sequence_number > $2)
     ORDER BY held.sequence_number
     LIMIT $3`,
    [orgId, ...decodeCursor(cursor, 1), limit + 1],
  );
  return buildPage(rows, limit, duplicate => [duplicate.sequenceNumber]);
}

export function findHeldEnrolment(db, orgId, enrolmentId) {
  return db.queryRow(
    'SELECT person_id FROM face_enrolments WHERE org_id = $1 AND id = $2 AND is_held',
    [orgId, enrolmentId],
  );
}

export async function selectWebcamPage(db, orgId, {status, cursor, limit}) {
  const rows = await db.queryRows(
    `SELECT webcam.id, ${PERSON_FIELDS}, webcam.label, webcam.status, webcam.requested_at
     FROM face_webcams webcam JOIN people ON people.id = webcam.person_id
     WHERE webcam.org_id = $1 AND webcam.status = $2
       AND ($3::timestamptz IS NULL OR (webcam.requested_at, webcam.id) < ($3, $4))
     ORDER BY webcam.requested_at DESC, webcam.id DESC
     LIMIT $5`,
    [orgId, status, ...decodeCursor(cursor, 2), limit + 1],
  );
  return buildPage(rows, limit, webcam => [webcam.requestedAt, webcam.id]);
}

export function findWebcam(db, orgId, webcamId) {
  return db.queryRow('SELECT person_id FROM face_webcams WHERE org_id = $1 AND id = $2', [
    orgId,
    webcamId,
  ]);
}

/** Returns whether the status changed. */
export async function updateWebcamStatus(db, webcamId, status) {
  const {rowCount} = await db.execute(
    'UPDATE face_webcams SET status = $2 WHERE id = $1 AND status <> $2',
    [webcamId, status],
  );
  return rowCount > 0;
}

export async function selectResetRequestPage(db, orgId, {cursor, limit}) {
  const rows = await db.queryRows(
    `SELECT ${PERSON_FIELDS}, people.face_status, request.requested_at
     FROM face_reset_requirements request JOIN people ON people.id = request.person_id
     WHERE request.org_id = $1 AND request.requested_at IS NOT NULL
       AND ($2::timestamptz IS NULL OR (request.requested_at, request.person_id) > ($2, $3))
     ORDER BY request.requested_at, request.person_id
     LIMIT $4`,
    [orgId, ...decodeCursor(cursor, 2), limit + 1],
  );
  return buildPage(rows, limit, request => [request.requestedAt, request.personId]);
}
