import {createOrganisation} from '../factories/accounts.js';
import {FACE_RESULTS} from '../factories/face.js';
import {createKiosk, createPairedKiosk, pairKiosk, submitGateCheck} from '../factories/gate.js';
import {createGateScenario} from '../factories/gateScenario.js';
import {setUpContractSuite} from './contractSuite.js';

const testContract = setUpContractSuite();

testContract('kiosk administration and pairing', async server => {
  const organisation = await createOrganisation(server);
  const {api} = organisation.admin;
  const kiosk = await createPairedKiosk(server, organisation);
  await pairKiosk(server, 'AAAAAAAA');
  await createKiosk(organisation, {name: 'Side gate'});
  await kiosk.api.get('/gate/kiosk');
  await api.put(`/kiosks/${kiosk.id}`, {name: 'Lobby', cameraType: 'webcam'});
  await api.post(`/kiosks/${kiosk.id}/pairing-code`);
  await api.get('/kiosks');
  await kiosk.api.post('/gate/unpair');
  await kiosk.api.get('/gate/kiosk');
  await api.post(`/kiosks/${kiosk.id}/revoke`);
  await api.delete(`/kiosks/${kiosk.id}`);
});

testContract('gate checks and their log', async server => {
  const {admin, kiosk, visit} = await createGateScenario(server);
  await kiosk.api.post('/gate/scan', {qrPayload: 'not a visitor card'});
  await kiosk.api.post('/gate/scan', {qrPayload: visit.qrPayload});
  await submitGateCheck(kiosk, visit, {tempC: 38.1});
  await submitGateCheck(kiosk, visit, {tempC: 21});
  await submitGateCheck(kiosk, visit, {temperatureSource: 'manual'});
  for (const faceResult of [FACE_RESULTS.tooDark, FACE_RESULTS.mismatch]) {
    server.faceEngine.setResult(faceResult);
    await submitGateCheck(kiosk, visit);
  }
  await admin.api.get('/gate-events');
});

testContract('manual check-in', async server => {
  const {admin, visit} = await createGateScenario(server);
  await admin.api.post(`/visits/${visit.id}/manual-check-in`, {comment: 'Flat battery'});
  await admin.api.post(`/visits/${visit.id}/manual-check-in`, {comment: 'Flat battery'});
  await admin.api.get('/gate-events');
});
