import {buildContainsPattern} from '../../../platform/database/likePattern.js';
import {buildPage, decodeCursor} from '../../../platform/database/pagination.js';

/** Employees have no assigned site: the site of their latest record stands for it. */
export const SELECT_USUAL_SITE_ID = `
  SELECT site_id AS id FROM attendance_records WHERE person_id = people.id ORDER BY date DESC LIMIT 1`;

const SELECT_EMPLOYEES = `
  SELECT people.id, people.org_id, people.name, people.sort_name, people.employee_number,
         people.manager_id, people.joined_at, people.deactivated_at,
         usual_site.id AS usual_site_id,
         coalesce(sites.time_zone, organisations.time_zone) AS time_zone
  FROM people
  JOIN organisations ON organisations.id = people.org_id
  LEFT JOIN LATERAL (${SELECT_USUAL_SITE_ID}) usual_site ON true
  LEFT JOIN sites ON sites.id = usual_site.id`;

export function findAttendee(db, orgId, personId) {
  return db.queryRow(`${SELECT_EMPLOYEES} WHERE people.org_id = $1 AND people.id = $2`, [
    orgId,
    personId,
  ]);
}

function buildEmployeePage(rows, limit) {
  return buildPage(rows, limit, employee => [employee.sortName, employee.id]);
}

export async function selectTeamPage(db, managerId, {cursor, limit}) {
  const rows = await db.queryRows(
    `${SELECT_EMPLOYEES}
     WHERE people.manager_id = $1 AND people.active
       AND ($2::text IS NULL OR (people.sort_name, people.id) > ($2, $3))
     ORDER BY people.sort_name, people.id
     LIMIT $4`,
    [managerId, ...decodeCursor(cursor, 2), limit + 1],
  );
  return buildEmployeePage(rows, limit);
}

/**
 * The people who checked in from `from` to `to`, or were employed between the instants `start` and
 * `end`. With siteId, someone who has no check-in is listed under their usual site.
 */
export async function selectSheetPage(db, orgId, query) {
  const {from, to, start, end, now, siteId, filter, search, cursor, limit} = query;
  const rows = await db.queryRows(
    `${SELECT_EMPLOYEES}
     CROSS JOIN LATERAL (
       SELECT count(*) > 0 AS has_check_in, bool_or(site_id = $7) AS is_at_site
       FROM attendance_records
       WHERE person_id = people.id AND date BETWEEN $2 AND $3 AND in_at IS NOT NULL
     ) period
     WHERE people.org_id = $1
       AND (period.has_check_in
            OR (people.joined_at < $5 AND coalesce(people.deactivated_at > $4, true)
                AND people.id NOT IN (
                  SELECT person_id FROM inactive_periods
                  WHERE org_id = $1 AND deactivated_at <= $4 AND reactivated_at >= $5
                )))
       AND ($7::uuid IS NULL OR coalesce(period.is_at_site, usual_site.id = $7))
       AND CASE
             WHEN $8::text IS NULL THEN true
             WHEN $8 = 'checked_in' THEN period.has_check_in
             WHEN $8 = 'partial' THEN people.id = ANY (ARRAY(
               SELECT person_id FROM attendance_records
               WHERE org_id = $1 AND date = $2 AND out_at IS NULL AND open_until <= $6
             ))
             ELSE NOT period.has_check_in AND ($8 = 'leave') = (people.id IN (
               SELECT person_id FROM approved_leave_days WHERE org_id = $1 AND date = $2
             ))
           END
       AND ($9::text IS NULL OR people.search_text LIKE fold_text($9))
       AND ($10::text IS NULL OR (people.sort_name, people.id) > ($10, $11))
     ORDER BY people.sort_name, people.id
     LIMIT $12`,
    [
      orgId,
      from,
      to,
      start,
      end,
      now,
      siteId,
      filter,
      buildContainsPattern(search),
      ...decodeCursor(cursor, 2),
      limit + 1,
    ],
  );
  return buildEmployeePage(rows, limit);
}
