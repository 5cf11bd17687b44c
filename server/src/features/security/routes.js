import {
  attemptListQuerySchema,
  duplicateListQuerySchema,
  securityDecisionSchema,
  webcamListQuerySchema,
} from '@portico/domain/face';
import {pageQuerySchema} from '@portico/domain/validation';
import {Router} from 'express';
import {requireAdmin} from '../../platform/http/guards.js';
import {readBody, readId, readQuery} from '../../platform/http/requestInput.js';
import * as decisions from './decisions.js';
import * as reviews from './reviews.js';

export const routes = Router();

routes.get('/security/summary', requireAdmin, async (request, response) => {
  response.json(await reviews.getSummary(request.context));
});

routes.get('/security/attempts', requireAdmin, async (request, response) => {
  const query = readQuery(request, attemptListQuerySchema);
  response.json(await reviews.listAttempts(request.context, query));
});

routes.get('/security/attempts/:id', requireAdmin, async (request, response) => {
  response.json(await reviews.getAttempt(request.context, readId(request)));
});

routes.get('/security/locks', requireAdmin, async (request, response) => {
  response.json(await reviews.listLocks(request.context, readQuery(request, pageQuerySchema)));
});

routes.delete('/security/locks/:personId', requireAdmin, async (request, response) => {
  await decisions.unlockFace(request.context, readId(request, 'personId'));
  response.sendStatus(204);
});

routes.get('/security/duplicates', requireAdmin, async (request, response) => {
  const query = readQuery(request, duplicateListQuerySchema);
  response.json(await reviews.listDuplicates(request.context, query));
});

routes.post('/security/duplicates/:id/decision', requireAdmin, async (request, response) => {
  const {decision} = readBody(request, securityDecisionSchema);
  await decisions.decideDuplicate(request.context, readId(request), decision);
  response.sendStatus(204);
});

routes.get('/security/webcams', requireAdmin, async (request, response) => {
  const query = readQuery(request, webcamListQuerySchema);
  response.json(await reviews.listWebcams(request.context, query));
});

routes.post('/security/webcams/:id/decision', requireAdmin, async (request, response) => {
  const {decision} = readBody(request, securityDecisionSchema);
  await decisions.decideWebcam(request.context, readId(request), decision);
  response.sendStatus(204);
});

routes.get('/security/reset-requests', requireAdmin, async (request, response) => {
  const query = readQuery(request, pageQuerySchema);
  response.json(await reviews.listResetRequests(request.context, query));
});

routes.delete('/security/reset-requests/:personId', requireAdmin, async (request, response) => {
  await decisions.refuseResetRequest(request.context, readId(request, 'personId'));
  response.sendStatus(204);
});

routes.post('/security/employees/:id/reset', requireAdmin, async (request, response) => {
  await decisions.resetFace(request.context, readId(request));
  response.sendStatus(204);
});
