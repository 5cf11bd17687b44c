import {describe, expect, test, vi} from 'vitest';
import {listNotifications} from '../../../../test/factories/accounts.js';
import {createFrames, FACE_RESULTS} from '../../../../test/factories/face.js';
import {
  checkAtGate,
  createPairedKiosk,
  listGateEvents,
  submitGateCheck,
} from '../../../../test/factories/gate.js';
import {createGateScenario} from '../../../../test/factories/gateScenario.js';
import {getVisit} from '../../../../test/factories/visits.js';
import {getErrorOutcome, unwrapBody} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();

async function listAlerts(admin) {
  return (await listNotifications(admin)).filter(({category}) => category === 'security');
}

describe('POST /gate/check', () => {
  test('writes one event for a scan followed by its check', async () => {
    const {organisation, kiosk, visit} = await createGateScenario(server);

    await kiosk.api.post('/gate/scan', {qrPayload: visit.qrPayload});
    await checkAtGate(kiosk, visit);

    expect(await listGateEvents(organisation)).toMatchObject([
      {result: 'allowed', reason: null, faceMatch: true, tempC: 36.8, visitId: visit.id},
    ]);
  });

  test.each(['2027-03-01T08:50:00Z', '2027-03-01T10:20:00Z'])(
    'allows entry at %s, an edge of the window',
    async instant => {
      const {kiosk, visit} = await createGateScenario(server);
      server.clock.setTime(instant);

      expect(await checkAtGate(kiosk, visit)).toMatchObject({result: 'allowed'});
    },
  );

  test('allows a checked-in visitor to enter again', async () => {
    const {kiosk, visit} = await createGateScenario(server);
    await checkAtGate(kiosk, visit);

    expect(await checkAtGate(kiosk, visit)).toMatchObject({result: 'allowed'});
  });

  test('answers a retry with the same Idempotency-Key from the first check', async () => {
    const {organisation, kiosk, visit} = await createGateScenario(server);
    const request = [kiosk, visit, {frames: createFrames()}, {'Idempotency-Key': 'check-1'}];
    const firstResponse = await submitGateCheck(...request);

    const response = await submitGateCheck(...request);

    expect(response.body).toEqual(firstResponse.body);
    expect(await listGateEvents(organisation)).toHaveLength(1);
  });

  test("uses the kiosk's camera type, not one in the request", async () => {
    const {organisation, visit} = await createGateScenario(server);
    const kiosk = await createPairedKiosk(server, organisation, {cameraType: 'phone'});
    const verifyFace = vi.spyOn(server.faceEngine, 'verifyFace');

    await checkAtGate(kiosk, visit, {cameraType: 'webcam'});

    expect(verifyFace.mock.lastCall[0].cameraType).toBe('phone');
  });

  test('denies a visit that is cancelled while the face is compared', async () => {
    const {kiosk, visit, visitor} = await createGateScenario(server);
    vi.spyOn(server.faceEngine, 'verifyFace').mockImplementationOnce(async request => {
      await unwrapBody(visitor.api.post(`/visits/${visit.id}/cancel`));
      return server.faceEngine.verifyFace(request);
    });

    expect(await checkAtGate(kiosk, visit)).toMatchObject({
      result: 'denied',
      reason: 'not_approved',
    });
  });

  test('asks for a new capture, and writes no event, when the frames are too dark', async () => {
    const {organisation, kiosk, visit} = await createGateScenario(server);
    server.faceEngine.setResult(FACE_RESULTS.tooDark);

    const response = await submitGateCheck(kiosk, visit);

    expect(getErrorOutcome(response)).toEqual([422, 'POOR_QUALITY']);
    expect(await listGateEvents(organisation)).toEqual([]);
  });

  test.each(
    [
      ['qrPayload', ''],
      ['frames', createFrames().slice(1)],
      ['tempC', ''],
      ['tempC', 'warm'],
      ['tempC', 29.9],
      ['tempC', 45.1],
      ['temperatureSource', 'guess'],
    ].map(([field, value]) => ({field, value})),
  )('returns 400 for an invalid $field (case %#)', async ({field, value}) => {
    const {kiosk, visit} = await createGateScenario(server);

    const response = await submitGateCheck(kiosk, visit, {[field]: value});

    expect(Object.keys(response.body.error.details.fields)).toEqual([field]);
  });

  test("returns 403 to an admin's session", async () => {
    const {admin, visit} = await createGateScenario(server);

    expect((await submitGateCheck(admin, visit)).status).toBe(403);
  });
});

describe('temperature', () => {
  test.each([
    [37.5, 'allowed'],
    [37.54, 'allowed'],
    [37.55, 'denied'],
  ])('%d °C against a limit of 37.5 is %s', async (tempC, result) => {
    const {kiosk, visit} = await createGateScenario(server);

    expect(await checkAtGate(kiosk, visit, {tempC})).toMatchObject({result});
  });

  test("follows the organisation's limit", async () => {
    const {admin, kiosk, visit} = await createGateScenario(server);
    await unwrapBody(
      admin.api.put('/organisation', {name: 'Northwind', timeZone: 'UTC', tempLimitC: 38.2}),
    );

    expect(await checkAtGate(kiosk, visit, {tempC: 38.1})).toMatchObject({result: 'allowed'});
  });

  test.each([
    [36.8, 'manual temp'],
    [38.1, 'temperature'],
  ])('logs a typed %d °C with the reason "%s"', async (tempC, reason) => {
    const {organisation, kiosk, visit} = await createGateScenario(server);

    await checkAtGate(kiosk, visit, {tempC, temperatureSource: 'manual'});

    expect(await listGateEvents(organisation)).toMatchObject([
      {reason, temperatureSource: 'manual'},
    ]);
  });

  test('leaves a denied visit approved', async () => {
    const {kiosk, visit, visitor} = await createGateScenario(server);

    await checkAtGate(kiosk, visit, {tempC: 38.1});

    expect(await getVisit(visitor, visit.id)).toMatchObject({status: 'approved'});
  });
});

describe('security notifications', () => {
  test.each([
    ['a temperature', FACE_RESULTS.live, 38.1, 'their temperature was 38.1 °C'],
    ['a face mismatch', FACE_RESULTS.mismatch, 36.8, 'the face did not match'],
    ['a spoof', FACE_RESULTS.spoof, 36.8, 'A photo or recording'],
  ])('alerts admins once about %s', async (_, faceResult, tempC, text) => {
    const {admin, kiosk, visit} = await createGateScenario(server);
    server.faceEngine.setResult(faceResult);

    await checkAtGate(kiosk, visit, {tempC});

    expect(await listAlerts(admin)).toMatchObject([{body: expect.stringContaining(text)}]);
  });

  test('alerts nobody about an unreadable QR code', async () => {
    const {admin, kiosk} = await createGateScenario(server);

    await checkAtGate(kiosk, {qrPayload: 'not a visitor card'});

    expect(await listAlerts(admin)).toEqual([]);
  });
});
