import {buildPage, decodeCursor} from '../../platform/database/pagination.js';

const ACTIVITY_COLUMNS = `
  activities.id, sequence_number, title, note, activities.lat, activities.lng, date, at,
  recorded_offline_at, has_photo, sites.name AS site_name, sites.time_zone`;
const ACTIVITY_TABLES = `
  activities
  JOIN sites ON sites.id = site_id
  LEFT JOIN activity_photos ON activity_id = activities.id`;

export function findActivity(db, personId, activityId) {
  return db.queryRow(
    `SELECT ${ACTIVITY_COLUMNS}, photo, thumbnail FROM ${ACTIVITY_TABLES}
     WHERE person_id = $1 AND activities.id = $2`,
    [personId, activityId],
  );
}

export function listAllActivities(db, personId) {
  return db.queryRows(
    `SELECT ${ACTIVITY_COLUMNS}, photo FROM ${ACTIVITY_TABLES} WHERE person_id = $1 ORDER BY at`,
    [personId],
  );
}

export async function selectActivityPage(db, personId, {cursor, limit}) {
  const rows = await db.queryRows(
    `SELECT ${ACTIVITY_COLUMNS} FROM ${ACTIVITY_TABLES}
     WHERE person_id = $1 AND ($2::timestamptz IS NULL OR (at, sequence_number) < ($2, $3))
     ORDER BY at DESC, sequence_number DESC
     LIMIT $4`,
    [personId, ...decodeCursor(cursor, 2), limit + 1],
  );
  return buildPage(rows, limit, activity => [activity.at, activity.sequenceNumber]);
}

export function listActivityDatesSince(db, personId, since) {
  return db.queryRows(
    `SELECT date, time_zone FROM activities JOIN sites ON sites.id = site_id
     WHERE person_id = $1 AND at > $2`,
    [personId, since],
  );
}

/** Returns the id. */
export async function insertActivity(db, person, activity) {
  const {siteId, title, note, hasPhoto, lat, lng, date, at, recordedOfflineAt} = activity;
  const {id} = await db.queryRow(
    `INSERT INTO activities
       (org_id, person_id, site_id, title, note, has_photo, lat, lng, date, at, recorded_offline_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     RETURNING id`,
    [person.orgId, person.id, siteId, title, note, hasPhoto, lat, lng, date, at, recordedOfflineAt],
  );
  return id;
}

export async function insertActivityPhoto(db, activityId, {photo, thumbnail}) {
  await db.execute(
    'INSERT INTO activity_photos (activity_id, photo, thumbnail) VALUES ($1, $2, $3)',
    [activityId, photo, thumbnail],
  );
}
