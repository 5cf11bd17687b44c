import {deleteIfUnreferenced} from '../../platform/database/deleteIfUnreferenced.js';
import {buildPage, decodeCursor} from '../../platform/database/pagination.js';

const SELECT_KIOSKS = `
  SELECT kiosks.id, kiosks.org_id, kiosks.site_id, kiosks.name, kiosks.camera_type,
    kiosks.paired_at, kiosks.last_seen_at, kiosks.revoked_at,
    sites.name AS site_name, sites.time_zone,
    organisations.name AS organisation_name, organisations.temp_limit_c
  FROM kiosks
  JOIN sites ON sites.id = kiosks.site_id
  JOIN organisations ON organisations.id = kiosks.org_id`;

export function findKiosk(db, orgId, kioskId) {
  return db.queryRow(
    `${SELECT_KIOSKS} WHERE kiosks.org_id = $1 AND kiosks.id = $2 AND kiosks.archived_at IS NULL`,
    [orgId, kioskId],
  );
}

export function findKioskByToken(db, tokenHash) {
  return db.queryRow(`${SELECT_KIOSKS} WHERE kiosks.token_hash = $1`, [tokenHash]);
}

export async function selectKioskPage(db, orgId, {cursor, limit}) {
  const rows = await db.queryRows(
    `${SELECT_KIOSKS}
     WHERE kiosks.org_id = $1 AND kiosks.archived_at IS NULL
       AND ($2::text IS NULL OR (kiosks.name, kiosks.id) > ($2, $3))
     ORDER BY kiosks.name, kiosks.id
     LIMIT $4`,
    [orgId, ...decodeCursor(cursor, 2), limit + 1],
  );
  return buildPage(rows, limit, kiosk => [kiosk.name, kiosk.id]);
}

export async function hasPairedKiosk(db, orgId) {
  const row = await db.queryRow(
    'SELECT id FROM kiosks WHERE org_id = $1 AND token_hash IS NOT NULL LIMIT 1',
    [orgId],
  );
  return Boolean(row);
}

export function insertKiosk(db, {orgId, siteId, name, cameraType, createdAt}) {
  return db.queryRow(
    `INSERT INTO kiosks (org_id, site_id, name, camera_type, created_at)
     VALUES ($1, $2, $3, $4, $5)
     RETURNING id`,
    [orgId, siteId, name, cameraType, createdAt],
  );
}

export function updateKiosk(db, kioskId, {name, cameraType}) {
  return db.execute('UPDATE kiosks SET name = $2, camera_type = $3 WHERE id = $1', [
    kioskId,
    name,
    cameraType,
  ]);
}

export function setPairingCode(db, kioskId, {codeHash, expiresAt}) {
  return db.execute(
    'UPDATE kiosks SET pairing_code_hash = $2, pairing_code_expires_at = $3 WHERE id = $1',
    [kioskId, codeHash, expiresAt],
  );
}

/** One UPDATE both finds and clears the code, so of two concurrent devices only one pairs. */
export function redeemPairingCode(db, {codeHash, tokenHash, deviceId, currentTime}) {
  return db.queryRow(
    `UPDATE kiosks
     SET token_hash = $2, device_id = $3, paired_at = $4, last_seen_at = $4, revoked_at = NULL,
       pairing_code_hash = NULL, pairing_code_expires_at = NULL
     WHERE pairing_code_hash = $1 AND pairing_code_expires_at > $4 AND archived_at IS NULL
     RETURNING id, org_id`,
    [codeHash, tokenHash, deviceId, currentTime],
  );
}

export function setLastSeenAt(db, kioskId, lastSeenAt) {
  return db.execute('UPDATE kiosks SET last_seen_at = $2 WHERE id = $1', [kioskId, lastSeenAt]);
}

export function setRevokedAt(db, kioskId, revokedAt) {
  return db.execute(
    `UPDATE kiosks
     SET revoked_at = $2, token_hash = NULL, pairing_code_hash = NULL, pairing_code_expires_at = NULL
     WHERE id = $1`,
    [kioskId, revokedAt],
  );
}

export async function deleteOrArchiveKiosk(db, kioskId, archivedAt) {
  if (await deleteIfUnreferenced(db, 'DELETE FROM kiosks WHERE id = $1', [kioskId])) return;
  await db.execute('UPDATE kiosks SET archived_at = $2, token_hash = NULL WHERE id = $1', [
    kioskId,
    archivedAt,
  ]);
}

export function archiveSiteKiosks(db, siteId, archivedAt) {
  return db.execute(
    `UPDATE kiosks SET archived_at = $2, token_hash = NULL
     WHERE site_id = $1 AND archived_at IS NULL`,
    [siteId, archivedAt],
  );
}
