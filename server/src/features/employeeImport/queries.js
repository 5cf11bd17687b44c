export function listEmployeesAndInvitees(db, orgId) {
  return db.queryRows(
    `SELECT email, employee_number, active, id AS person_id, NULL AS invitation_id
     FROM people WHERE org_id = $1
     UNION ALL
     SELECT email, employee_number, true, NULL, id FROM invitations WHERE org_id = $1`,
    [orgId],
  );
}
