const SELECT_WEBHOOKS = `
  SELECT id, url, event_types, created_at,
         (SELECT status FROM webhook_deliveries WHERE webhook_id = webhooks.id
          ORDER BY sequence_number DESC LIMIT 1) AS last_delivery_status
  FROM webhooks`;

export function selectWebhooks(db, orgId) {
  return db.queryRows(`${SELECT_WEBHOOKS} WHERE org_id = $1 ORDER BY created_at, id`, [orgId]);
}

export function findWebhook(db, orgId, webhookId) {
  return db.queryRow(`${SELECT_WEBHOOKS} WHERE org_id = $1 AND id = $2`, [orgId, webhookId]);
}

export async function listSubscribedWebhookIds(db, orgId, eventType) {
  const rows = await db.queryRows(
    'SELECT id FROM webhooks WHERE org_id = $1 AND $2 = ANY (event_types)',
    [orgId, eventType],
  );
  return rows.map(row => row.id);
}

export function insertWebhook(db, {orgId, url, eventTypes, encryptedSecret, createdAt}) {
  return db.queryRow(
    `INSERT INTO webhooks (org_id, url, event_types, encrypted_secret, created_at)
     VALUES ($1, $2, $3, $4, $5)
     RETURNING id, url, event_types, created_at, NULL AS last_delivery_status`,
    [orgId, url, eventTypes, encryptedSecret, createdAt],
  );
}

export function deleteWebhook(db, orgId, webhookId) {
  return db.queryRow('DELETE FROM webhooks WHERE org_id = $1 AND id = $2 RETURNING url', [
    orgId,
    webhookId,
  ]);
}
