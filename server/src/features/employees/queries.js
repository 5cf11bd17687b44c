import {buildContainsPattern} from '../../platform/database/likePattern.js';
import {buildPage, decodeCursor} from '../../platform/database/pagination.js';
import {PERSON_COLUMNS} from '../people/queries.js';

const SELECT_EMPLOYEES = `
  SELECT people.id, people.name, people.sort_name, people.email, people.roles,
         people.employee_number, people.manager_id, manager.name AS manager_name,
         people.face_status, people.active, people.joined_at
  FROM people LEFT JOIN people manager ON manager.id = people.manager_id`;

export function findEmployee(db, orgId, personId) {
  return db.queryRow(`${SELECT_EMPLOYEES} WHERE people.org_id = $1 AND people.id = $2`, [
    orgId,
    personId,
  ]);
}

export async function selectEmployeePage(db, orgId, {active, role, search, cursor, limit}) {
  const rows = await db.queryRows(
    `${SELECT_EMPLOYEES}
     WHERE people.org_id = $1 AND people.active = $2
       AND ($3::text IS NULL OR $3 = ANY (people.roles))
       AND ($4::text IS NULL OR people.search_text LIKE fold_text($4))
       AND ($5::text IS NULL OR (people.sort_name, people.id) > ($5, $6))
     ORDER BY people.sort_name, people.id
     LIMIT $7`,
    [orgId, active, role, buildContainsPattern(search), ...decodeCursor(cursor, 2), limit + 1],
  );
  return buildPage(rows, limit, employee => [employee.sortName, employee.id]);
}

export async function countActiveEmployees(db, orgId) {
  const row = await db.queryRow('SELECT count(*) FROM people WHERE org_id = $1 AND active', [
    orgId,
  ]);
  return row.count;
}

export async function hasActiveReports(db, personId) {
  const row = await db.queryRow(
    'SELECT EXISTS (SELECT FROM people WHERE manager_id = $1 AND active)',
    [personId],
  );
  return row.exists;
}

/** Whether ancestorId is personId or is above personId in the reporting line. */
export async function isInReportingLine(db, personId, ancestorId) {
  const row = await db.queryRow(
    `WITH RECURSIVE reporting_line AS (
       SELECT id, manager_id FROM people WHERE id = $1
       UNION
       SELECT people.id, people.manager_id
       FROM people JOIN reporting_line ON people.id = reporting_line.manager_id
     )
     SELECT EXISTS (SELECT FROM reporting_line WHERE id = $2)`,
    [personId, ancestorId],
  );
  return row.exists;
}

/** Whether an employee or invitee with another email address holds the employee number. */
export async function isEmployeeNumberTaken(db, orgId, {employeeNumber, email}) {
  const row = await db.queryRow(
    `SELECT EXISTS (
       SELECT FROM people WHERE org_id = $1 AND employee_number = $2 AND email <> $3
       UNION ALL
       SELECT FROM invitations WHERE org_id = $1 AND employee_number = $2 AND email <> $3
     )`,
    [orgId, employeeNumber, email],
  );
  return row.exists;
}

export function setMembership(db, personId, membership, joinedAt) {
  const {orgId, name, roles, employeeNumber, managerId, managerInvitationId} = membership;
  return db.queryRow(
    `UPDATE people
     SET kind = 'employee', org_id = $2, name = $3, roles = $4, employee_number = $5,
         manager_id = $6, manager_invitation_id = $7, joined_at = $8
     WHERE id = $1
     RETURNING ${PERSON_COLUMNS}`,
    [personId, orgId, name, roles, employeeNumber, managerId, managerInvitationId, joinedAt],
  );
}

export function updateEmployee(db, {id, name, roles, employeeNumber, managerId}) {
  return db.queryRow(
    `UPDATE people
     SET name = $2, roles = $3, employee_number = $4, manager_id = $5,
         manager_invitation_id = CASE WHEN $5::uuid IS NULL THEN manager_invitation_id END
     WHERE id = $1
     RETURNING ${PERSON_COLUMNS}`,
    [id, name, roles, employeeNumber, managerId],
  );
}

/** A null deactivatedAt reactivates the employee. */
export function setDeactivatedAt(db, personId, deactivatedAt) {
  return db.queryRow(
    `UPDATE people SET deactivated_at = $2, active = ($2::timestamptz IS NULL) WHERE id = $1
     RETURNING ${PERSON_COLUMNS}`,
    [personId, deactivatedAt],
  );
}

/** Keeps the employee's current deactivation as a period that ends at reactivatedAt. */
export async function insertInactivePeriod(db, personId, reactivatedAt) {
  await db.execute(
    `INSERT INTO inactive_periods (org_id, person_id, deactivated_at, reactivated_at)
     SELECT org_id, id, deactivated_at, $2 FROM people WHERE id = $1`,
    [personId, reactivatedAt],
  );
}
