/** Serialises the enrolments of one organisation. Take it after the person's row lock. */
export async function lockOrganisationEnrolments(db, orgId) {
  await db.execute(`SELECT pg_advisory_xact_lock(hashtextextended('face_enrolments:' || $1, 0))`, [
    orgId,
  ]);
}

/** The person's enrolment, unless it is held for an admin. */
export function findActiveEnrolment(db, personId) {
  return db.queryRow(
    `SELECT id, template, camera_type, device_id FROM face_enrolments
     WHERE person_id = $1 AND NOT is_held`,
    [personId],
  );
}

export async function findEncryptedPortrait(db, personId) {
  const row = await db.queryRow(
    'SELECT portrait FROM face_enrolments WHERE person_id = $1 AND NOT is_held',
    [personId],
  );
  return row?.portrait ?? null;
}

export function selectTemplateBatch(db, {orgId, afterSequenceNumber, limit}) {
  return db.queryRows(
    `SELECT id, sequence_number, template FROM face_enrolments
     WHERE org_id = $1 AND sequence_number > $2
     ORDER BY sequence_number
     LIMIT $3`,
    [orgId, afterSequenceNumber, limit],
  );
}

export async function insertEnrolment(db, enrolment) {
  const {personId, orgId, modelId, template, portrait, cameraType, deviceId, enrolledAt} =
    enrolment;
  await db.execute(
    `INSERT INTO face_enrolments
       (person_id, org_id, model_id, template, portrait, camera_type, device_id, enrolled_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [personId, orgId, modelId, template, portrait, cameraType, deviceId, enrolledAt],
  );
}

export async function moveEnrolmentToOrganisation(db, {id, orgId}) {
  await db.execute(
    'UPDATE face_enrolments SET org_id = $2, sequence_number = DEFAULT WHERE person_id = $1',
    [id, orgId],
  );
}

export async function holdEnrolment(db, personId, {enrolmentId, matchScore}) {
  await db.execute(
    `UPDATE face_enrolments
     SET is_held = true, duplicate_match_score = $3,
         duplicate_person_id = (SELECT person_id FROM face_enrolments WHERE id = $2)
     WHERE person_id = $1`,
    [personId, enrolmentId, matchScore],
  );
}

export async function releaseEnrolment(db, personId) {
  await db.execute(
    `UPDATE face_enrolments
     SET is_held = false, duplicate_person_id = NULL, duplicate_match_score = NULL
     WHERE person_id = $1`,
    [personId],
  );
}

/** Returns whether there was an enrolment. */
export async function deleteEnrolment(db, personId) {
  const {rowCount} = await db.execute('DELETE FROM face_enrolments WHERE person_id = $1', [
    personId,
  ]);
  return rowCount > 0;
}
