import {expect, test} from 'vitest';
import {
  createEmployee,
  createOrganisation,
  listNotifications,
} from '../../../../test/factories/accounts.js';
import {
  approveRequest,
  createApprover,
  rejectRequest,
  sendDecision,
  setApprovalChain,
} from '../../../../test/factories/approvals.js';
import {
  createPendingVisit,
  createVisitor,
  getVisit,
  submitGovId,
} from '../../../../test/factories/visits.js';
import {getErrorOutcome} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();

test('issues the QR code only after the last level', async () => {
  const organisation = await createOrganisation(server);
  const approver = await createApprover(server, organisation);
  await setApprovalChain(organisation, 'visit', ['host', [approver]]);
  const {id, visitor, host} = await createPendingVisit(server, organisation);

  await approveRequest(host, 'visit', id);
  const visitAtLevel2 = await getVisit(visitor, id);
  await approveRequest(approver, 'visit', id);

  expect(visitAtLevel2).not.toHaveProperty('qrPayload');
  expect(await getVisit(visitor, id)).toMatchObject({
    status: 'approved',
    qrPayload: expect.any(String),
  });
});

test.each([null, 'manual_review'])(
  'returns ID_NOT_VERIFIED for an ID status of %s',
  async idStatus => {
    const visitor = await createVisitor(server, {idStatus});
    const visit = await createPendingVisit(server, await createOrganisation(server), {visitor});

    const response = await sendDecision(visit.host, 'visit', visit.id);

    expect(getErrorOutcome(response)).toEqual([422, 'ID_NOT_VERIFIED']);
  },
);

test("returns ID_NOT_VERIFIED for an ID that expires before the visit's local date", async () => {
  const organisation = await createOrganisation(server, {timeZone: 'Australia/Brisbane'});
  const visitor = await createVisitor(server);
  await submitGovId(server, visitor, {expiryDate: '2027-03-01'});
  const times = {start: '2027-03-01T21:30:00Z', end: '2027-03-01T22:30:00Z'};
  const visit = await createPendingVisit(server, organisation, {visitor, ...times});

  const response = await sendDecision(visit.host, 'visit', visit.id);

  expect(getErrorOutcome(response)).toEqual([422, 'ID_NOT_VERIFIED']);
});

test('approves once a failed ID is replaced with a verified one', async () => {
  const visitor = await createVisitor(server, {idStatus: 'failed'});
  const visit = await createPendingVisit(server, await createOrganisation(server), {visitor});

  await submitGovId(server, visitor);

  expect(await approveRequest(visit.host, 'visit', visit.id)).toMatchObject({status: 'approved'});
});

test('rejects a visit whose ID is not verified', async () => {
  const visitor = await createVisitor(server, {idStatus: 'failed'});
  const visit = await createPendingVisit(server, await createOrganisation(server), {visitor});

  await rejectRequest(visit.host, 'visit', visit.id);

  expect(await getVisit(visitor, visit.id)).toMatchObject({status: 'rejected'});
});

test('returns 409 VISIT_EXPIRED after the end, before the job has run', async () => {
  const visit = await createPendingVisit(server, await createOrganisation(server));
  server.clock.advanceTime({hours: 2});

  const response = await sendDecision(visit.host, 'visit', visit.id);

  expect(getErrorOutcome(response)).toEqual([409, 'VISIT_EXPIRED']);
});

test('tells the host when someone else gives the last approval', async () => {
  const organisation = await createOrganisation(server);
  await setApprovalChain(organisation, 'visit', [[organisation.admin]]);
  const host = await createEmployee(server, organisation);
  const visit = await createPendingVisit(server, organisation, {host});

  await approveRequest(organisation.admin, 'visit', visit.id);

  expect(await listNotifications(host)).toMatchObject([
    {title: 'Visit approved', body: 'Daniel Okafor · Mon 1 Mar, 09:20–10:20'},
  ]);
});
