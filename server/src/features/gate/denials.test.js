import {describe, expect, test} from 'vitest';
import {createOrganisation, createSite} from '../../../../test/factories/accounts.js';
import {createFrames, enrolFace, FACE_RESULTS} from '../../../../test/factories/face.js';
import {checkAtGate, createPairedKiosk, listGateEvents} from '../../../../test/factories/gate.js';
import {createGateScenario} from '../../../../test/factories/gateScenario.js';
import {
  blockVisitor,
  createApprovedVisit,
  rescheduleVisit,
  submitGovId,
} from '../../../../test/factories/visits.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();

function alterQrPayload({visit}) {
  const index = Math.floor(visit.qrPayload.length / 2);
  const character = visit.qrPayload[index] === 'A' ? 'B' : 'A';
  visit.qrPayload = [...visit.qrPayload].with(index, character).join('');
}

async function moveKioskToOtherSite(scenario) {
  const site = await createSite(scenario.admin, {name: 'Depot'});
  scenario.kiosk = await createPairedKiosk(server, scenario.organisation, {siteId: site.id});
}

async function lockFace({kiosk, visit}) {
  server.faceEngine.setResult(FACE_RESULTS.mismatch);
  for (let attempt = 0; attempt < 5; attempt += 1) await checkAtGate(kiosk, visit);
  server.faceEngine.reset();
}

describe.each([
  ['an altered QR code', 'invalid_qr', alterQrPayload],
  [
    'the QR code from before a reschedule',
    'invalid_qr',
    ({visitor, visit}) => rescheduleVisit(visitor, visit),
  ],
  ['the QR code from before a new face', 'invalid_qr', ({visitor}) => enrolFace(visitor)],
  [
    'the QR code from before a new ID',
    'invalid_qr',
    ({visitor}) => submitGovId(server, visitor, {idNumber: 'Z9988776'}),
  ],
  [
    'a cancelled visit',
    'not_approved',
    ({visitor, visit}) => visitor.api.post(`/visits/${visit.id}/cancel`),
  ],
  ['an early visitor', 'too_early', () => server.clock.setTime('2027-03-01T08:49:59Z')],
  ['a late visitor', 'expired', () => server.clock.setTime('2027-03-01T10:20:01Z')],
  ["another site's visit", 'wrong_site', moveKioskToOtherSite],
  [
    'a blocked visitor',
    'blocked',
    ({organisation, visitor}) => blockVisitor(organisation, visitor),
  ],
])('%s', (_, reason, arrangeScenario) => {
  test(`is denied and logged as ${reason} at the scan`, async () => {
    const scenario = await createGateScenario(server);
    await arrangeScenario(scenario);

    const response = await scenario.kiosk.api.post('/gate/scan', {
      qrPayload: scenario.visit.qrPayload,
    });

    expect(response.body).toMatchObject({result: 'denied', reason, visitorName: null});
    expect(await listGateEvents(scenario.organisation)).toMatchObject([{result: 'denied', reason}]);
  });

  test(`is denied and logged as ${reason} by a check without a scan`, async () => {
    const scenario = await createGateScenario(server);
    await arrangeScenario(scenario);

    const outcome = await checkAtGate(scenario.kiosk, scenario.visit);

    expect(outcome).toMatchObject({result: 'denied', reason});
    expect(await listGateEvents(scenario.organisation)).toMatchObject([{reason, faceMatch: null}]);
  });
});

describe('a valid QR code', () => {
  test.each([
    ['another face', FACE_RESULTS.mismatch, 'face_mismatch'],
    ['a photo', FACE_RESULTS.spoof, 'spoof'],
  ])('with %s is denied and logged', async (_, faceResult, reason) => {
    const {organisation, kiosk, visit} = await createGateScenario(server);
    server.faceEngine.setResult(faceResult);

    const outcome = await checkAtGate(kiosk, visit);

    expect(outcome).toMatchObject({result: 'denied', reason, visitorName: null, hostName: null});
    expect(await listGateEvents(organisation)).toMatchObject([
      {reason, faceMatch: false, visitId: visit.id},
    ]);
  });

  test('with frames that were sent before is denied as a spoof', async () => {
    const {kiosk, visit} = await createGateScenario(server);
    const frames = createFrames();
    await checkAtGate(kiosk, visit, {frames});

    expect(await checkAtGate(kiosk, visit, {frames})).toMatchObject({reason: 'spoof'});
  });

  test('is denied as face_locked after five failed face checks', async () => {
    const scenario = await createGateScenario(server);
    await lockFace(scenario);

    expect(await checkAtGate(scenario.kiosk, scenario.visit)).toMatchObject({
      reason: 'face_locked',
    });
  });

  test('admits nobody once its checked-in visitor has enrolled another face', async () => {
    const {kiosk, visit, visitor} = await createGateScenario(server);
    await checkAtGate(kiosk, visit);
    await enrolFace(visitor);

    expect(await checkAtGate(kiosk, visit)).toMatchObject({result: 'denied', reason: 'invalid_qr'});
  });
});

describe('between organisations', () => {
  test("a foreign QR code is denied without revealing the other's visit", async () => {
    const {visit} = await createGateScenario(server);
    const organisation = await createOrganisation(server);

    const outcome = await checkAtGate(await createPairedKiosk(server, organisation), visit);

    expect(outcome).toMatchObject({reason: 'wrong_site', bookedSiteName: null});
    expect(await listGateEvents(organisation)).toMatchObject([{visitId: null, visitorName: null}]);
  });

  test("a visitor's face lock does not carry over", async () => {
    const scenario = await createGateScenario(server);
    await lockFace(scenario);
    const organisation = await createOrganisation(server);
    const visit = await createApprovedVisit(server, organisation, {visitor: scenario.visitor});

    const outcome = await checkAtGate(await createPairedKiosk(server, organisation), visit);

    expect(outcome).toMatchObject({result: 'allowed'});
  });
});
