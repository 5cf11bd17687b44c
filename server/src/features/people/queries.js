export const PERSON_COLUMNS = `
  people.id, people.email, people.org_id, people.kind, people.roles, people.name, people.phone,
  people.company, people.employee_number, people.manager_id, people.face_status, people.active,
  people.language, people.muted_categories, people.joined_at`;

export function findPerson(db, personId) {
  return db.queryRow(`SELECT ${PERSON_COLUMNS} FROM people WHERE id = $1`, [personId]);
}

/** Returns the current row and serialises concurrent transactions for one personId. */
export function lockPerson(db, personId) {
  // NO KEY lets other transactions insert rows that reference the person.
  return db.queryRow(`SELECT ${PERSON_COLUMNS} FROM people WHERE id = $1 FOR NO KEY UPDATE`, [
    personId,
  ]);
}

export async function listAdminIds(db, orgId) {
  const rows = await db.queryRows(
    `SELECT id FROM people WHERE org_id = $1 AND active AND 'admin' = ANY (roles)`,
    [orgId],
  );
  return rows.map(row => row.id);
}

export async function listPersonIdsByEmail(db, emails) {
  const rows = await db.queryRows('SELECT id FROM people WHERE email = ANY ($1)', [emails]);
  return rows.map(row => row.id);
}

/** For filtering a large table by a LIKE pattern on names: given ids, the planner uses indexes. */
export async function findPersonIdsByName(db, pattern) {
  if (!pattern) return [];
  const rows = await db.queryRows(
    'SELECT id FROM people WHERE search_text LIKE fold_text($1) AND sort_name LIKE fold_text($1)',
    [pattern],
  );
  return rows.map(row => row.id);
}
