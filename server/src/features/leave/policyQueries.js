import {deleteIfUnreferenced} from '../../platform/database/deleteIfUnreferenced.js';
import {buildPage, decodeCursor} from '../../platform/database/pagination.js';

const TYPE_COLUMNS = 'id, sequence_number, name, category, yearly_days, archived_at';

export function findLeaveType(db, orgId, typeId) {
  return db.queryRow(`SELECT ${TYPE_COLUMNS} FROM leave_types WHERE org_id = $1 AND id = $2`, [
    orgId,
    typeId,
  ]);
}

export async function selectLeaveTypePage(db, orgId, {includeArchived, cursor, limit}) {
  const rows = await db.queryRows(
    `SELECT ${TYPE_COLUMNS} FROM leave_types
     WHERE org_id = $1
       AND ($2 OR archived_at IS NULL)
       AND ($3::bigint IS NULL OR sequence_number > $3)
     ORDER BY sequence_number
     LIMIT $4`,
    [orgId, includeArchived, ...decodeCursor(cursor, 1), limit + 1],
  );
  return buildPage(rows, limit, type => [type.sequenceNumber]);
}

export async function countActiveLeaveTypes(db, orgId) {
  const {count} = await db.queryRow(
    'SELECT count(*) FROM leave_types WHERE org_id = $1 AND archived_at IS NULL',
    [orgId],
  );
  return count;
}

export function insertLeaveType(db, orgId, {name, category, yearlyDays}) {
  return db.queryRow(
    `INSERT INTO leave_types (org_id, name, category, yearly_days) VALUES ($1, $2, $3, $4)
     RETURNING ${TYPE_COLUMNS}`,
    [orgId, name, category, yearlyDays],
  );
}

export function updateLeaveType(db, orgId, typeId, {name, category, yearlyDays}) {
  return db.queryRow(
    `UPDATE leave_types SET name = $3, category = $4, yearly_days = $5
     WHERE org_id = $1 AND id = $2
     RETURNING ${TYPE_COLUMNS}`,
    [orgId, typeId, name, category, yearlyDays],
  );
}

export function setLeaveTypeArchivedAt(db, orgId, typeId, archivedAt) {
  return db.queryRow(
    `UPDATE leave_types SET archived_at = $3 WHERE org_id = $1 AND id = $2
     RETURNING ${TYPE_COLUMNS}`,
    [orgId, typeId, archivedAt],
  );
}

export function deleteLeaveTypeWithoutHistory(db, typeId) {
  return deleteIfUnreferenced(db, 'DELETE FROM leave_types WHERE id = $1', [typeId]);
}

export function listHolidays(db, orgId, {from, to}) {
  return db.queryRows(
    'SELECT id, date, name FROM holidays WHERE org_id = $1 AND date BETWEEN $2 AND $3 ORDER BY date',
    [orgId, from, to],
  );
}

export function findHoliday(db, orgId, holidayId) {
  return db.queryRow('SELECT id, date, name FROM holidays WHERE org_id = $1 AND id = $2', [
    orgId,
    holidayId,
  ]);
}

export function insertHoliday(db, orgId, {date, name}) {
  return db.queryRow(
    'INSERT INTO holidays (org_id, date, name) VALUES ($1, $2, $3) RETURNING id, date, name',
    [orgId, date, name],
  );
}

export function updateHoliday(db, holidayId, {date, name}) {
  return db.queryRow(
    'UPDATE holidays SET date = $2, name = $3 WHERE id = $1 RETURNING id, date, name',
    [holidayId, date, name],
  );
}

export function deleteHoliday(db, orgId, holidayId) {
  return db.queryRow(
    'DELETE FROM holidays WHERE org_id = $1 AND id = $2 RETURNING id, date, name',
    [orgId, holidayId],
  );
}

/** Returns `{workingDays, pastWorkingWeeks}`. */
export function findWorkingWeeks(db, orgId) {
  return db.queryRow(
    `SELECT working_days,
            ARRAY(
              SELECT json_build_object('lastDate', last_date, 'workingDays', week.working_days)
              FROM past_working_weeks AS week WHERE org_id = $1 ORDER BY last_date
            ) AS past_working_weeks
     FROM organisations WHERE id = $1`,
    [orgId],
  );
}

/** Records the current week as applying until lastDate, unless an earlier change that day did. */
export async function archiveWorkingWeek(db, orgId, lastDate) {
  await db.execute(
    `INSERT INTO past_working_weeks (org_id, last_date, working_days)
     SELECT id, $2, working_days FROM organisations WHERE id = $1
     ON CONFLICT DO NOTHING`,
    [orgId, lastDate],
  );
}

export async function setWorkingDays(db, orgId, workingDays) {
  await db.execute('UPDATE organisations SET working_days = $2 WHERE id = $1', [
    orgId,
    workingDays,
  ]);
}
