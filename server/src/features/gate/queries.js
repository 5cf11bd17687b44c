import {buildPage, decodeCursor} from '../../platform/database/pagination.js';

export function insertGateEvent(db, event) {
  return db.queryRow(
    `INSERT INTO gate_events (org_id, site_id, visit_id, kiosk_id, face_match, temp_c,
       temperature_source, result, reason, override_by, override_comment, at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
     RETURNING id`,
    [
      event.orgId,
      event.siteId,
      event.visitId,
      event.kioskId,
      event.faceMatch,
      event.tempC,
      event.temperatureSource,
      event.result,
      event.reason,
      event.overrideBy,
      event.overrideComment,
      event.at,
    ],
  );
}

export async function selectGateEventPage(
  db,
  orgId,
  {siteId, result, reason, date, cursor, limit},
) {
  const rows = await db.queryRows(
    `SELECT events.id, events.sequence_number, events.at, events.result, events.reason,
       events.temp_c, events.temperature_source, events.face_match, events.visit_id,
       events.override_comment, sites.name AS site_name, sites.time_zone,
       kiosks.name AS kiosk_name, visitors.name AS visitor_name,
       visitors.company AS visitor_company, hosts.name AS host_name,
       admins.name AS override_by_name
     FROM gate_events events
     JOIN sites ON sites.id = events.site_id
     LEFT JOIN kiosks ON kiosks.id = events.kiosk_id
     LEFT JOIN visits ON visits.id = events.visit_id
     LEFT JOIN people visitors ON visitors.id = visits.visitor_id
     LEFT JOIN people hosts ON hosts.id = visits.host_id
     LEFT JOIN people admins ON admins.id = events.override_by
     WHERE events.org_id = $1
       AND ($2::uuid IS NULL OR events.site_id = $2)
       AND ($3::text IS NULL OR events.result = $3)
       AND ($4::text IS NULL OR events.reason = $4)
       -- The range covers the date in every time zone and lets an index narrow the scan.
       AND ($5::date IS NULL OR (events.at BETWEEN $5::date - 2 AND $5::date + 3
         AND (events.at AT TIME ZONE sites.time_zone)::date = $5))
       AND ($6::timestamptz IS NULL OR (events.at, events.sequence_number) < ($6, $7))
     ORDER BY events.at DESC, events.sequence_number DESC
     LIMIT $8`,
    [orgId, siteId, result, reason, date, ...decodeCursor(cursor, 2), limit + 1],
  );
  return buildPage(rows, limit, event => [event.at, event.sequenceNumber]);
}

export function selectVisitorGateEvents(db, visitorId) {
  return db.queryRows(
    `SELECT events.at, sites.name AS site_name, events.result, events.temp_c,
       events.temperature_source,
       -- A blocked visitor is told only that entry was refused.
       nullif(events.reason, 'blocked') AS reason
     FROM visits
     JOIN gate_events events ON events.visit_id = visits.id
     JOIN sites ON sites.id = events.site_id
     WHERE visits.visitor_id = $1
     ORDER BY events.at, events.sequence_number`,
    [visitorId],
  );
}

/** Clears the comments that the person wrote, or that were written about their visits. */
export function clearOverrideComments(db, personId) {
  return db.execute(
    `UPDATE gate_events SET override_comment = NULL
     WHERE override_comment IS NOT NULL
       AND (override_by = $1 OR visit_id = ANY (ARRAY(SELECT id FROM visits WHERE visitor_id = $1)))`,
    [personId],
  );
}
