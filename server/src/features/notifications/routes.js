import {pageQuerySchema} from '@portico/domain/validation';
import {Router} from 'express';
import {requireAccount} from '../../platform/http/guards.js';
import {readId, readQuery} from '../../platform/http/requestInput.js';
import {countUnread, selectNotificationPage} from './queries.js';
import {markAllNotificationsRead, markNotificationRead} from './service.js';

export const routes = Router();

routes.get('/notifications', requireAccount, async (request, response) => {
  const {database, actor} = request.context;
  response.json(await selectNotificationPage(database, actor, readQuery(request, pageQuerySchema)));
});

routes.get('/notifications/unread-count', requireAccount, async ({context}, response) => {
  response.json(await countUnread(context.database, context.actor.id));
});

routes.post('/notifications/read-all', requireAccount, async (request, response) => {
  await markAllNotificationsRead(request.context);
  response.sendStatus(204);
});

routes.post('/notifications/:id/read', requireAccount, async (request, response) => {
  await markNotificationRead(request.context, readId(request));
  response.sendStatus(204);
});
