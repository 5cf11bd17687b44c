import {pageQuerySchema} from '@portico/domain/validation';
import {Router} from 'express';
import {requireAccount, requireAdmin} from '../../platform/http/guards.js';
import {readId, readQuery} from '../../platform/http/requestInput.js';
import {
  cancelDeletion,
  confirmDeletion,
  exportOwnData,
  listDeletionRequests,
  requestDeletion,
} from './service.js';

export const routes = Router();

routes.get('/me/data', requireAccount, async (request, response) => {
  const personalData = await exportOwnData(request.context);
  response.attachment('portico-my-data.json').send(JSON.stringify(personalData, null, 2));
});

routes.post('/me/deletion-request', requireAccount, async (request, response) => {
  response.json(await requestDeletion(request.context));
});

routes.delete('/me/deletion-request', requireAccount, async (request, response) => {
  await cancelDeletion(request.context);
  response.sendStatus(204);
});

routes.get('/deletion-requests', requireAdmin, async (request, response) => {
  response.json(await listDeletionRequests(request.context, readQuery(request, pageQuerySchema)));
});

routes.post('/deletion-requests/:id/confirm', requireAdmin, async (request, response) => {
  response.json(await confirmDeletion(request.context, readId(request)));
});
