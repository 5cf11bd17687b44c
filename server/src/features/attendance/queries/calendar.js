export function listHolidays(db, orgId, {from, to}) {
  return db.queryRows(
    'SELECT date, name FROM holidays WHERE org_id = $1 AND date BETWEEN $2 AND $3',
    [orgId, from, to],
  );
}

export function listLeaveDays(db, personIds, {from, to}) {
  return db.queryRows(
    `SELECT person_id, date, half_day FROM approved_leave_days
     WHERE person_id = ANY ($1) AND date BETWEEN $2 AND $3`,
    [personIds, from, to],
  );
}
