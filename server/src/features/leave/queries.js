import {buildPage, decodeCursor} from '../../platform/database/pagination.js';

const SELECT_REQUESTS = `
  SELECT requests.id, requests.org_id, person_id, type_id, leave_types.name AS type_name, category,
    from_date AS from, to_date AS to, half_day, days, reason, status, level, created_at
  FROM leave_requests AS requests
  JOIN leave_types ON leave_types.id = type_id`;

export function findLeaveRequest(db, requestId) {
  return db.queryRow(`${SELECT_REQUESTS} WHERE requests.id = $1`, [requestId]);
}

export function listLeaveRequestsByIds(db, requestIds) {
  return db.queryRows(`${SELECT_REQUESTS} WHERE requests.id = ANY ($1)`, [requestIds]);
}

export function listAllLeaveRequests(db, personId) {
  return db.queryRows(`${SELECT_REQUESTS} WHERE person_id = $1 ORDER BY from_date`, [personId]);
}

/** The person's pending and approved requests that overlap a range. */
export function listOverlappingRequests(db, personId, {from, to}) {
  return db.queryRows(
    `${SELECT_REQUESTS}
     WHERE person_id = $1 AND status IN ('pending', 'approved')
       AND to_date >= $2 AND from_date <= $3
     ORDER BY from_date`,
    [personId, from, to],
  );
}

export async function selectLeaveRequestPage(db, personId, {cursor, limit}) {
  const rows = await db.queryRows(
    `${SELECT_REQUESTS}
     WHERE person_id = $1 AND ($2::date IS NULL OR (from_date, requests.id) < ($2, $3))
     ORDER BY from_date DESC, requests.id DESC
     LIMIT $4`,
    [personId, ...decodeCursor(cursor, 2), limit + 1],
  );
  return buildPage(rows, limit, request => [request.from, request.id]);
}

/** Returns the id. */
export async function insertLeaveRequest(db, person, request, workingDates) {
  const {typeId, from, to, halfDay, days, reason, createdAt} = request;
  const {id} = await db.queryRow(
    `INSERT INTO leave_requests
       (org_id, person_id, type_id, from_date, to_date, half_day, days, reason, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     RETURNING id`,
    [person.orgId, person.id, typeId, from, to, halfDay, days, reason, createdAt],
  );
  await db.execute(
    `INSERT INTO leave_days (request_id, org_id, person_id, date)
     SELECT $1, $2, $3, unnest($4::date[])`,
    [id, person.orgId, person.id, workingDates],
  );
  return id;
}

export async function updateLeaveStatus(db, requestId, {status, level}) {
  await db.execute('UPDATE leave_requests SET status = $2, level = $3 WHERE id = $1', [
    requestId,
    status,
    level,
  ]);
}

export async function deleteLeaveDays(db, requestId) {
  await db.execute('DELETE FROM leave_days WHERE request_id = $1', [requestId]);
}

/** One row per leave type, archived ones included, for the days within a range. */
export function listBalances(db, {orgId, personId}, {from, to}) {
  return db.queryRows(
    `WITH charges AS (
       SELECT type_id, status, CASE WHEN half_day THEN 0.5 ELSE 1 END AS days
       FROM leave_days
       JOIN leave_requests ON leave_requests.id = request_id
       WHERE leave_days.person_id = $2 AND date BETWEEN $3 AND $4
     )
     SELECT leave_types.id AS type_id, name, category, yearly_days,
       archived_at IS NOT NULL AS is_archived,
       coalesce(sum(days) FILTER (WHERE status = 'approved'), 0) AS approved_days,
       coalesce(sum(days) FILTER (WHERE status = 'pending'), 0) AS pending_days,
       yearly_days - coalesce(sum(days) FILTER (WHERE status = 'approved'), 0) AS remaining_days
     FROM leave_types
     LEFT JOIN charges ON charges.type_id = leave_types.id
     WHERE org_id = $1
     GROUP BY leave_types.id
     ORDER BY sequence_number`,
    [orgId, personId, from, to],
  );
}

/**
 * The approved leave of a person's manager, peers and reports. It selects neither type nor reason,
 * which colleagues must not see.
 */
export function listTeamLeave(db, {id, managerId}, {from, to}) {
  return db.queryRows(
    `SELECT requests.id, people.name AS person_name, from_date AS from, to_date AS to, half_day
     FROM people
     JOIN leave_requests AS requests ON requests.person_id = people.id
     WHERE (manager_id IN ($1, $2) OR people.id = $2) AND people.id <> $1 AND active
       AND status = 'approved' AND to_date >= $3 AND from_date <= $4
     ORDER BY from_date, sort_name`,
    [id, managerId, from, to],
  );
}

/**
 * Rebuilds the charged days within a range from the working weeks and the holidays, and the
 * totals of the requests that they belong to. Returns the ids of the people whose totals changed.
 */
export async function recomputeLeaveDays(db, orgId, {from, to = 'infinity'}) {
  const values = [orgId, from, to];
  await db.execute('DELETE FROM leave_days WHERE org_id = $1 AND date BETWEEN $2 AND $3', values);
  await db.execute(
    `INSERT INTO leave_days (request_id, org_id, person_id, date)
     SELECT requests.id, org_id, person_id, day::date
     FROM leave_requests AS requests
     JOIN organisations ON organisations.id = org_id
     CROSS JOIN generate_series(
       greatest(from_date, $2)::timestamp, least(to_date, $3)::timestamp, '1 day'
     ) AS day
     WHERE org_id = $1 AND status IN ('pending', 'approved') AND to_date >= $2 AND from_date <= $3
       AND extract(isodow FROM day) = ANY (coalesce(
         (SELECT week.working_days FROM past_working_weeks AS week
          WHERE week.org_id = $1 AND last_date >= day::date ORDER BY last_date LIMIT 1),
         organisations.working_days
       ))
       AND day::date NOT IN (SELECT date FROM holidays WHERE holidays.org_id = $1)`,
    values,
  );
  const rows = await db.queryRows(
    `WITH totals AS (
       SELECT id, count(date) * CASE WHEN half_day THEN 0.5 ELSE 1 END AS days
       FROM leave_requests AS requests
       LEFT JOIN leave_days ON request_id = id
       WHERE requests.org_id = $1 AND status IN ('pending', 'approved')
         AND to_date >= $2 AND from_date <= $3
       GROUP BY id
     )
     UPDATE leave_requests SET days = totals.days
     FROM totals
     WHERE leave_requests.id = totals.id AND leave_requests.days <> totals.days
     RETURNING person_id`,
    values,
  );
  return rows.map(row => row.personId);
}

export async function listChargedDates(db, requestId) {
  const rows = await db.queryRows(
    'SELECT date FROM leave_days WHERE request_id = $1 ORDER BY date',
    [requestId],
  );
  return rows.map(row => row.date);
}

/** The person, their manager, their peers and their reports. */
export async function listTeamMemberIds(db, personId) {
  const rows = await db.queryRows(
    `SELECT member.id
     FROM people AS person
     JOIN people AS member
       ON member.id IN (person.id, person.manager_id)
       OR member.manager_id IN (person.id, person.manager_id)
     WHERE person.id = $1`,
    [personId],
  );
  return rows.map(row => row.id);
}
