import {expect, test} from 'vitest';
import {listNotifications} from '../factories/accounts.js';
import {checkAtGate} from '../factories/gate.js';
import {createGateScenario} from '../factories/gateScenario.js';
import {getVisit, rescheduleVisit} from '../factories/visits.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = setUpTestServer();

test('acceptance check 9: a visitor 20 minutes early at 36.8 °C is allowed, checked in and announced to the host', async () => {
  const {kiosk, visit, visitor, host} = await createGateScenario(server);

  const outcome = await checkAtGate(kiosk, visit, {tempC: 36.8});

  expect(outcome).toMatchObject({result: 'allowed', reason: null});
  expect(await getVisit(visitor, visit.id)).toMatchObject({status: 'checked_in'});
  expect(await listNotifications(host)).toContainEqual(
    expect.objectContaining({title: 'Daniel Okafor has arrived'}),
  );
});

test('acceptance check 10: the same visitor at 38.1 °C is denied with the reason temperature', async () => {
  const {kiosk, visit} = await createGateScenario(server);
  await checkAtGate(kiosk, visit, {tempC: 36.8});

  const outcome = await checkAtGate(kiosk, visit, {tempC: 38.1});

  expect(outcome).toMatchObject({result: 'denied', reason: 'temperature'});
});

test('acceptance check 11: the old QR code is rejected after one reschedule', async () => {
  const {kiosk, visit, visitor} = await createGateScenario(server);
  await rescheduleVisit(visitor, visit);

  expect(await checkAtGate(kiosk, visit)).toMatchObject({result: 'denied', reason: 'invalid_qr'});
});
