export async function insertCorrection(db, correction) {
  await db.execute(
    `INSERT INTO attendance_corrections
       (org_id, record_id, site_id, origin, regularisation_id, in_at, out_at, previous_in_at,
        previous_out_at, reason, author_id, entered_at, applied_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)`,
    [
      correction.orgId,
      correction.recordId,
      correction.siteId,
      correction.origin,
      correction.regularisationId,
      correction.inAt,
      correction.outAt,
      correction.previousInAt,
      correction.previousOutAt,
      correction.reason,
      correction.authorId,
      correction.enteredAt,
      correction.appliedAt,
    ],
  );
}

/** The corrections of the record of `date`, or of all records when it is null, oldest first. */
export function listCorrections(db, personId, date) {
  return db.queryRows(
    `SELECT correction.id, record.date, correction.origin, correction.regularisation_id,
            correction.in_at, correction.out_at, correction.reason, correction.applied_at,
            author.name AS author_name, sites.time_zone
     FROM attendance_records record
     JOIN attendance_corrections correction ON correction.record_id = record.id
     JOIN sites ON sites.id = correction.site_id
     LEFT JOIN people author ON author.id = correction.author_id
     WHERE record.person_id = $1 AND ($2::date IS NULL OR record.date = $2)
     ORDER BY correction.sequence_number`,
    [personId, date],
  );
}

/** Clears the reasons that the person wrote and those written about them. */
export async function clearCorrectionReasons(db, personId) {
  await db.execute(
    `UPDATE attendance_corrections SET reason = NULL
     WHERE author_id = $1
        OR record_id = ANY (ARRAY(SELECT id FROM attendance_records WHERE person_id = $1))`,
    [personId],
  );
}
