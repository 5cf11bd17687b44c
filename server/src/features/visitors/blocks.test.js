import {describe, expect, test} from 'vitest';
import {createOrganisation, listAuditEvents} from '../../../../test/factories/accounts.js';
import {sendDecision} from '../../../../test/factories/approvals.js';
import {createGateScenario} from '../../../../test/factories/gateScenario.js';
import {
  blockVisitor,
  createApprovedVisit,
  createPendingVisit,
  createVisitor,
  getVisit,
  sendBooking,
  sendReschedule,
  submitGovId,
} from '../../../../test/factories/visits.js';
import {getErrorOutcome} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();
const ID_NUMBER = 'X7654321';

async function createBlockedVisit(createVisit = createPendingVisit) {
  const organisation = await createOrganisation(server);
  const visitor = await createVisitor(server, {idNumber: ID_NUMBER});
  const visit = await createVisit(server, organisation, {visitor});
  return {organisation, visitor, visit, block: await blockVisitor(organisation, visitor)};
}

describe('a blocked visitor', () => {
  test('cannot book, and the reply does not mention a block', async () => {
    const {organisation, visitor} = await createBlockedVisit();

    const response = await sendBooking(visitor, organisation);

    expect(getErrorOutcome(response)).toEqual([403, 'BOOKING_UNAVAILABLE']);
    expect(JSON.stringify(response.body)).not.toMatch(/block/i);
  });

  test('learns that entry is unavailable, but not why', async () => {
    const {visitor, visit} = await createBlockedVisit(createApprovedVisit);

    const ownVisit = await getVisit(visitor, visit.id);

    expect(ownVisit.isEntryAvailable).toBe(false);
    expect(JSON.stringify(ownVisit)).not.toMatch(/block|bag search/i);
  });

  test('cannot reschedule', async () => {
    const {visitor, visit} = await createBlockedVisit();

    expect(getErrorOutcome(await sendReschedule(visitor, visit))).toEqual([
      403,
      'BOOKING_UNAVAILABLE',
    ]);
  });

  test('cannot be approved', async () => {
    const {visit} = await createBlockedVisit();

    const response = await sendDecision(visit.host, 'visit', visit.id);

    expect(getErrorOutcome(response)).toEqual([422, 'VISITOR_BLOCKED']);
  });

  test('cannot book with another ID', async () => {
    const {organisation, visitor} = await createBlockedVisit();

    await submitGovId(server, visitor);

    expect((await sendBooking(visitor, organisation)).status).toBe(403);
  });

  test('cannot book from a new account with another spelling and type of the ID', async () => {
    const {organisation} = await createBlockedVisit();
    const newAccount = await createVisitor(server, {idStatus: null});

    await submitGovId(server, newAccount, {idType: 'national_id', idNumber: 'x765-4321'});

    expect((await sendBooking(newAccount, organisation)).status).toBe(403);
  });

  test('cannot book with the same ID after deleting the account', async () => {
    const {organisation, visitor} = await createBlockedVisit();

    await visitor.api.post('/me/deletion-request');

    const newAccount = await createVisitor(server, {idNumber: ID_NUMBER});
    expect((await sendBooking(newAccount, organisation)).status).toBe(403);
  });

  test('can book at another organisation', async () => {
    const {visitor} = await createBlockedVisit();

    expect((await sendBooking(visitor, await createOrganisation(server))).status).toBe(200);
  });
});

describe('POST /visitor-blocks', () => {
  test('holds the approved ID when the visitor has replaced it beforehand', async () => {
    const organisation = await createOrganisation(server);
    const visitor = await createVisitor(server, {idNumber: ID_NUMBER});
    await createApprovedVisit(server, organisation, {visitor});
    await submitGovId(server, visitor, {status: 'failed'});

    await blockVisitor(organisation, visitor);

    const newAccount = await createVisitor(server, {idNumber: ID_NUMBER});
    expect((await sendBooking(newAccount, organisation)).status).toBe(403);
  });

  test('records the reason in the audit log', async () => {
    const {organisation} = await createBlockedVisit();

    const [auditEvent] = await listAuditEvents(organisation);

    expect(auditEvent).toMatchObject({action: 'visitor.blocked', comment: 'Refused a bag search'});
  });

  test('hides the reason from a host who is not an admin', async () => {
    const {organisation, host, visitor, visit} = await createGateScenario(server);

    await blockVisitor(organisation, visitor);

    expect(await getVisit(host, visit.id)).toMatchObject({isBlocked: true, block: null});
  });

  test('returns 409 for a visitor who is already blocked', async () => {
    const {organisation, block} = await createBlockedVisit();

    const response = await organisation.admin.api.post('/visitor-blocks', block);

    expect(getErrorOutcome(response)).toEqual([409, 'VISITOR_ALREADY_BLOCKED']);
  });

  test('returns 404 for a visitor who never booked at the organisation', async () => {
    const {block} = await createBlockedVisit();
    const {admin: otherAdmin} = await createOrganisation(server);

    const response = await otherAdmin.api.post('/visitor-blocks', block);

    expect(getErrorOutcome(response)).toEqual([404, 'NOT_FOUND']);
  });
});

describe('GET /visitor-blocks', () => {
  test("lists a deleted visitor's block without a name or reason", async () => {
    const {organisation, visitor} = await createBlockedVisit();
    await visitor.api.post('/me/deletion-request');

    const response = await organisation.admin.api.get('/visitor-blocks');

    expect(response.body.items).toMatchObject([{visitorId: null, visitorName: null, reason: null}]);
  });
});

describe('DELETE /visitor-blocks/:id', () => {
  test('lets the visitor book again', async () => {
    const {organisation, visitor, block} = await createBlockedVisit();

    await organisation.admin.api.delete(`/visitor-blocks/${block.id}`);

    expect((await sendBooking(visitor, organisation)).status).toBe(200);
  });

  test("returns 404 for another organisation's block", async () => {
    const {block} = await createBlockedVisit();
    const {admin: otherAdmin} = await createOrganisation(server);

    const response = await otherAdmin.api.delete(`/visitor-blocks/${block.id}`);

    expect(getErrorOutcome(response)).toEqual([404, 'NOT_FOUND']);
  });
});
