import {buildPage, decodeCursor} from '../../platform/database/pagination.js';

// $1 is the organisation, $2 the current time, $3 a site or null. `id` is an employee's attendance
// record or a visitor's visit. A visitor who never checked out stays until the site's day ends.
const WITH_PEOPLE_ON_SITE = `
  WITH on_site AS (
    SELECT 'employee' AS kind, records.id, records.person_id, records.site_id,
      records.in_at AS arrived_at, NULL::uuid AS host_id, false AS is_overdue
    FROM attendance_records records
    WHERE records.org_id = $1 AND records.out_at IS NULL AND records.open_until > $2
      AND records.person_id IS NOT NULL
      AND ($3::uuid IS NULL OR records.site_id = $3)
    UNION ALL
    (SELECT DISTINCT ON (visits.visitor_id) 'visitor', visits.id, visits.visitor_id, visits.site_id,
      visits.checked_in_at, visits.host_id, visits.end_at < $2
    FROM visits
    JOIN sites ON sites.id = visits.site_id
    WHERE visits.org_id = $1 AND visits.checked_in_at IS NOT NULL AND visits.checked_out_at IS NULL
      AND visits.visitor_id IS NOT NULL
      AND visits.end_at > $2::timestamptz - interval '2 days'
      AND visits.end_at >= date_trunc('day', $2::timestamptz, sites.time_zone)
      AND ($3::uuid IS NULL OR visits.site_id = $3)
    ORDER BY visits.visitor_id, visits.checked_in_at DESC)
  )`;

const SELECT_PEOPLE_ON_SITE = `${WITH_PEOPLE_ON_SITE}
  SELECT on_site.kind, on_site.id, on_site.arrived_at, on_site.is_overdue,
    people.name, people.sort_name, people.phone, people.company, people.employee_number,
    hosts.name AS host_name, sites.name AS site_name, sites.time_zone
  FROM on_site
  JOIN people ON people.id = on_site.person_id
  JOIN sites ON sites.id = on_site.site_id
  LEFT JOIN people hosts ON hosts.id = on_site.host_id`;

export function countPeopleOnSite(db, {orgId, currentTime, siteId}) {
  return db.queryRow(
    `${WITH_PEOPLE_ON_SITE}
     SELECT count(*) FILTER (WHERE kind = 'employee') AS employee_count,
       count(*) FILTER (WHERE kind = 'visitor') AS visitor_count,
       count(*) FILTER (WHERE is_overdue) AS overdue_count
     FROM on_site`,
    [orgId, currentTime, siteId],
  );
}

export async function selectOnSitePage(db, {orgId, currentTime, siteId, kind, cursor, limit}) {
  const rows = await db.queryRows(
    `${SELECT_PEOPLE_ON_SITE}
     WHERE ($4::text IS NULL OR on_site.kind = $4)
       AND ($5::text IS NULL OR (people.sort_name, on_site.id) > ($5, $6))
     ORDER BY people.sort_name, on_site.id
     LIMIT $7`,
    [orgId, currentTime, siteId, kind, ...decodeCursor(cursor, 2), limit + 1],
  );
  return buildPage(rows, limit, person => [person.sortName, person.id]);
}

export function selectEveryoneOnSite(db, {orgId, currentTime, siteId}) {
  return db.queryRows(`${SELECT_PEOPLE_ON_SITE} ORDER BY sites.name, people.sort_name`, [
    orgId,
    currentTime,
    siteId,
  ]);
}
