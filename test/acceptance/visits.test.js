import {expect, test} from 'vitest';
import {createOrganisation} from '../factories/accounts.js';
import {approveRequest, sendDecision} from '../factories/approvals.js';
import {checkAtGate} from '../factories/gate.js';
import {createGateScenario} from '../factories/gateScenario.js';
import {
  createApprovedVisit,
  createPendingVisit,
  createVisitor,
  getVisit,
  rescheduleVisit,
  sendReschedule,
} from '../factories/visits.js';
import {getErrorOutcome} from '../support/apiClient.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = setUpTestServer();

test('acceptance check 8: a visit with a failed ID cannot be approved', async () => {
  const visitor = await createVisitor(server, {idStatus: 'failed'});
  const visit = await createPendingVisit(server, await createOrganisation(server), {visitor});

  const response = await sendDecision(visit.host, 'visit', visit.id);

  expect(getErrorOutcome(response)).toEqual([422, 'ID_NOT_VERIFIED']);
  expect(await getVisit(visitor, visit.id)).toMatchObject({status: 'pending'});
});

test('acceptance check 11: a third reschedule is refused', async () => {
  const visit = await createApprovedVisit(server, await createOrganisation(server));
  await rescheduleVisit(visit.visitor, visit);
  const {actions} = await rescheduleVisit(visit.visitor, visit);

  const response = await sendReschedule(visit.visitor, visit);

  expect(actions.canReschedule).toBe(false);
  expect(getErrorOutcome(response)).toEqual([409, 'RESCHEDULE_LIMIT_REACHED']);
});

test('acceptance check 11: after one reschedule only the new QR code is accepted', async () => {
  const {host, kiosk, visit, visitor} = await createGateScenario(server);

  await rescheduleVisit(visitor, visit);
  await approveRequest(host, 'visit', visit.id);

  expect(await checkAtGate(kiosk, visit)).toMatchObject({result: 'denied', reason: 'invalid_qr'});
  expect(await checkAtGate(kiosk, await getVisit(visitor, visit.id))).toMatchObject({
    result: 'allowed',
  });
});
