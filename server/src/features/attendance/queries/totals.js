/** Includes the records of deleted people. Minutes are counted as countWorkedMinutes does. */
export function selectTotals(db, orgId, {from, to, siteId, now}) {
  return db.queryRow(
    `SELECT count(*) AS record_count,
            count(*) FILTER (WHERE out_at IS NULL AND open_until <= $5) AS partial_count,
            count(*) FILTER (WHERE source = 'regularised') AS corrected_count,
            count(*) FILTER (WHERE person_id IS NULL) AS anonymised_count,
            coalesce(
              sum(floor(date_part('epoch', out_at) / 60) - floor(date_part('epoch', in_at) / 60)), 0
            ) AS worked_minutes
     FROM attendance_records
     WHERE org_id = $1 AND date BETWEEN $2 AND $3 AND in_at IS NOT NULL
       AND ($4::uuid IS NULL OR site_id = $4)`,
    [orgId, from, to, siteId, now],
  );
}
