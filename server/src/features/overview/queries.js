import {SELECT_USUAL_SITE_ID} from '../attendance/queries/employees.js';

/** Checked in means a record dated today at its site, or an earlier shift still in progress. */
export function countEmployees(db, orgId, {date, now, siteId}) {
  return db.queryRow(
    `WITH checked_in AS (
       SELECT DISTINCT record.person_id
       FROM attendance_records record JOIN sites ON sites.id = record.site_id
       WHERE record.org_id = $1 AND record.date BETWEEN $2::date - 2 AND $2::date + 1
         AND record.in_at IS NOT NULL
         AND (record.date = ($3::timestamptz AT TIME ZONE sites.time_zone)::date
              OR (record.out_at IS NULL AND record.open_until > $3))
     )
     SELECT count(*) AS employee_count,
            count(checked_in.person_id) AS checked_in_count,
            count(leave_day.person_id) FILTER (WHERE checked_in.person_id IS NULL) AS on_leave_count
     FROM people
     LEFT JOIN checked_in ON checked_in.person_id = people.id
     LEFT JOIN approved_leave_days leave_day
       ON leave_day.org_id = $1 AND leave_day.date = $2 AND leave_day.person_id = people.id
     WHERE people.org_id = $1 AND people.active
       AND ($4::uuid IS NULL OR (${SELECT_USUAL_SITE_ID}) = $4)`,
    [orgId, date, now, siteId],
  );
}

export function selectTrend(db, orgId, {dates, siteId, timeZone}) {
  return db.queryRows(
    `WITH on_leave AS (
       SELECT leave_day.date, count(*)
       FROM approved_leave_days leave_day JOIN people ON people.id = leave_day.person_id
       WHERE leave_day.org_id = $1 AND leave_day.date = ANY ($2)
         AND (people.active OR (people.deactivated_at AT TIME ZONE $4)::date > leave_day.date)
         AND ($3::uuid IS NULL OR (${SELECT_USUAL_SITE_ID}) = $3)
         AND NOT EXISTS (
           SELECT FROM attendance_records
           WHERE person_id = people.id AND date = leave_day.date AND in_at IS NOT NULL
         )
       GROUP BY leave_day.date
     )
     SELECT day.date,
            (SELECT count(*) FROM attendance_records
             WHERE org_id = $1 AND date = day.date AND in_at IS NOT NULL
               AND ($3::uuid IS NULL OR site_id = $3)) AS present_count,
            coalesce(on_leave.count, 0) AS leave_count
     FROM unnest($2::date[]) AS day (date) LEFT JOIN on_leave ON on_leave.date = day.date
     ORDER BY day.date`,
    [orgId, dates, siteId, timeZone],
  );
}

/** Approved visits that start by the end of their site's day and have not ended. */
export async function countExpectedVisitors(db, orgId, {now, siteId}) {
  const row = await db.queryRow(
    `SELECT count(*) FROM visits JOIN sites ON sites.id = visits.site_id
     WHERE visits.org_id = $1 AND visits.status = 'approved' AND visits.end_at > $2
       AND visits.start_at BETWEEN $2::timestamptz - interval '1 day' AND $2::timestamptz + interval '2 days'
       AND (visits.start_at AT TIME ZONE sites.time_zone)::date <= ($2 AT TIME ZONE sites.time_zone)::date
       AND ($3::uuid IS NULL OR visits.site_id = $3)`,
    [orgId, now, siteId],
  );
  return row.count;
}

/** The latest spoof attempt since `since` with the `count` of all of them, or null. */
export function findLatestSpoof(db, orgId, since) {
  return db.queryRow(
    `SELECT count(*) OVER (), people.name AS person_name, attempt.purpose, attempt.at
     FROM face_attempts attempt JOIN people ON people.id = attempt.person_id
     WHERE attempt.org_id = $1 AND attempt.outcome = 'spoof' AND attempt.at > $2
     ORDER BY attempt.at DESC, attempt.sequence_number DESC
     LIMIT 1`,
    [orgId, since],
  );
}

export function listKioskContacts(db, orgId, siteId) {
  return db.queryRows(
    `SELECT paired_at, revoked_at, last_seen_at FROM kiosks
     WHERE org_id = $1 AND archived_at IS NULL AND ($2::uuid IS NULL OR site_id = $2)`,
    [orgId, siteId],
  );
}

export async function countOpenDeletionRequests(db, orgId) {
  const row = await db.queryRow(
    `SELECT count(*) FROM deletion_requests WHERE org_id = $1 AND status = 'open'`,
    [orgId],
  );
  return row.count;
}
