import {describe, expect, test} from 'vitest';
import {
  createEmployee,
  createOrganisation,
  createSite,
} from '../../../../test/factories/accounts.js';
import {
  approveRequest,
  createApprover,
  listApprovals,
  rejectRequest,
  setApprovalChain,
} from '../../../../test/factories/approvals.js';
import {checkAtGate} from '../../../../test/factories/gate.js';
import {createGateScenario} from '../../../../test/factories/gateScenario.js';
import {
  createApprovedVisit,
  createPendingVisit,
  createVisitor,
  getVisit,
  rescheduleVisit,
  sendBooking,
  sendReschedule,
  VISIT_START,
} from '../../../../test/factories/visits.js';
import {getErrorOutcome} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();

describe('POST /visits', () => {
  test('creates a pending visit at level 1 without a QR code', async () => {
    const visit = await createPendingVisit(server, await createOrganisation(server));

    expect(visit).toMatchObject({status: 'pending', level: 1, rescheduleCount: 0});
    expect(visit).not.toHaveProperty('qrPayload');
  });

  test("returns the times with the site's offset", async () => {
    const organisation = await createOrganisation(server, {timeZone: 'Asia/Kolkata'});

    const visit = await createPendingVisit(server, organisation);

    expect(visit).toMatchObject({
      entryStart: '2027-03-01T14:20:00.000+05:30',
      start: '2027-03-01T14:50:00.000+05:30',
      end: '2027-03-01T15:50:00.000+05:30',
    });
  });

  test("puts the visit in its host's inbox", async () => {
    const organisation = await createOrganisation(server);
    const host = await createEmployee(server, organisation);

    const visit = await createPendingVisit(server, organisation, {host});

    expect(await listApprovals(host)).toMatchObject([{subject: 'visit', subjectId: visit.id}]);
  });

  test.each([null, 'manual_review', 'failed'])('accepts an ID status of %s', async idStatus => {
    const visitor = await createVisitor(server, {idStatus});

    const response = await sendBooking(visitor, await createOrganisation(server));

    expect(response.status).toBe(200);
  });

  test.each([
    ['start', '2027-03-01T09:00:00Z'],
    ['start', '2027-03-01T09:20:00'],
    ['end', VISIT_START],
    ['end', '2027-03-02T09:20:01Z'],
    ['purpose', '  '],
    ['hostId', 'Meera'],
  ])('names the field when %s is %j', async (field, value) => {
    const visitor = await createVisitor(server);

    const response = await sendBooking(visitor, await createOrganisation(server), {[field]: value});

    expect(getErrorOutcome(response)).toEqual([400, 'VALIDATION_FAILED']);
    expect(Object.keys(response.body.error.details.fields)).toEqual([field]);
  });

  test('returns 404 when the host and the site belong to different organisations', async () => {
    const {site} = await createOrganisation(server);
    const visitor = await createVisitor(server);

    const response = await sendBooking(visitor, await createOrganisation(server), {
      siteId: site.id,
    });

    expect(getErrorOutcome(response)).toEqual([404, 'NOT_FOUND']);
  });

  test('returns 404 for a deactivated host', async () => {
    const organisation = await createOrganisation(server);
    const {id: hostId} = await createEmployee(server, organisation);
    await organisation.admin.api.post(`/employees/${hostId}/deactivate`);

    const response = await sendBooking(await createVisitor(server), organisation, {hostId});

    expect(getErrorOutcome(response)).toEqual([404, 'NOT_FOUND']);
  });

  test('returns 403 for an employee', async () => {
    const organisation = await createOrganisation(server);

    const response = await sendBooking(organisation.admin, organisation);

    expect(getErrorOutcome(response)).toEqual([403, 'FORBIDDEN']);
  });
});

describe('POST /visits/:id/reschedule', () => {
  test('returns a visit from level 2 to level 1 and keeps the earlier step', async () => {
    const organisation = await createOrganisation(server);
    await setApprovalChain(organisation, 'visit', [
      'host',
      [await createApprover(server, organisation)],
    ]);
    const visit = await createPendingVisit(server, organisation);
    await approveRequest(visit.host, 'visit', visit.id);

    const rescheduledVisit = await rescheduleVisit(visit.visitor, visit);

    expect(rescheduledVisit).toMatchObject({
      status: 'pending',
      level: 1,
      rescheduleCount: 1,
      progress: {approvalRound: 2, earlierSteps: [{level: 1, status: 'approved'}]},
    });
  });

  test('changes the site and the purpose when they are given', async () => {
    const organisation = await createOrganisation(server);
    const {id: siteId} = await createSite(organisation.admin, {name: 'Depot'});
    const visit = await createPendingVisit(server, organisation);

    const rescheduledVisit = await rescheduleVisit(visit.visitor, visit, {
      siteId,
      purpose: 'Audit',
    });

    expect(rescheduledVisit).toMatchObject({siteName: 'Depot', purpose: 'Audit'});
  });

  test('accepts two of three concurrent reschedules', async () => {
    const visit = await createPendingVisit(server, await createOrganisation(server));

    const responses = await Promise.all([1, 2, 3].map(() => sendReschedule(visit.visitor, visit)));

    expect(responses.map(getErrorOutcome).sort()).toEqual([
      [200, undefined],
      [200, undefined],
      [409, 'RESCHEDULE_LIMIT_REACHED'],
    ]);
  });

  test('returns 409 after check-in', async () => {
    const {kiosk, visit, visitor} = await createGateScenario(server);
    await checkAtGate(kiosk, visit);

    const response = await sendReschedule(visitor, visit);

    expect(getErrorOutcome(response)).toEqual([409, 'VISIT_NOT_RESCHEDULABLE']);
  });

  test('does not reopen a rejected visit', async () => {
    const visit = await createPendingVisit(server, await createOrganisation(server));
    await rejectRequest(visit.host, 'visit', visit.id);

    const response = await sendReschedule(visit.visitor, visit);

    expect(getErrorOutcome(response)).toEqual([409, 'VISIT_NOT_RESCHEDULABLE']);
  });

  test('keeps the approval and the QR code when the new start is in the past', async () => {
    const visit = await createApprovedVisit(server, await createOrganisation(server));

    await sendReschedule(visit.visitor, visit, {start: '2027-03-01T08:00:00Z'});

    expect(await getVisit(visit.visitor, visit.id)).toMatchObject({
      rescheduleCount: 0,
      qrPayload: visit.qrPayload,
    });
  });

  test("returns 404 for another organisation's site", async () => {
    const {site} = await createOrganisation(server);
    const visit = await createPendingVisit(server, await createOrganisation(server));

    const response = await sendReschedule(visit.visitor, visit, {siteId: site.id});

    expect(getErrorOutcome(response)).toEqual([404, 'NOT_FOUND']);
  });

  test("returns 404 for another visitor's visit", async () => {
    const visit = await createPendingVisit(server, await createOrganisation(server));

    const response = await sendReschedule(await createVisitor(server), visit);

    expect(getErrorOutcome(response)).toEqual([404, 'NOT_FOUND']);
  });
});
