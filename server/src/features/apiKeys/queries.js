import {buildPage, decodeCursor} from '../../platform/database/pagination.js';

const API_KEY_COLUMNS = 'id, name, scopes, token_suffix, created_at, last_used_at';

export function insertApiKey(
  db,
  {orgId, name, scopes, tokenHash, tokenSuffix, language, createdAt},
) {
  return db.queryRow(
    `INSERT INTO api_keys (org_id, name, scopes, token_hash, token_suffix, language, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     RETURNING ${API_KEY_COLUMNS}`,
    [orgId, name, scopes, tokenHash, tokenSuffix, language, createdAt],
  );
}

export async function selectApiKeyPage(db, orgId, {cursor, limit}) {
  const rows = await db.queryRows(
    `SELECT ${API_KEY_COLUMNS} FROM api_keys
     WHERE org_id = $1 AND ($2::timestamptz IS NULL OR (created_at, id) < ($2, $3))
     ORDER BY created_at DESC, id DESC
     LIMIT $4`,
    [orgId, ...decodeCursor(cursor, 2), limit + 1],
  );
  return buildPage(rows, limit, apiKey => [apiKey.createdAt, apiKey.id]);
}

/** Returns the key with that hash, or null. */
export function recordApiKeyUse(db, tokenHash, usedAt) {
  return db.queryRow(
    'UPDATE api_keys SET last_used_at = $2 WHERE token_hash = $1 RETURNING id, org_id, scopes, language',
    [tokenHash, usedAt],
  );
}

export function deleteApiKey(db, orgId, apiKeyId) {
  return db.queryRow('DELETE FROM api_keys WHERE org_id = $1 AND id = $2 RETURNING name', [
    orgId,
    apiKeyId,
  ]);
}
