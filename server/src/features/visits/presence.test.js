import {describe, expect, test} from 'vitest';
import {createEmployee} from '../../../../test/factories/accounts.js';
import {checkAtGate} from '../../../../test/factories/gate.js';
import {createGateScenario} from '../../../../test/factories/gateScenario.js';
import {getVisit} from '../../../../test/factories/visits.js';
import {getErrorOutcome} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();

async function createCheckedInScenario() {
  const scenario = await createGateScenario(server);
  await checkAtGate(scenario.kiosk, scenario.visit);
  server.clock.setTime('2027-03-01T10:00:00Z');
  return scenario;
}

describe('POST /visits/:id/check-out', () => {
  test.each(['visitor', 'host', 'admin'])('lets the %s set checkedOutAt', async role => {
    const scenario = await createCheckedInScenario();

    const response = await scenario[role].api.post(`/visits/${scenario.visit.id}/check-out`);

    expect(response.body).toMatchObject({
      status: 'checked_in',
      checkedOutAt: '2027-03-01T10:00:00.000+00:00',
    });
  });

  test('returns 409 before check-in', async () => {
    const {visit, visitor} = await createGateScenario(server);

    const response = await visitor.api.post(`/visits/${visit.id}/check-out`);

    expect(getErrorOutcome(response)).toEqual([409, 'VISITOR_NOT_ON_SITE']);
  });

  test('is undone by a second entry, which keeps the first arrival time', async () => {
    const {kiosk, visit, visitor} = await createCheckedInScenario();
    await visitor.api.post(`/visits/${visit.id}/check-out`);

    await checkAtGate(kiosk, visit);

    expect(await getVisit(visitor, visit.id)).toMatchObject({
      checkedInAt: '2027-03-01T09:00:00.000+00:00',
      checkedOutAt: null,
    });
  });

  test('works after the visit has completed by time', async () => {
    const {host, visit} = await createCheckedInScenario();
    server.clock.setTime('2027-03-01T12:00:00Z');
    await server.runScheduledJob('finish-ended-visits');

    const response = await host.api.post(`/visits/${visit.id}/check-out`);

    expect(response.body).toMatchObject({
      status: 'completed',
      checkedOutAt: '2027-03-01T12:00:00.000+00:00',
    });
  });
});

describe('POST /visits/:id/close', () => {
  test('completes the visit and checks the visitor out', async () => {
    const {host, visit} = await createCheckedInScenario();

    const response = await host.api.post(`/visits/${visit.id}/close`);

    expect(response.body).toMatchObject({
      status: 'completed',
      checkedOutAt: '2027-03-01T10:00:00.000+00:00',
    });
  });

  test('ends the validity of the QR code', async () => {
    const {host, kiosk, visit} = await createCheckedInScenario();

    await host.api.post(`/visits/${visit.id}/close`);

    expect(await checkAtGate(kiosk, visit)).toMatchObject({result: 'denied'});
  });

  test('returns 409 before check-in', async () => {
    const {host, visit} = await createGateScenario(server);

    const response = await host.api.post(`/visits/${visit.id}/close`);

    expect(getErrorOutcome(response)).toEqual([409, 'VISITOR_NOT_ON_SITE']);
  });

  test('returns 404 for an employee who is not the host', async () => {
    const {organisation, visit} = await createCheckedInScenario();
    const colleague = await createEmployee(server, organisation);

    const response = await colleague.api.post(`/visits/${visit.id}/close`);

    expect(getErrorOutcome(response)).toEqual([404, 'NOT_FOUND']);
  });
});
