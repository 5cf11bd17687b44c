export function listLeaveDays(db, personIds, {from, to}) {
  return db.queryRows(
    `SELECT person_id, date, half_day FROM approved_leave_days
     WHERE person_id = ANY ($1) AND date BETWEEN $2 AND $3`,
    [personIds, from, to],
  );
}

export function listInactivePeriods(db, orgId, personIds) {
  return db.queryRows(
    `SELECT person_id, deactivated_at, reactivated_at FROM inactive_periods
     WHERE org_id = $1 AND person_id = ANY ($2)`,
    [orgId, personIds],
  );
}
