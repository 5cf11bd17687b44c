import {
  gateCheckSchema,
  gateLogQuerySchema,
  gateScanSchema,
  manualCheckInSchema,
  onSiteQuerySchema,
  rollCallQuerySchema,
} from '@portico/domain/gate';
import {Router} from 'express';
import {requireAdmin, requireKiosk} from '../../platform/http/guards.js';
import {readBody, readId, readQuery} from '../../platform/http/requestInput.js';
import {acceptFrames} from '../faces/acceptFrames.js';
import {checkEntry, scanCard} from './gateCheck.js';
import {checkInManually} from './manualCheckIn.js';
import {getRollCall, listGateEvents, listPeopleOnSite} from './reports.js';

export const routes = Router();

routes.post('/gate/scan', requireKiosk, async (request, response) => {
  response.json(await scanCard(request.context, readBody(request, gateScanSchema)));
});

routes.post('/gate/check', requireKiosk, acceptFrames, async (request, response) => {
  const input = {...readBody(request, gateCheckSchema), frames: request.uploads};
  response.json(await checkEntry(request.context, input));
});

routes.post('/visits/:id/manual-check-in', requireAdmin, async (request, response) => {
  const input = readBody(request, manualCheckInSchema);
  response.json(await checkInManually(request.context, readId(request), input));
});

routes.get('/gate-events', requireAdmin, async (request, response) => {
  response.json(await listGateEvents(request.context, readQuery(request, gateLogQuerySchema)));
});

routes.get('/on-site', requireAdmin, async (request, response) => {
  response.json(await listPeopleOnSite(request.context, readQuery(request, onSiteQuerySchema)));
});

routes.get('/on-site/roll-call', requireAdmin, async (request, response) => {
  response.json(await getRollCall(request.context, readQuery(request, rollCallQuerySchema)));
});
