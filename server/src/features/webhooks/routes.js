import {webhookSchema} from '@portico/domain/integrations';
import {pageQuerySchema} from '@portico/domain/validation';
import {Router} from 'express';
import {requireAdmin} from '../../platform/http/guards.js';
import {readBody, readId, readQuery} from '../../platform/http/requestInput.js';
import {
  createWebhook,
  getWebhook,
  listDeliveries,
  listWebhooks,
  removeWebhook,
  sendTestEvent,
} from './service.js';

export const routes = Router();

routes.get('/webhooks', requireAdmin, async (request, response) => {
  response.json(await listWebhooks(request.context));
});

routes.post('/webhooks', requireAdmin, async (request, response) => {
  response.json(await createWebhook(request.context, readBody(request, webhookSchema)));
});

routes.get('/webhooks/:id', requireAdmin, async (request, response) => {
  response.json(await getWebhook(request.context, readId(request)));
});

routes.delete('/webhooks/:id', requireAdmin, async (request, response) => {
  await removeWebhook(request.context, readId(request));
  response.sendStatus(204);
});

routes.post('/webhooks/:id/test', requireAdmin, async (request, response) => {
  response.json(await sendTestEvent(request.context, readId(request)));
});

routes.get('/webhooks/:id/deliveries', requireAdmin, async (request, response) => {
  const query = readQuery(request, pageQuerySchema);
  response.json(await listDeliveries(request.context, readId(request), query));
});
