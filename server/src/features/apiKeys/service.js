import {assertFound} from '../../platform/database/assertFound.js';
import {createToken, hashToken, TOKEN_PREFIXES} from '../../platform/tokens.js';
import {recordAuditEvent} from '../audit/service.js';
import {buildApiKeyCreatedEvent, buildApiKeyRevokedEvent} from './auditEvents.js';
import {deleteApiKey, insertApiKey, recordApiKeyUse, selectApiKeyPage} from './queries.js';

const TOKEN_SUFFIX_LENGTH = 4;
const REQUEST_LIMIT = {name: 'api-key', count: 600, windowSeconds: 60};

export function listApiKeys({database, actor}, query) {
  return selectApiKeyPage(database, actor.orgId, query);
}

export function createApiKey(context, {name, scopes}) {
  const token = createToken(TOKEN_PREFIXES.apiKey);
  return context.transact(async db => {
    const apiKey = await insertApiKey(db, {
      orgId: context.actor.orgId,
      name,
      scopes: [...new Set(scopes)],
      tokenHash: hashToken(token),
      tokenSuffix: token.slice(-TOKEN_SUFFIX_LENGTH),
      language: context.actor.language,
      createdAt: context.clock.now(),
    });
    await recordAuditEvent(context, db, buildApiKeyCreatedEvent(apiKey));
    return {...apiKey, token};
  });
}

export function revokeApiKey(context, apiKeyId) {
  return context.transact(async db => {
    const apiKey = assertFound(await deleteApiKey(db, context.actor.orgId, apiKeyId), 'API key');
    await recordAuditEvent(context, db, buildApiKeyRevokedEvent(apiKey));
  });
}

export async function authenticateApiKey({database, clock, rateLimiter}, token) {
  const apiKey = await recordApiKeyUse(database, hashToken(token), clock.now());
  if (apiKey) await rateLimiter.consume(REQUEST_LIMIT, apiKey.id);
  return {apiKey};
}
