import {describe, expect, test} from 'vitest';
import {
  createEmployee,
  createOrganisation,
  createSite,
} from '../../../../test/factories/accounts.js';
import {
  approveRequest,
  createApprover,
  setApprovalChain,
} from '../../../../test/factories/approvals.js';
import {checkAtGate} from '../../../../test/factories/gate.js';
import {createGateScenario} from '../../../../test/factories/gateScenario.js';
import {
  bookVisit,
  cancelVisit,
  createApprovedVisit,
  createPendingVisit,
  createVisitor,
  getVisit,
} from '../../../../test/factories/visits.js';
import {getErrorOutcome, unwrapBody} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();
const TOMORROW = {start: '2027-03-02T09:00:00Z', end: '2027-03-02T10:00:00Z'};

async function listVisitIds(person, path, query) {
  const {items} = await unwrapBody(person.api.get(path, query));
  return items.map(visit => visit.id);
}

describe('GET /visits/:id', () => {
  test('gives the host neither the QR payload nor its token', async () => {
    const visit = await createApprovedVisit(server, await createOrganisation(server));
    const [, , qrToken] = visit.qrPayload.split('.');

    const hostedVisit = await getVisit(visit.host, visit.id);

    expect(JSON.stringify(hostedVisit)).not.toContain(qrToken);
  });

  test("gives the host the visitor's portrait and how the ID was verified", async () => {
    const visit = await createPendingVisit(server, await createOrganisation(server));

    expect(await getVisit(visit.host, visit.id)).toMatchObject({
      portrait: expect.stringMatching(/^data:image\/jpeg/),
      idCheck: {status: 'verified', verifiedBy: 'software', numberMasked: '•••• 02C3'},
    });
  });

  test("withholds the visitor's phone, portrait and ID 30 days after the end", async () => {
    const visit = await createApprovedVisit(server, await createOrganisation(server));
    server.clock.setTime(visit.end);
    server.clock.advanceTime({days: 30});

    expect(await getVisit(visit.host, visit.id)).toMatchObject({
      visitorPhone: null,
      portrait: null,
      idCheck: null,
    });
  });

  test("shows the visitor each level without the approvers' names", async () => {
    const organisation = await createOrganisation(server);
    const approver = await createApprover(server, organisation);
    await setApprovalChain(organisation, 'visit', ['host', [approver]]);
    const {id, visitor, host} = await createPendingVisit(server, organisation);
    await approveRequest(host, 'visit', id);

    const visit = await getVisit(visitor, id);

    expect(visit.progress.steps.map(step => step.status)).toEqual(['approved', 'pending']);
    expect(JSON.stringify(visit)).not.toContain(approver.name);
  });

  test.each([
    ['another visitor', () => createVisitor(server)],
    ['a colleague of the host', organisation => createEmployee(server, organisation)],
    ["another organisation's admin", async () => (await createOrganisation(server)).admin],
  ])('returns 404 for %s', async (_caller, createCaller) => {
    const organisation = await createOrganisation(server);
    const visit = await createPendingVisit(server, organisation);
    const caller = await createCaller(organisation);

    const response = await caller.api.get(`/visits/${visit.id}`);

    expect(getErrorOutcome(response)).toEqual([404, 'NOT_FOUND']);
  });
});

describe('GET /visits', () => {
  test('pages through upcoming visits, soonest first', async () => {
    const organisation = await createOrganisation(server);
    const {id: laterId, visitor} = await createPendingVisit(server, organisation, TOMORROW);
    const {id: soonerId} = await bookVisit(visitor, organisation);

    const {items, nextCursor: cursor} = await unwrapBody(visitor.api.get('/visits', {limit: 1}));

    expect(items).toMatchObject([{id: soonerId}]);
    expect(await listVisitIds(visitor, '/visits', {cursor})).toEqual([laterId]);
  });

  test('lists a cancelled visit as past', async () => {
    const visit = await createPendingVisit(server, await createOrganisation(server));

    await cancelVisit(visit.visitor, visit);

    expect(await listVisitIds(visit.visitor, '/visits', {period: 'upcoming'})).toEqual([]);
    expect(await listVisitIds(visit.visitor, '/visits', {period: 'past'})).toEqual([visit.id]);
  });

  test('lists a 24-hour visit as upcoming until its end', async () => {
    const end = '2027-03-02T09:20:00Z';
    const visit = await createApprovedVisit(server, await createOrganisation(server), {end});

    server.clock.setTime(end);

    expect(await listVisitIds(visit.visitor, '/visits')).toEqual([visit.id]);
  });
});

describe('GET /hosted-visits', () => {
  test("leaves out a colleague's visitors", async () => {
    const {organisation, host, visit} = await createGateScenario(server);
    await createPendingVisit(server, organisation, {host: organisation.admin});

    expect(await listVisitIds(host, '/hosted-visits')).toEqual([visit.id]);
  });

  test('lists only visitors who have arrived as present', async () => {
    const {organisation, host, kiosk, visit} = await createGateScenario(server);
    await createApprovedVisit(server, organisation, {host});

    await checkAtGate(kiosk, visit);

    expect(await listVisitIds(host, '/hosted-visits', {period: 'present'})).toEqual([visit.id]);
  });
});

describe('GET /organisation/visits', () => {
  test.each(['schmidt', 'arjun'])(
    "finds a visit by %j in its visitor's or host's name",
    async search => {
      const organisation = await createOrganisation(server);
      await createPendingVisit(server, organisation);
      const visit = await createPendingVisit(server, organisation, {
        visitor: await createVisitor(server, {name: 'Lena Schmidt'}),
        host: await createEmployee(server, organisation),
      });

      expect(await listVisitIds(organisation.admin, '/organisation/visits', {search})).toEqual([
        visit.id,
      ]);
    },
  );

  test('filters by site', async () => {
    const organisation = await createOrganisation(server);
    const {id: siteId} = await createSite(organisation.admin, {name: 'Depot'});
    await createPendingVisit(server, organisation);
    const visit = await createPendingVisit(server, organisation, {siteId});

    expect(await listVisitIds(organisation.admin, '/organisation/visits', {siteId})).toEqual([
      visit.id,
    ]);
  });
});
