import {API_KEY_SCOPES, WEBHOOK_EVENT_TYPES} from '@portico/domain/integrations';
import {unwrapBody} from '../support/apiClient.js';

/** Returns the key with its `token` and an `api` client. */
export async function createApiKey(server, {admin}, scopes = API_KEY_SCOPES) {
  const apiKey = await unwrapBody(admin.api.post('/api-keys', {name: 'Payroll', scopes}));
  return {...apiKey, api: server.createClient(apiKey.token)};
}

export function createWebhook({admin}, url, eventTypes = WEBHOOK_EVENT_TYPES) {
  return unwrapBody(admin.api.post('/webhooks', {url, eventTypes}));
}
