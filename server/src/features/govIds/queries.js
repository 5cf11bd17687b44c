// has_scan is false from a scan's expiry, even before the retention job deletes it.
const GOV_ID_COLUMNS = `
  id, id_type, number_masked, extracted, status, reason, submitted_at,
  EXISTS (SELECT FROM gov_id_scans WHERE gov_id_id = gov_ids.id AND expires_at > $2) AS has_scan`;

export function findGovId(db, personId, currentTime) {
  return db.queryRow(`SELECT ${GOV_ID_COLUMNS} FROM gov_ids WHERE person_id = $1`, [
    personId,
    currentTime,
  ]);
}

/** Each ID comes with the `review` of orgId, whose fields are null if there is none. */
export function listGovIdsWithReviews(db, orgId, personIds, currentTime) {
  return db.queryRows(
    `SELECT ${GOV_ID_COLUMNS}, person_id,
            json_build_object('decision', decision, 'expiryDate', expiry_date) AS review
     FROM gov_ids LEFT JOIN gov_id_reviews ON gov_id_id = gov_ids.id AND org_id = $3
     WHERE person_id = ANY ($1)`,
    [personIds, currentTime, orgId],
  );
}

export function insertGovId(db, personId, govId) {
  const {idType, numberMasked, numberHash, extracted, checks, status, reason, submittedAt} = govId;
  return db.queryRow(
    `INSERT INTO gov_ids (
       person_id, id_type, number_masked, number_hash, extracted, checks, status, reason, submitted_at
     )
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     RETURNING id`,
    [personId, idType, numberMasked, numberHash, extracted, checks, status, reason, submittedAt],
  );
}

export async function deleteGovId(db, personId) {
  await db.execute('DELETE FROM gov_ids WHERE person_id = $1', [personId]);
}

/** Returns null when the person has no ID that is verified or could become so. */
export function markGovIdPending(db, personId, reason) {
  return db.queryRow(
    `UPDATE gov_ids SET status = 'pending', reason = $2
     WHERE person_id = $1 AND status IN ('verified', 'manual_review')
     RETURNING id`,
    [personId, reason],
  );
}

export async function insertScans(db, govIdId, encryptedImages, expiresAt) {
  for (const [index, image] of encryptedImages.entries()) {
    await db.execute(
      'INSERT INTO gov_id_scans (gov_id_id, side_number, image, expires_at) VALUES ($1, $2, $3, $4)',
      [govIdId, index + 1, image, expiresAt],
    );
  }
}

export function listScans(db, govIdId) {
  return db.queryRows('SELECT image FROM gov_id_scans WHERE gov_id_id = $1 ORDER BY side_number', [
    govIdId,
  ]);
}

export async function deleteScansWithoutOpenReview(db, govIdId) {
  await db.execute(
    `DELETE FROM gov_id_scans
     WHERE gov_id_id = $1
       AND NOT EXISTS (SELECT FROM gov_id_reviews WHERE gov_id_id = $1 AND decision IS NULL)`,
    [govIdId],
  );
}

/** Returns the open reviews that have lost their scans. */
export function deleteExpiredScans(db, currentTime) {
  return db.queryRows(
    `WITH deleted AS (DELETE FROM gov_id_scans WHERE expires_at <= $1 RETURNING gov_id_id)
     SELECT gov_ids.person_id AS visitor_id, review.org_id, organisations.name AS organisation_name
     FROM gov_id_reviews review
     JOIN gov_ids ON gov_ids.id = review.gov_id_id
     JOIN organisations ON organisations.id = review.org_id
     WHERE review.decision IS NULL AND review.gov_id_id IN (SELECT gov_id_id FROM deleted)`,
    [currentTime],
  );
}
