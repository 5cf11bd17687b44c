import {requestCodeSchema, verifyCodeSchema} from '@portico/domain/accounts';
import {Router} from 'express';
import {requireAccount} from '../../platform/http/guards.js';
import {readBody} from '../../platform/http/requestInput.js';
import {endSession, sendSignInCode, verifySignInCode} from './service.js';

export const routes = Router();

routes.post('/auth/code', async (request, response) => {
  await sendSignInCode(request.context, readBody(request, requestCodeSchema), request.ip);
  response.sendStatus(204);
});

routes.post('/auth/verify', async (request, response) => {
  const input = readBody(request, verifyCodeSchema);
  response.json(await verifySignInCode(request.context, input, request.ip));
});

routes.post('/auth/sign-out', requireAccount, async (request, response) => {
  await endSession(request.context);
  response.sendStatus(204);
});
