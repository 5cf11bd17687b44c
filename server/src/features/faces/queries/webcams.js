/** Returns pending, allowed or refused, or null when the device has no request. */
export async function findWebcamStatus(db, {personId, deviceId}) {
  const row = await db.queryRow(
    'SELECT status FROM face_webcams WHERE person_id = $1 AND device_id = $2',
    [personId, deviceId],
  );
  return row?.status ?? null;
}

export async function countPendingWebcams(db, personId) {
  const {count} = await db.queryRow(
    `SELECT count(*) FROM face_webcams WHERE person_id = $1 AND status = 'pending'`,
    [personId],
  );
  return count;
}

export async function insertWebcam(db, {personId, orgId, deviceId, label, requestedAt}) {
  await db.execute(
    `INSERT INTO face_webcams (person_id, org_id, device_id, label, status, requested_at)
     VALUES ($1, $2, $3, $4, 'pending', $5)`,
    [personId, orgId, deviceId, label, requestedAt],
  );
}

export async function deleteWebcams(db, personId) {
  await db.execute('DELETE FROM face_webcams WHERE person_id = $1', [personId]);
}
