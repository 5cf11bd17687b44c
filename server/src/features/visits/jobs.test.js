import {expect, test} from 'vitest';
import {createOrganisation, listNotifications} from '../../../../test/factories/accounts.js';
import {listApprovals} from '../../../../test/factories/approvals.js';
import {checkAtGate} from '../../../../test/factories/gate.js';
import {createGateScenario} from '../../../../test/factories/gateScenario.js';
import {
  createApprovedVisit,
  createPendingVisit,
  VISIT_END,
} from '../../../../test/factories/visits.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';
import {findVisit} from './queries.js';

const server = setUpTestServer();
const AFTER_END = '2027-03-01T10:20:01Z';

function runJobAt(instant) {
  server.clock.setTime(instant);
  return server.runScheduledJob('finish-ended-visits');
}

test.each([
  ['a pending', createPendingVisit],
  ['an approved', createApprovedVisit],
])('expires %s visit after its end', async (_status, createVisit) => {
  const visit = await createVisit(server, await createOrganisation(server));

  await runJobAt(AFTER_END);

  expect(await findVisit(server.database, visit.id)).toMatchObject({status: 'expired'});
});

test('leaves a visit approved at the instant of its end', async () => {
  const visit = await createApprovedVisit(server, await createOrganisation(server));

  await runJobAt(VISIT_END);

  expect(await findVisit(server.database, visit.id)).toMatchObject({status: 'approved'});
});

test('completes a checked-in visit without checking the visitor out', async () => {
  const {kiosk, visit} = await createGateScenario(server);
  await checkAtGate(kiosk, visit);

  await runJobAt(AFTER_END);

  expect(await findVisit(server.database, visit.id)).toMatchObject({
    status: 'completed',
    checkedOutAt: null,
  });
});

test("removes an expired visit from the approver's inbox", async () => {
  const visit = await createPendingVisit(server, await createOrganisation(server));

  await runJobAt(AFTER_END);

  expect(await listApprovals(visit.host)).toEqual([]);
});

test('notifies the visitor once when two runs overlap', async () => {
  const visit = await createPendingVisit(server, await createOrganisation(server));

  await Promise.all([runJobAt(AFTER_END), runJobAt(AFTER_END)]);

  expect(await listNotifications(visit.visitor)).toMatchObject([{kind: 'visit.expired'}]);
});
