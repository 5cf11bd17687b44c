import {describe, expect, test} from 'vitest';
import {createOrganisation} from '../../../../test/factories/accounts.js';
import {
  approveRequest,
  createApprover,
  sendDecision,
  setApprovalChain,
} from '../../../../test/factories/approvals.js';
import {enrolFace} from '../../../../test/factories/face.js';
import {checkAtGate} from '../../../../test/factories/gate.js';
import {createGateScenario} from '../../../../test/factories/gateScenario.js';
import {
  createApprovedVisit,
  createPendingVisit,
  getVisit,
  saveVisitorProfile,
  submitGovId,
} from '../../../../test/factories/visits.js';
import {getErrorOutcome} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();

describe.each([
  ['enrols another face', visitor => enrolFace(visitor)],
  ['withdraws consent', visitor => visitor.api.delete('/me/consent')],
  ['changes name', visitor => saveVisitorProfile(visitor, {name: 'Victor Hale'})],
  ['submits another ID', visitor => submitGovId(server, visitor)],
])('when a visitor %s', (_change, changeIdentity) => {
  test('an approved visit returns to pending in a new approvalRound', async () => {
    const {visit, visitor} = await createGateScenario(server);

    await changeIdentity(visitor);

    expect(await getVisit(visitor, visit.id)).toMatchObject({
      status: 'pending',
      level: 1,
      rescheduleCount: 0,
      progress: {approvalRound: 2},
    });
  });

  test('the old QR code is denied even after a new approval', async () => {
    const {host, kiosk, visit, visitor} = await createGateScenario(server);

    await changeIdentity(visitor);
    await submitGovId(server, visitor);
    await approveRequest(host, 'visit', visit.id);

    expect(await checkAtGate(kiosk, visit)).toMatchObject({result: 'denied', reason: 'invalid_qr'});
  });

  test('the QR code of a checked-in visit is denied and not replaced', async () => {
    const {kiosk, visit, visitor} = await createGateScenario(server);
    await checkAtGate(kiosk, visit);

    await changeIdentity(visitor);

    expect(await checkAtGate(kiosk, visit)).toMatchObject({result: 'denied', reason: 'invalid_qr'});
    expect(await getVisit(visitor, visit.id)).not.toHaveProperty('qrPayload');
  });
});

test('a visit cannot be approved for a new face until the ID is checked again', async () => {
  const {host, visit, visitor} = await createGateScenario(server);
  await enrolFace(visitor);

  const response = await sendDecision(host, 'visit', visit.id);

  expect(getErrorOutcome(response)).toEqual([422, 'ID_NOT_VERIFIED']);
});

test('a level that was passed with the old ID must be passed again', async () => {
  const organisation = await createOrganisation(server);
  await setApprovalChain(organisation, 'visit', [
    'host',
    [await createApprover(server, organisation)],
  ]);
  const {id, visitor, host} = await createPendingVisit(server, organisation);
  await approveRequest(host, 'visit', id);

  await submitGovId(server, visitor);

  expect(await getVisit(visitor, id)).toMatchObject({status: 'pending', level: 1});
});

test('a change of phone or company keeps the approval', async () => {
  const {id, visitor, qrPayload} = await createApprovedVisit(
    server,
    await createOrganisation(server),
  );

  await saveVisitorProfile(visitor, {phone: '+34 612 345 678', company: 'Kestrel Audit'});

  expect(await getVisit(visitor, id)).toMatchObject({status: 'approved', qrPayload});
});
