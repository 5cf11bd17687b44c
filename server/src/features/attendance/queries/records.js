const SELECT_RECORDS = `
  SELECT record.id, record.person_id, record.site_id, record.date, record.in_at, record.out_at,
         record.open_until, record.in_lat, record.in_lng, record.source,
         sites.name AS site_name, sites.time_zone
  FROM attendance_records record JOIN sites ON sites.id = record.site_id`;

export function listRecords(db, personIds, {from, to}) {
  return db.queryRows(
    `${SELECT_RECORDS} WHERE record.person_id = ANY ($1) AND record.date BETWEEN $2 AND $3`,
    [personIds, from, to],
  );
}

export async function findRecord(db, personId, date) {
  const [record = null] = await listRecords(db, [personId], {from: date, to: date});
  return record;
}

export function listAllRecords(db, personId) {
  return db.queryRows(`${SELECT_RECORDS} WHERE record.person_id = $1 ORDER BY record.date`, [
    personId,
  ]);
}

/** Stores the person's record for `record.date` and returns its id. */
export async function upsertRecord(db, person, record) {
  const {date, siteId, inAt, outAt, openUntil, inLat, inLng, source} = record;
  const row = await db.queryRow(
    `INSERT INTO attendance_records
       (org_id, person_id, date, site_id, in_at, out_at, open_until, in_lat, in_lng, source)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     ON CONFLICT (person_id, date) DO UPDATE
     SET site_id = $4, in_at = $5, out_at = $6, open_until = $7, in_lat = $8, in_lng = $9,
         source = $10
     RETURNING id`,
    [person.orgId, person.id, date, siteId, inAt, outAt, openUntil, inLat, inLng, source],
  );
  return row.id;
}

/** Ends the open shifts of `date` and the date before at the next date's check-in. */
export async function closeSupersededShifts(db, personId, date) {
  await db.execute(
    `UPDATE attendance_records shift SET open_until = next_shift.in_at
     FROM attendance_records next_shift
     WHERE shift.person_id = $1 AND shift.date BETWEEN $2::date - 1 AND $2 AND shift.out_at IS NULL
       AND next_shift.person_id = $1 AND next_shift.date = shift.date + 1
       AND next_shift.in_at < shift.open_until`,
    [personId, date],
  );
}

/** Marks up to `limit` records that have turned partial as reminded, and returns them. */
export function claimUnremindedRecords(db, now, limit) {
  return db.queryRows(
    `UPDATE attendance_records SET reminded_at = $1
     WHERE id = ANY (ARRAY(
       SELECT id FROM attendance_records
       WHERE out_at IS NULL AND reminded_at IS NULL AND open_until <= $1
       LIMIT $2
       FOR UPDATE SKIP LOCKED
     ))
     RETURNING org_id, person_id, date,
               EXISTS (SELECT FROM people WHERE people.id = person_id AND active) AS is_active`,
    [now, limit],
  );
}

export async function clearRecordLocations(db, personId) {
  await db.execute(
    'UPDATE attendance_records SET in_lat = NULL, in_lng = NULL WHERE person_id = $1',
    [personId],
  );
}
