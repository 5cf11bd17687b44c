import {unwrapBody} from '../support/apiClient.js';
import {createFrames} from './face.js';

/** Returns an unpaired kiosk with its `pairingCode`. */
export function createKiosk({admin, site}, overrides) {
  return unwrapBody(admin.api.post('/kiosks', {siteId: site.id, name: 'Main gate', ...overrides}));
}

/** Returns the response, whatever its status. */
export function pairKiosk(server, pairingCode) {
  return server.createClient().post('/kiosks/pair', {pairingCode, deviceId: 'test-tablet'});
}

/** Returns the kiosk with its `token` and an `api` client. */
export async function createPairedKiosk(server, organisation, overrides) {
  const {pairingCode} = await createKiosk(organisation, overrides);
  const {token, kiosk} = await unwrapBody(pairKiosk(server, pairingCode));
  return {...kiosk, token, api: server.createClient(token)};
}

/** Returns the response, whatever its status. */
export function submitGateCheck(kiosk, {qrPayload}, overrides, headers) {
  const form = {qrPayload, frames: createFrames(), tempC: 36.8, temperatureSource: 'bluetooth'};
  return kiosk.api.postForm('/gate/check', {...form, ...overrides}, headers);
}

export function checkAtGate(kiosk, visit, overrides) {
  return unwrapBody(submitGateCheck(kiosk, visit, overrides));
}

export async function listGateEvents({admin}, query) {
  return (await unwrapBody(admin.api.get('/gate-events', query))).items;
}
