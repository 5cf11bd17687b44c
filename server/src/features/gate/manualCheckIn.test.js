import {describe, expect, test} from 'vitest';
import {createOrganisation, listAuditEvents} from '../../../../test/factories/accounts.js';
import {listGateEvents} from '../../../../test/factories/gate.js';
import {createGateScenario} from '../../../../test/factories/gateScenario.js';
import {blockVisitor, getVisit, rescheduleVisit} from '../../../../test/factories/visits.js';
import {getErrorOutcome} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();
const COMMENT = 'The kiosk is offline';

function checkInManually({admin, visit}, comment = COMMENT) {
  return admin.api.post(`/visits/${visit.id}/manual-check-in`, {comment});
}

describe('POST /visits/:id/manual-check-in', () => {
  test('checks the visit in', async () => {
    const scenario = await createGateScenario(server);

    await checkInManually(scenario);

    expect(await getVisit(scenario.visitor, scenario.visit.id)).toMatchObject({
      status: 'checked_in',
    });
  });

  test('logs an override with the admin and the reason', async () => {
    const scenario = await createGateScenario(server);

    await checkInManually(scenario);

    expect(await listGateEvents(scenario.organisation)).toMatchObject([
      {reason: 'override', overrideByName: 'Meera Nair', overrideComment: COMMENT, kioskName: null},
    ]);
  });

  test('records an audit event', async () => {
    const scenario = await createGateScenario(server);

    await checkInManually(scenario);

    const [latestEvent] = await listAuditEvents(scenario.organisation);
    expect(latestEvent).toMatchObject({
      action: 'gate.override',
      subjectName: 'Daniel Okafor',
      comment: COMMENT,
    });
  });

  test('requires a reason', async () => {
    const response = await checkInManually(await createGateScenario(server), '  ');

    expect(getErrorOutcome(response)).toEqual([400, 'VALIDATION_FAILED']);
  });

  test.each([
    ['pending', ({visitor, visit}) => rescheduleVisit(visitor, visit)],
    ['expired', () => server.clock.advanceTime({hours: 2})],
    ['checked-in', checkInManually],
  ])('refuses a visit that is %s', async (_, arrangeScenario) => {
    const scenario = await createGateScenario(server);
    await arrangeScenario(scenario);

    expect(getErrorOutcome(await checkInManually(scenario))).toEqual([
      409,
      'MANUAL_CHECK_IN_REFUSED',
    ]);
  });

  test('refuses a blocked visitor', async () => {
    const scenario = await createGateScenario(server);
    await blockVisitor(scenario.organisation, scenario.visitor);

    expect((await checkInManually(scenario)).body.error.code).toBe('VISITOR_BLOCKED');
  });

  test.each(['host', 'kiosk', 'visitor'])('returns 403 to the %s', async callerName => {
    const scenario = await createGateScenario(server);

    expect((await checkInManually({...scenario, admin: scenario[callerName]})).status).toBe(403);
  });

  test("returns 404 to another organisation's admin", async () => {
    const {visit} = await createGateScenario(server);
    const {admin} = await createOrganisation(server);

    expect((await checkInManually({admin, visit})).status).toBe(404);
  });
});
