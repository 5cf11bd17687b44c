export function insertAttempt(db, attempt) {
  return db.queryRow(
    `INSERT INTO face_attempts
       (person_id, org_id, purpose, outcome, liveness, liveness_score, match_score, quality_issue,
        spoof_reason, is_counted, evidence_frame, at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
     RETURNING id, purpose, outcome, quality_issue`,
    [
      attempt.personId,
      attempt.orgId,
      attempt.purpose,
      attempt.outcome,
      attempt.liveness,
      attempt.livenessScore,
      attempt.matchScore,
      attempt.qualityIssue,
      attempt.spoofReason,
      attempt.isCounted,
      attempt.evidenceFrame,
      attempt.at,
    ],
  );
}

/** Stores the hashes and returns how many of them were stored before. */
export async function insertFrameHashes(db, hashes) {
  // The fixed order keeps two transactions with common hashes from deadlocking.
  const {knownCount} = await db.queryRow(
    `WITH submitted AS (SELECT DISTINCT unnest($1::bytea[]) AS hash),
     inserted AS (
       INSERT INTO face_frame_hashes SELECT hash FROM submitted ORDER BY hash
       ON CONFLICT DO NOTHING RETURNING hash
     )
     SELECT (SELECT count(*) FROM submitted) - (SELECT count(*) FROM inserted) AS known_count`,
    [hashes],
  );
  return knownCount;
}

export async function countEnrolmentTries(db, personId, startOfDay) {
  const {count} = await db.queryRow(
    `SELECT count(*) FROM face_attempts
     WHERE person_id = $1 AND at >= $2 AND purpose = 'enrol' AND is_counted`,
    [personId, startOfDay],
  );
  return count;
}

export async function countFailedAttempts(db, {personId, orgId}, windowStart) {
  const {count} = await db.queryRow(
    `SELECT count(*) FROM face_attempts
     WHERE person_id = $1 AND org_id = $2 AND at > $3 AND purpose <> 'enrol' AND is_counted`,
    [personId, orgId, windowStart],
  );
  return count;
}

export async function clearAttemptCounts(db, {personId, orgId}) {
  await db.execute(
    'UPDATE face_attempts SET is_counted = false WHERE person_id = $1 AND org_id = $2 AND is_counted',
    [personId, orgId],
  );
}

export async function clearEvidenceFrames(db, latestAttemptTime) {
  await db.execute(
    'UPDATE face_attempts SET evidence_frame = NULL WHERE evidence_frame IS NOT NULL AND at <= $1',
    [latestAttemptTime],
  );
}

export function listPersonAttempts(db, personId) {
  return db.queryRows(
    'SELECT purpose, outcome, at FROM face_attempts WHERE person_id = $1 ORDER BY sequence_number',
    [personId],
  );
}
