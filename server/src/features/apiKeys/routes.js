import {apiKeySchema} from '@portico/domain/integrations';
import {pageQuerySchema} from '@portico/domain/validation';
import {Router} from 'express';
import {requireAdmin} from '../../platform/http/guards.js';
import {readBody, readId, readQuery} from '../../platform/http/requestInput.js';
import {createApiKey, listApiKeys, revokeApiKey} from './service.js';

export const routes = Router();

routes.get('/api-keys', requireAdmin, async (request, response) => {
  response.json(await listApiKeys(request.context, readQuery(request, pageQuerySchema)));
});

routes.post('/api-keys', requireAdmin, async (request, response) => {
  response.json(await createApiKey(request.context, readBody(request, apiKeySchema)));
});

routes.delete('/api-keys/:id', requireAdmin, async (request, response) => {
  await revokeApiKey(request.context, readId(request));
  response.sendStatus(204);
});
