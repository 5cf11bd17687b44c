/** One person's consent, enrolment and reset requirement, and their lock at orgId. */
export function selectFaceState(db, {personId, orgId}) {
  return db.queryRow(
    `SELECT consent.decision AS consent_decision, consent.version AS consent_version,
            consent.decided_at AS consent_decided_at,
            enrolment.id AS enrolment_id, enrolment.enrolled_at,
            CASE WHEN enrolment.id IS NULL THEN 'none'
                 WHEN enrolment.is_held THEN 'held'
                 ELSE 'enrolled' END AS enrolment_status,
            requirement.person_id IS NOT NULL AS needs_reset,
            requirement.requested_at IS NOT NULL AS is_reset_requested,
            EXISTS (SELECT FROM face_locks WHERE person_id = $1 AND org_id = $2) AS is_locked
     FROM (SELECT $1::uuid AS id) person
     LEFT JOIN face_enrolments enrolment ON enrolment.person_id = person.id
     LEFT JOIN face_reset_requirements requirement ON requirement.person_id = person.id
     LEFT JOIN (
       SELECT * FROM face_consents WHERE person_id = $1 ORDER BY sequence_number DESC LIMIT 1
     ) consent ON true`,
    [personId, orgId],
  );
}

export async function updateFaceStatus(db, personId, faceStatus) {
  await db.execute('UPDATE people SET face_status = $2 WHERE id = $1', [personId, faceStatus]);
}

export async function insertConsent(db, {personId, decision, version, decidedAt}) {
  await db.execute(
    'INSERT INTO face_consents (person_id, decision, version, decided_at) VALUES ($1, $2, $3, $4)',
    [personId, decision, version, decidedAt],
  );
}

export function listConsents(db, personId) {
  return db.queryRows(
    `SELECT decision, version, decided_at FROM face_consents
     WHERE person_id = $1 ORDER BY sequence_number`,
    [personId],
  );
}

export async function insertFaceLock(db, {personId, orgId, lockedAt}) {
  await db.execute('INSERT INTO face_locks (person_id, org_id, locked_at) VALUES ($1, $2, $3)', [
    personId,
    orgId,
    lockedAt,
  ]);
}

/** Returns the deleted row, or null. */
export function deleteFaceLock(db, {personId, orgId}) {
  return db.queryRow(
    'DELETE FROM face_locks WHERE person_id = $1 AND org_id = $2 RETURNING person_id',
    [personId, orgId],
  );
}

export async function insertResetRequirement(db, {id, orgId}) {
  await db.execute(
    `INSERT INTO face_reset_requirements (person_id, org_id) VALUES ($1, $2)
     ON CONFLICT DO NOTHING`,
    [id, orgId],
  );
}

export async function setResetRequestedAt(db, personId, requestedAt) {
  await db.execute('UPDATE face_reset_requirements SET requested_at = $2 WHERE person_id = $1', [
    personId,
    requestedAt,
  ]);
}

export async function deleteResetRequirement(db, personId) {
  await db.execute('DELETE FROM face_reset_requirements WHERE person_id = $1', [personId]);
}
