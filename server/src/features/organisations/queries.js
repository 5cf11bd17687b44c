const ORGANISATION_COLUMNS = 'id, name, code, time_zone, temp_limit_c, working_days, created_at';

export function findOrganisation(db, orgId) {
  return db.queryRow(`SELECT ${ORGANISATION_COLUMNS} FROM organisations WHERE id = $1`, [orgId]);
}

export function findOrganisationByCode(db, code) {
  return db.queryRow(`SELECT ${ORGANISATION_COLUMNS} FROM organisations WHERE code = $1`, [code]);
}

/** Serialises concurrent changes to one organisation's membership and settings. */
export function lockOrganisation(db, orgId) {
  return db.queryRow(
    `SELECT ${ORGANISATION_COLUMNS} FROM organisations WHERE id = $1 FOR NO KEY UPDATE`,
    [orgId],
  );
}

/** Returns null when the code is taken. */
export function insertOrganisation(db, {name, code, timeZone, createdAt}) {
  return db.queryRow(
    `INSERT INTO organisations (name, code, time_zone, created_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (code) DO NOTHING
     RETURNING ${ORGANISATION_COLUMNS}`,
    [name, code, timeZone, createdAt],
  );
}

export function updateOrganisation(db, orgId, {name, timeZone, tempLimitC}) {
  return db.queryRow(
    `UPDATE organisations SET name = $2, time_zone = $3, temp_limit_c = $4 WHERE id = $1
     RETURNING ${ORGANISATION_COLUMNS}`,
    [orgId, name, timeZone, tempLimitC],
  );
}

/** Deletes the organisation's records and turns its members into accounts with no kind. */
export async function deleteOrganisation(db, orgId) {
  await db.execute('DELETE FROM organisations WHERE id = $1', [orgId]);
  await db.execute(
    `UPDATE people
     SET org_id = NULL, kind = NULL, roles = '{}', employee_number = NULL, manager_id = NULL,
         face_status = 'none', active = true, joined_at = NULL, deactivated_at = NULL
     WHERE org_id = $1`,
    [orgId],
  );
}
