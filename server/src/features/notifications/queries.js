import {buildPage, decodeCursor} from '../../platform/database/pagination.js';

/** Inserts one row per recipient, and returns each with that recipient's preferences. */
export function insertNotifications(db, personIds, notification, createdAt) {
  const {kind, category, texts, target, mentionedPersonIds = []} = notification;
  return db.queryRows(
    `WITH inserted AS (
       INSERT INTO notifications
         (person_id, kind, category, texts, target, mentioned_person_ids, created_at)
       SELECT id, $2, $3, $4, $5, array_remove($6::uuid[], NULL), $7 FROM people WHERE id = ANY ($1)
       RETURNING id, person_id
     )
     SELECT inserted.id, inserted.person_id, people.language,
            $3 = ANY (people.muted_categories) AS is_muted
     FROM inserted JOIN people ON people.id = inserted.person_id`,
    [personIds, kind, category, texts, target, mentionedPersonIds, createdAt],
  );
}

export async function selectNotificationPage(db, person, {cursor, limit}) {
  const rows = await db.queryRows(
    `SELECT id, sequence_number, kind, category, texts -> $2 ->> 'title' AS title,
            texts -> $2 ->> 'body' AS body, target, created_at, read_at
     FROM notifications
     WHERE person_id = $1 AND ($3::bigint IS NULL OR sequence_number < $3)
     ORDER BY sequence_number DESC
     LIMIT $4`,
    [person.id, person.language, ...decodeCursor(cursor, 1), limit + 1],
  );
  return buildPage(rows, limit, row => [row.sequenceNumber]);
}

export function selectAllNotifications(db, person) {
  return db.queryRows(
    `SELECT texts -> $2 ->> 'title' AS title, texts -> $2 ->> 'body' AS body, created_at
     FROM notifications WHERE person_id = $1 ORDER BY sequence_number`,
    [person.id, person.language],
  );
}

export function countUnread(db, personId) {
  return db.queryRow(
    'SELECT count(*) AS unread_count FROM notifications WHERE person_id = $1 AND read_at IS NULL',
    [personId],
  );
}

export function findUndeliveredNotification(db, notificationId) {
  return db.queryRow(
    `SELECT notifications.texts, notifications.person_id, people.email, people.language
     FROM notifications JOIN people ON people.id = notifications.person_id
     WHERE notifications.id = $1 AND delivered_at IS NULL AND read_at IS NULL`,
    [notificationId],
  );
}

export async function setDeliveredAt(db, personId, notificationId, deliveredAt) {
  await db.execute(
    'UPDATE notifications SET delivered_at = $3 WHERE person_id = $1 AND id = $2 AND delivered_at IS NULL',
    [personId, notificationId, deliveredAt],
  );
}

export function setReadAt(db, personId, notificationId, readAt) {
  return db.queryRow(
    `UPDATE notifications SET read_at = coalesce(read_at, $3)
     WHERE person_id = $1 AND id = $2 RETURNING id`,
    [personId, notificationId, readAt],
  );
}

export async function setAllReadAt(db, personId, readAt) {
  await db.execute(
    'UPDATE notifications SET read_at = $2 WHERE person_id = $1 AND read_at IS NULL',
    [personId, readAt],
  );
}

export async function deleteNotificationsBefore(db, cutoffTime) {
  await db.execute('DELETE FROM notifications WHERE created_at < $1', [cutoffTime]);
}

export async function deleteNotificationsMentioning(db, personId) {
  await db.execute('DELETE FROM notifications WHERE mentioned_person_ids @> ARRAY[$1::uuid]', [
    personId,
  ]);
}
