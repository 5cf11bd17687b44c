import {describe, expect, test} from 'vitest';
import {
  createInvitation,
  createOrganisation,
  listAuditEvents,
  listNotifications,
} from '../../../../test/factories/accounts.js';
import {listApprovals} from '../../../../test/factories/approvals.js';
import {checkAtGate} from '../../../../test/factories/gate.js';
import {createGateScenario} from '../../../../test/factories/gateScenario.js';
import {
  cancelVisit,
  createApprovedVisit,
  createPendingVisit,
  getVisit,
  VISIT_START,
} from '../../../../test/factories/visits.js';
import {deleteEmployee} from '../../../../test/factories/privacy.js';
import {getErrorOutcome, unwrapBody} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();

describe('POST /visits/:id/cancel', () => {
  test('cancels at the start time and withdraws the QR code', async () => {
    const visit = await createApprovedVisit(server, await createOrganisation(server));
    server.clock.setTime(VISIT_START);

    const cancelledVisit = await cancelVisit(visit.visitor, visit);

    expect(cancelledVisit).toMatchObject({status: 'cancelled', cancelReason: 'visitor'});
    expect(cancelledVisit).not.toHaveProperty('qrPayload');
  });

  test('returns 409 to the visitor one second after the start', async () => {
    const visit = await createApprovedVisit(server, await createOrganisation(server));
    server.clock.setTime('2027-03-01T09:20:01Z');

    const response = await visit.visitor.api.post(`/visits/${visit.id}/cancel`);

    expect(getErrorOutcome(response)).toEqual([409, 'VISIT_NOT_CANCELLABLE']);
  });

  test('returns 409 after an early check-in', async () => {
    const {kiosk, visit, visitor} = await createGateScenario(server);
    await checkAtGate(kiosk, visit);

    const response = await visitor.api.post(`/visits/${visit.id}/cancel`);

    expect(getErrorOutcome(response)).toEqual([409, 'VISIT_NOT_CANCELLABLE']);
  });

  test("removes a pending visit from the approver's inbox", async () => {
    const visit = await createPendingVisit(server, await createOrganisation(server));

    await cancelVisit(visit.visitor, visit);

    expect(await listApprovals(visit.host)).toEqual([]);
  });

  test('tells the host when the visitor cancels', async () => {
    const visit = await createApprovedVisit(server, await createOrganisation(server));

    await cancelVisit(visit.visitor, visit);

    const [notification] = await listNotifications(visit.host);
    expect(notification).toMatchObject({title: 'Visit cancelled', target: {type: 'hostedVisit'}});
  });

  test('audits a cancellation by the host', async () => {
    const {organisation, host, visit} = await createGateScenario(server);

    await cancelVisit(host, visit);

    const [auditEvent] = await listAuditEvents(organisation);
    expect(auditEvent).toMatchObject({action: 'visit.cancelled', actorName: 'Arjun Rao'});
  });
});

describe.each([
  {
    cause: 'the host cancels',
    cancelReason: 'organisation',
    act: ({host, visit}) => cancelVisit(host, visit),
  },
  {
    cause: 'the host is deactivated',
    cancelReason: 'host_unavailable',
    act: ({admin, host}) => admin.api.post(`/employees/${host.id}/deactivate`),
  },
  {
    cause: 'the host is deleted',
    cancelReason: 'host_unavailable',
    act: ({admin, host}) => deleteEmployee(admin, host),
  },
  {
    cause: 'the site is archived',
    cancelReason: 'site_unavailable',
    act: ({admin, visit}) => admin.api.delete(`/sites/${visit.siteId}`),
  },
])('when $cause', ({cancelReason, act}) => {
  test(`an approved visit is cancelled as ${cancelReason}`, async () => {
    const scenario = await createGateScenario(server);

    await act(scenario);

    expect(await getVisit(scenario.visitor, scenario.visit.id)).toMatchObject({
      status: 'cancelled',
      cancelReason,
    });
  });

  test('the visitor is notified', async () => {
    const scenario = await createGateScenario(server);

    await act(scenario);

    const [notification] = await listNotifications(scenario.visitor);
    expect(notification.kind).toBe('visit.cancelled');
  });
});

test('a visit that is under way outlasts the deactivation of its host', async () => {
  const {admin, host, kiosk, visit} = await createGateScenario(server);
  await checkAtGate(kiosk, visit);

  await admin.api.post(`/employees/${host.id}/deactivate`);

  expect(await getVisit(admin, visit.id)).toMatchObject({status: 'checked_in'});
});

test('a visitor who becomes an employee loses their upcoming visits', async () => {
  const {admin, visitor, visit} = await createGateScenario(server);
  const invitation = await createInvitation(await createOrganisation(server), {
    email: visitor.email,
  });

  await visitor.api.post(`/invitations/${invitation.id}/accept`);

  expect(await getVisit(admin, visit.id)).toMatchObject({status: 'cancelled', portrait: null});
});

test('a visitor is emailed when the organisation closes', async () => {
  const organisation = await createOrganisation(server);
  const {visitor} = await createApprovedVisit(server, organisation);

  await unwrapBody(organisation.admin.api.delete('/organisation'));
  await server.runQueuedJobs();

  expect(server.mailer.listMessagesTo(visitor.email).at(-1).subject).toBe('Visit cancelled');
});
