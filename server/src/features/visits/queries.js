export const SELECT_VISITS = `
  SELECT visits.id, visits.org_id, visits.visitor_id, visits.host_id, visits.site_id,
         visits.start_at AS start, visits.end_at AS end, visits.purpose, visits.status,
         visits.level, visits.qr_token, visits.reschedule_count, visits.cancel_reason,
         visits.checked_in_at, visits.checked_out_at,
         organisations.name AS organisation_name, organisations.code AS organisation_code,
         visitor.name AS visitor_name, visitor.company AS visitor_company,
         host.name AS host_name, sites.name AS site_name, sites.time_zone
  FROM visits
  JOIN organisations ON organisations.id = visits.org_id
  JOIN sites ON sites.id = visits.site_id
  LEFT JOIN people visitor ON visitor.id = visits.visitor_id
  LEFT JOIN people host ON host.id = visits.host_id`;

export const HAS_OPEN_STATUS = `visits.status IN ('pending', 'approved', 'checked_in')`;

/** A visitor belongs to no organisation, so the caller checks access. */
export function findVisit(db, visitId) {
  return db.queryRow(`${SELECT_VISITS} WHERE visits.id = $1`, [visitId]);
}

export async function lockVisit(db, visitId) {
  // Locked separately: a join that waits for a lock loses a row whose site_id changed meanwhile.
  await db.execute('SELECT FROM visits WHERE id = $1 FOR NO KEY UPDATE', [visitId]);
  return findVisit(db, visitId);
}

export function listVisitsById(db, visitIds) {
  return db.queryRows(`${SELECT_VISITS} WHERE visits.id = ANY ($1)`, [visitIds]);
}

/** The open visits, not yet ended, of one visitor, host or site. */
export function listUpcomingVisits(db, {visitorId, hostId, siteId}, currentTime) {
  return db.queryRows(
    `${SELECT_VISITS}
     WHERE (visits.visitor_id = $1 OR visits.host_id = $2 OR visits.site_id = $3)
       AND ${HAS_OPEN_STATUS} AND visits.end_at >= $4
     ORDER BY visits.start_at, visits.id`,
    [visitorId, hostId, siteId, currentTime],
  );
}

export function listEndedOpenVisits(db, currentTime) {
  return db.queryRows(
    `SELECT id, visitor_id FROM visits WHERE ${HAS_OPEN_STATUS} AND end_at < $1 ORDER BY end_at`,
    [currentTime],
  );
}

export async function insertVisit(db, visit) {
  const {orgId, visitorId, hostId, siteId, start, end, purpose, qrToken, createdAt} = visit;
  const {id} = await db.queryRow(
    `INSERT INTO visits
       (org_id, visitor_id, host_id, site_id, start_at, end_at, purpose, qr_token, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     RETURNING id`,
    [orgId, visitorId, hostId, siteId, start, end, purpose, qrToken, createdAt],
  );
  return findVisit(db, id);
}

/** Applies changes to a visit that the transaction has locked, and returns the new row. */
export async function updateVisit(db, lockedVisit, changes) {
  const visit = {...lockedVisit, ...changes};
  await db.execute(
    `UPDATE visits
     SET site_id = $2, start_at = $3, end_at = $4, purpose = $5, status = $6, level = $7,
         qr_token = $8, reschedule_count = $9, cancel_reason = $10, checked_in_at = $11,
         checked_out_at = $12
     WHERE id = $1`,
    [
      visit.id,
      visit.siteId,
      visit.start,
      visit.end,
      visit.purpose,
      visit.status,
      visit.level,
      visit.qrToken,
      visit.rescheduleCount,
      visit.cancelReason,
      visit.checkedInAt,
      visit.checkedOutAt,
    ],
  );
  return findVisit(db, visit.id);
}

export async function recordApprovedId(db, visitId) {
  await db.execute(
    `UPDATE visits SET approved_number_hash = gov_ids.number_hash
     FROM gov_ids WHERE visits.id = $1 AND gov_ids.person_id = visits.visitor_id`,
    [visitId],
  );
}

export function listVisitsInvolving(db, personId) {
  return db.queryRows(
    `${SELECT_VISITS} WHERE visits.visitor_id = $1 OR visits.host_id = $1 ORDER BY visits.start_at`,
    [personId],
  );
}

export async function anonymiseVisits(db, visitorId) {
  await db.execute(
    `UPDATE visits SET purpose = NULL, qr_token = NULL, approved_number_hash = NULL
     WHERE visitor_id = $1`,
    [visitorId],
  );
}

export async function hasBookedVisit(db, visitorId) {
  const visit = await db.queryRow('SELECT id FROM visits WHERE visitor_id = $1 LIMIT 1', [
    visitorId,
  ]);
  return visit !== null;
}
