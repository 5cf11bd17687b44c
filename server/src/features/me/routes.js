import {preferencesSchema} from '@portico/domain/accounts';
import {Router} from 'express';
import {requireAccount} from '../../platform/http/guards.js';
import {readBody} from '../../platform/http/requestInput.js';
import {describeAccount, savePreferences} from './service.js';

export const routes = Router();

routes.get('/me', requireAccount, async ({context}, response) => {
  response.json(await describeAccount(context, context.database, context.actor.id));
});

routes.patch('/me/preferences', requireAccount, async (request, response) => {
  response.json(await savePreferences(request.context, readBody(request, preferencesSchema)));
});
