export function insertPunch(db, {orgId, recordId, siteId, type, at, ...location}) {
  const {lat, lng, accuracyM, distanceM} = location;
  return db.queryRow(
    `INSERT INTO attendance_punches
       (org_id, record_id, site_id, type, at, lat, lng, accuracy_m, distance_m)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     RETURNING id`,
    [orgId, recordId, siteId, type, at, lat, lng, accuracyM, distanceM],
  );
}

/** The punches of the record of `date`, or of all records when it is null, oldest first. */
export function listPunches(db, personId, date) {
  return db.queryRows(
    `SELECT punch.id, punch.type, punch.at, punch.site_id, punch.lat, punch.lng, punch.accuracy_m,
            punch.distance_m, sites.name AS site_name, sites.time_zone
     FROM attendance_records record
     JOIN attendance_punches punch ON punch.record_id = record.id
     JOIN sites ON sites.id = punch.site_id
     WHERE record.person_id = $1 AND ($2::date IS NULL OR record.date = $2)
     ORDER BY punch.at`,
    [personId, date],
  );
}

export async function clearPunchLocations(db, personId) {
  await db.execute(
    `UPDATE attendance_punches SET lat = NULL, lng = NULL, accuracy_m = NULL, distance_m = NULL
     WHERE record_id IN (SELECT id FROM attendance_records WHERE person_id = $1)`,
    [personId],
  );
}
