import {deleteIfUnreferenced} from '../../platform/database/deleteIfUnreferenced.js';
import {buildPage, decodeCursor} from '../../platform/database/pagination.js';

const SITE_COLUMNS = 'id, org_id, name, lat, lng, radius_m, time_zone, archived_at';

export function findSite(db, orgId, siteId) {
  return db.queryRow(`SELECT ${SITE_COLUMNS} FROM sites WHERE org_id = $1 AND id = $2`, [
    orgId,
    siteId,
  ]);
}

export function listActiveSites(db, orgId) {
  return db.queryRows(
    `SELECT ${SITE_COLUMNS} FROM sites WHERE org_id = $1 AND archived_at IS NULL ORDER BY name`,
    [orgId],
  );
}

export async function selectSitePage(db, orgId, {includeArchived, cursor, limit}) {
  const rows = await db.queryRows(
    `SELECT ${SITE_COLUMNS} FROM sites
     WHERE org_id = $1
       AND ($2 OR archived_at IS NULL)
       AND ($3::text IS NULL OR (name, id) > ($3, $4))
     ORDER BY name, id
     LIMIT $5`,
    [orgId, includeArchived, ...decodeCursor(cursor, 2), limit + 1],
  );
  return buildPage(rows, limit, site => [site.name, site.id]);
}

export function insertSite(db, orgId, {name, lat, lng, radiusM, timeZone}) {
  return db.queryRow(
    `INSERT INTO sites (org_id, name, lat, lng, radius_m, time_zone)
     VALUES ($1, $2, $3, $4, $5, $6)
     RETURNING ${SITE_COLUMNS}`,
    [orgId, name, lat, lng, radiusM, timeZone],
  );
}

export function updateSite(db, orgId, siteId, {name, lat, lng, radiusM, timeZone}) {
  return db.queryRow(
    `UPDATE sites SET name = $3, lat = $4, lng = $5, radius_m = $6, time_zone = $7
     WHERE org_id = $1 AND id = $2
     RETURNING ${SITE_COLUMNS}`,
    [orgId, siteId, name, lat, lng, radiusM, timeZone],
  );
}

export function setArchivedAt(db, orgId, siteId, archivedAt) {
  return db.queryRow(
    `UPDATE sites SET archived_at = $3 WHERE org_id = $1 AND id = $2 RETURNING ${SITE_COLUMNS}`,
    [orgId, siteId, archivedAt],
  );
}

export function deleteSiteWithoutHistory(db, siteId) {
  return deleteIfUnreferenced(db, 'DELETE FROM sites WHERE id = $1', [siteId]);
}
