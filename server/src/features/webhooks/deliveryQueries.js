import {buildPage, decodeCursor} from '../../platform/database/pagination.js';

const DELIVERY_COLUMNS = `
  id, sequence_number, event_type, status, attempt_count, response_status, failure_reason,
  created_at, last_attempt_at`;

export function insertDeliveries(db, webhookIds, event) {
  return db.queryRows(
    `INSERT INTO webhook_deliveries (webhook_id, event_type, payload, created_at)
     SELECT id, $2, $3, $4 FROM webhooks WHERE id = ANY ($1) FOR KEY SHARE
     RETURNING ${DELIVERY_COLUMNS}`,
    [webhookIds, event.type, JSON.stringify(event), event.timestamp],
  );
}

export async function selectDeliveryPage(db, webhookId, {cursor, limit}) {
  const rows = await db.queryRows(
    `SELECT ${DELIVERY_COLUMNS} FROM webhook_deliveries
     WHERE webhook_id = $1 AND ($2::bigint IS NULL OR sequence_number < $2)
     ORDER BY sequence_number DESC
     LIMIT $3`,
    [webhookId, ...decodeCursor(cursor, 1), limit + 1],
  );
  return buildPage(rows, limit, delivery => [delivery.sequenceNumber]);
}

export function findPendingDelivery(db, deliveryId) {
  return db.queryRow(
    `SELECT delivery.id, delivery.event_type, delivery.payload, delivery.attempt_count,
            webhooks.org_id, webhooks.url, webhooks.encrypted_secret
     FROM webhook_deliveries delivery JOIN webhooks ON webhooks.id = delivery.webhook_id
     WHERE delivery.id = $1 AND delivery.status = 'pending'`,
    [deliveryId],
  );
}

export async function recordAttempt(db, deliveryId, {status, responseStatus, failureReason, at}) {
  await db.execute(
    `UPDATE webhook_deliveries
     SET status = $2, response_status = $3, failure_reason = $4, last_attempt_at = $5,
         attempt_count = attempt_count + 1, payload = CASE WHEN $2 = 'pending' THEN payload END
     WHERE id = $1 AND status = 'pending'`,
    [deliveryId, status, responseStatus, failureReason, at],
  );
}

export async function deleteDeliveriesBefore(db, cutoffTime) {
  await db.execute('DELETE FROM webhook_deliveries WHERE created_at < $1', [cutoffTime]);
}

export async function deletePendingDeliveriesMentioning(db, personId) {
  await db.execute(
    `DELETE FROM webhook_deliveries WHERE status = 'pending' AND strpos(payload, $1) > 0`,
    [personId],
  );
}
