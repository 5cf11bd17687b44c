import {describe, expect, test} from 'vitest';
import {
  createEmployee,
  createOrganisation,
  listAuditEvents,
} from '../../../../test/factories/accounts.js';
import {
  createKiosk,
  createPairedKiosk,
  listGateEvents,
  pairKiosk,
} from '../../../../test/factories/gate.js';
import {getErrorOutcome, unwrapBody} from '../../../../test/support/apiClient.js';
import {findTablesContaining} from '../../../../test/support/searchDatabase.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();
const INVALID_CODE = [422, 'PAIRING_CODE_INVALID'];

async function setUpKiosk() {
  const organisation = await createOrganisation(server);
  return {
    organisation,
    admin: organisation.admin,
    kiosk: await createPairedKiosk(server, organisation),
  };
}

const listKiosks = async admin => (await unwrapBody(admin.api.get('/kiosks'))).items;
const sendHeartbeat = async kiosk => (await kiosk.api.get('/gate/kiosk')).status;

describe('pairing', () => {
  test('exchanges the code, typed in any case and grouping, for a token and the site', async () => {
    const {pairingCode} = await createKiosk(await createOrganisation(server));

    const response = await pairKiosk(server, pairingCode.toLowerCase().replace(/^..../, '$& - '));

    expect(response.body).toMatchObject({
      token: expect.any(String),
      kiosk: {name: 'Main gate', siteName: 'North Office', tempLimitC: 37.5},
    });
  });

  test('pairs only one of two devices that send the code at once', async () => {
    const {pairingCode} = await createKiosk(await createOrganisation(server));

    const responses = await Promise.all([
      pairKiosk(server, pairingCode),
      pairKiosk(server, pairingCode),
    ]);

    expect(responses.map(({status}) => status).sort()).toEqual([200, 422]);
  });

  test.each([
    [599, 200],
    [600, 422],
  ])('answers a code that is %i seconds old with %i', async (seconds, status) => {
    const {pairingCode} = await createKiosk(await createOrganisation(server));
    server.clock.advanceTime({seconds});

    expect((await pairKiosk(server, pairingCode)).status).toBe(status);
  });

  test.each(['pairing-code', 'revoke'])('refuses an earlier code after POST %s', async action => {
    const organisation = await createOrganisation(server);
    const {id, pairingCode} = await createKiosk(organisation);
    await organisation.admin.api.post(`/kiosks/${id}/${action}`);

    expect(getErrorOutcome(await pairKiosk(server, pairingCode))).toEqual(INVALID_CODE);
  });

  test("ends the old device's token when a new device pairs", async () => {
    const {admin, kiosk} = await setUpKiosk();
    const {pairingCode} = await unwrapBody(admin.api.post(`/kiosks/${kiosk.id}/pairing-code`));
    const statusBeforePairing = await sendHeartbeat(kiosk);

    await pairKiosk(server, pairingCode);

    expect([statusBeforePairing, await sendHeartbeat(kiosk)]).toEqual([200, 401]);
  });

  test('stores neither the code nor the token', async () => {
    const {organisation, kiosk} = await setUpKiosk();
    const {pairingCode} = await createKiosk(organisation);

    expect(await findTablesContaining(server.database, pairingCode)).toEqual([]);
    expect(await findTablesContaining(server.database, kiosk.token)).toEqual([]);
  });

  test('completes the kiosk step of the setup', async () => {
    const {admin} = await setUpKiosk();

    expect((await admin.api.get('/organisation/setup')).body.hasKiosk).toBe(true);
  });
});

describe('a kiosk token', () => {
  test.each(['/me', '/sites', '/kiosks', '/gate-events', '/on-site'])(
    'cannot read %s',
    async path => {
      const {kiosk} = await setUpKiosk();

      expect(getErrorOutcome(await kiosk.api.get(path))).toEqual([403, 'FORBIDDEN']);
    },
  );

  test.each([
    ['an admin revokes it', ({admin, kiosk}) => admin.api.post(`/kiosks/${kiosk.id}/revoke`)],
    ['an admin removes it', ({admin, kiosk}) => admin.api.delete(`/kiosks/${kiosk.id}`)],
    [
      'its site is archived',
      ({admin, organisation}) => admin.api.delete(`/sites/${organisation.site.id}`),
    ],
    ['the device leaves kiosk mode', ({kiosk}) => kiosk.api.post('/gate/unpair')],
  ])('stops working when %s', async (_, endPairing) => {
    const setup = await setUpKiosk();

    await unwrapBody(endPairing(setup));

    expect(await sendHeartbeat(setup.kiosk)).toBe(401);
  });
});

describe('administration', () => {
  test('shows a kiosk as offline after two minutes without a heartbeat', async () => {
    const {admin} = await setUpKiosk();
    server.clock.advanceTime({seconds: 121});

    expect(await listKiosks(admin)).toMatchObject([{status: 'offline'}]);
  });

  test('shows the time of the last heartbeat', async () => {
    const {admin, kiosk} = await setUpKiosk();
    server.clock.setTime('2027-03-01T12:00:00Z');

    await sendHeartbeat(kiosk);

    expect(await listKiosks(admin)).toMatchObject([
      {status: 'online', lastSeenAt: '2027-03-01T12:00:00.000Z'},
    ]);
  });

  test('audits a change of camera type', async () => {
    const {organisation, admin, kiosk} = await setUpKiosk();

    await admin.api.put(`/kiosks/${kiosk.id}`, {name: 'Lobby', cameraType: 'webcam'});

    const [latestEvent] = await listAuditEvents(organisation);
    expect(latestEvent.description).toBe('Changed the kiosk Lobby (North Office, webcam)');
  });

  test("keeps a removed kiosk's name in the gate log", async () => {
    const {organisation, admin, kiosk} = await setUpKiosk();
    await kiosk.api.post('/gate/scan', {qrPayload: 'not a visitor card'});

    await admin.api.delete(`/kiosks/${kiosk.id}`);

    expect(await listKiosks(admin)).toEqual([]);
    expect(await listGateEvents(organisation)).toMatchObject([{kioskName: 'Main gate'}]);
  });

  test('returns 403 to an employee', async () => {
    const organisation = await createOrganisation(server);
    const employee = await createEmployee(server, organisation);

    const response = await employee.api.post('/kiosks', {
      siteId: organisation.site.id,
      name: 'Gate',
    });

    expect(response.status).toBe(403);
  });

  test("returns 404 for another organisation's site and kiosk", async () => {
    const {organisation, kiosk} = await setUpKiosk();
    const {api} = (await createOrganisation(server)).admin;

    const responses = await Promise.all([
      api.post('/kiosks', {siteId: organisation.site.id, name: 'Gate'}),
      api.put(`/kiosks/${kiosk.id}`, {name: 'Gate'}),
      api.post(`/kiosks/${kiosk.id}/pairing-code`),
      api.post(`/kiosks/${kiosk.id}/revoke`),
      api.delete(`/kiosks/${kiosk.id}`),
    ]);

    expect(responses.map(({status}) => status)).toEqual([404, 404, 404, 404, 404]);
  });
});
