import {createKioskSchema, kioskSettingsSchema, pairKioskSchema} from '@portico/domain/gate';
import {pageQuerySchema} from '@portico/domain/validation';
import {Router} from 'express';
import {requireAdmin, requireKiosk} from '../../platform/http/guards.js';
import {readBody, readId, readQuery} from '../../platform/http/requestInput.js';
import {pairKiosk, recordHeartbeat, unpairKiosk} from './pairing.js';
import {
  createKiosk,
  editKiosk,
  listKiosks,
  removeKiosk,
  renewPairingCode,
  revokeKiosk,
} from './service.js';

export const routes = Router();

routes.get('/kiosks', requireAdmin, async (request, response) => {
  response.json(await listKiosks(request.context, readQuery(request, pageQuerySchema)));
});

routes.post('/kiosks', requireAdmin, async (request, response) => {
  response.json(await createKiosk(request.context, readBody(request, createKioskSchema)));
});

routes.put('/kiosks/:id', requireAdmin, async (request, response) => {
  const input = readBody(request, kioskSettingsSchema);
  response.json(await editKiosk(request.context, readId(request), input));
});

routes.delete('/kiosks/:id', requireAdmin, async (request, response) => {
  await removeKiosk(request.context, readId(request));
  response.sendStatus(204);
});

routes.post('/kiosks/:id/pairing-code', requireAdmin, async (request, response) => {
  response.json(await renewPairingCode(request.context, readId(request)));
});

routes.post('/kiosks/:id/revoke', requireAdmin, async (request, response) => {
  await revokeKiosk(request.context, readId(request));
  response.sendStatus(204);
});

routes.post('/kiosks/pair', async (request, response) => {
  response.json(await pairKiosk(request.context, readBody(request, pairKioskSchema), request.ip));
});

routes.get('/gate/kiosk', requireKiosk, async (request, response) => {
  response.json(await recordHeartbeat(request.context));
});

routes.post('/gate/unpair', requireKiosk, async (request, response) => {
  await unpairKiosk(request.context);
  response.sendStatus(204);
});
