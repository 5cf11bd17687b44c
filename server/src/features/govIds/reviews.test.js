import {describe, expect, test} from 'vitest';
import {
  createOrganisation,
  listAuditEvents,
  listNotifications,
  reloadPerson,
} from '../../../../test/factories/accounts.js';
import {createApprover, sendDecision} from '../../../../test/factories/approvals.js';
import {enrolFace} from '../../../../test/factories/face.js';
import {
  bookVisit,
  cancelVisit,
  createPendingVisit,
  createVisitor,
  getVisit,
  sendIdReview,
  submitGovId,
} from '../../../../test/factories/visits.js';
import {getErrorOutcome, unwrapBody} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';
import {listScans} from './queries.js';
import {NUMBER_COMPARISON_LIMIT} from './reviewService.js';

const server = setUpTestServer();
const IN_APRIL = {start: '2027-04-20T09:00:00Z', end: '2027-04-20T10:00:00Z'};

async function createOpenReview() {
  const organisation = await createOrganisation(server);
  const visitor = await createVisitor(server, {idStatus: 'manual_review', idNumber: 'L898902C3'});
  const visit = await bookVisit(visitor, organisation, IN_APRIL);
  return {
    organisation,
    admin: organisation.admin,
    visitor,
    visit,
    path: `/gov-ids/${visitor.govId.id}`,
  };
}

async function listReviews({admin}) {
  return (await unwrapBody(admin.api.get('/gov-id-reviews'))).items;
}

describe('a review', () => {
  test('is opened by a booking', async () => {
    const {organisation, visitor} = await createOpenReview();

    expect(await listReviews(organisation)).toMatchObject([
      {id: visitor.govId.id, visitorName: 'Daniel Okafor', reason: 'name_mismatch'},
    ]);
  });

  test('is opened when the ID is submitted after the booking', async () => {
    const organisation = await createOrganisation(server);
    const visitor = await createVisitor(server, {idStatus: null});
    await bookVisit(visitor, organisation);

    const {id} = await submitGovId(server, visitor, {status: 'manual_review'});

    expect(await listReviews(organisation)).toMatchObject([{id}]);
  });

  test('is announced to the admins once for two bookings', async () => {
    const {organisation, admin, visitor} = await createOpenReview();

    await bookVisit(visitor, organisation);

    const notifications = await listNotifications(admin);
    expect(notifications.filter(({kind}) => kind === 'gov_id.review_opened')).toHaveLength(1);
  });

  test('is closed when its only visit is cancelled', async () => {
    const {admin, visitor, visit, path} = await createOpenReview();

    await cancelVisit(visitor, visit);

    expect(getErrorOutcome(await admin.api.get(`${path}/review`))).toEqual([404, 'NOT_FOUND']);
  });
});

describe('GET /gov-ids/:id/review', () => {
  test('returns the scan with the name, the mask and the portrait', async () => {
    const {admin, path} = await createOpenReview();

    const response = await admin.api.get(`${path}/review`);

    expect(response.body).toMatchObject({
      visitorName: 'Daniel Okafor',
      numberMasked: '•••• 02C3',
      portrait: expect.stringMatching(/^data:image\/jpeg/),
      scans: [expect.stringMatching(/^data:image\/jpeg/)],
    });
  });

  test('audits the view', async () => {
    const {organisation, admin, path} = await createOpenReview();

    await admin.api.get(`${path}/review`);

    const [auditEvent] = await listAuditEvents(organisation);
    expect(auditEvent).toMatchObject({action: 'gov_id.scan_viewed', subjectName: 'Daniel Okafor'});
  });

  test('returns 404 at an organisation where the visitor has not booked', async () => {
    const {path} = await createOpenReview();
    const {admin: otherAdmin} = await createOrganisation(server);

    expect(getErrorOutcome(await otherAdmin.api.get(`${path}/review`))).toEqual([404, 'NOT_FOUND']);
  });

  test('returns 403 for an approver who is not an admin', async () => {
    const {organisation, path} = await createOpenReview();
    const approver = await createApprover(server, organisation);

    expect(getErrorOutcome(await approver.api.get(`${path}/review`))).toEqual([403, 'FORBIDDEN']);
  });
});

describe('POST /gov-ids/:id/compare-number', () => {
  test.each([
    ['l898 902-c3', true],
    ['L798902C3', false],
  ])('compares %j with the hash: %s', async (idNumber, isMatch) => {
    const {admin, path} = await createOpenReview();

    const response = await admin.api.post(`${path}/compare-number`, {idNumber});

    expect(response.body).toEqual({isMatch});
  });

  test('returns 429 past the rate limit', async () => {
    const {admin, path} = await createOpenReview();
    const compareNumber = () => admin.api.post(`${path}/compare-number`, {idNumber: 'L000002C3'});
    for (let count = 0; count < NUMBER_COMPARISON_LIMIT.count; count += 1) await compareNumber();

    expect(getErrorOutcome(await compareNumber())).toEqual([429, 'RATE_LIMITED']);
  });
});

describe('POST /gov-ids/:id/review', () => {
  test('shows approvers that a person verified the ID', async () => {
    const {organisation, admin, visitor, visit} = await createOpenReview();

    await sendIdReview(organisation, visitor);

    expect((await getVisit(admin, visit.id)).idCheck).toMatchObject({
      status: 'verified',
      verifiedBy: 'person',
    });
  });

  test('does not count at another organisation', async () => {
    const {organisation, visitor} = await createOpenReview();
    const otherVisit = await createPendingVisit(server, await createOrganisation(server), {
      visitor,
    });

    await sendIdReview(organisation, visitor);

    const response = await sendDecision(otherVisit.host, 'visit', otherVisit.id);
    expect(getErrorOutcome(response)).toEqual([422, 'ID_NOT_VERIFIED']);
  });

  test('shows the visitor why the ID failed', async () => {
    const {organisation, visitor} = await createOpenReview();
    const decision = {decision: 'failed', comment: 'The photo is covered'};

    await sendIdReview(organisation, visitor, decision);

    expect((await reloadPerson(visitor)).govId.reviews).toMatchObject([decision]);
  });

  test('needs a comment to fail an ID', async () => {
    const {organisation, visitor} = await createOpenReview();

    const response = await sendIdReview(organisation, visitor, {decision: 'failed'});

    expect(Object.keys(response.body.error.details.fields)).toEqual(['comment']);
  });

  test('counts one of two concurrent decisions', async () => {
    const {organisation, visitor} = await createOpenReview();

    const responses = await Promise.all([1, 2].map(() => sendIdReview(organisation, visitor)));

    expect(responses.map(({status}) => status).sort()).toEqual([200, 409]);
  });

  test('returns 404 when the face has changed since the reviewer looked', async () => {
    const {organisation, visitor} = await createOpenReview();
    await enrolFace(visitor);

    expect(getErrorOutcome(await sendIdReview(organisation, visitor))).toEqual([404, 'NOT_FOUND']);
  });
});

describe('the scan', () => {
  test('is kept until every open review is decided', async () => {
    const {organisation, visitor} = await createOpenReview();
    const otherOrganisation = await createOrganisation(server);
    await bookVisit(visitor, otherOrganisation);

    await sendIdReview(organisation, visitor);
    const scansAfterOneDecision = await listScans(server.database, visitor.govId.id);
    await sendIdReview(otherOrganisation, visitor);

    expect(scansAfterOneDecision).toHaveLength(1);
    expect(await listScans(server.database, visitor.govId.id)).toEqual([]);
  });

  test.each([
    ['2027-03-31T08:59:59Z', 1],
    ['2027-03-31T09:00:00Z', 0],
  ])('is kept for 30 days: at %s the job leaves %i', async (instant, expectedCount) => {
    const {visitor} = await createOpenReview();
    server.clock.setTime(instant);

    await server.runScheduledJob('delete-expired-id-scans');

    expect(await listScans(server.database, visitor.govId.id)).toHaveLength(expectedCount);
  });

  test('is needed for a decision', async () => {
    const {organisation, visitor} = await createOpenReview();
    server.clock.advanceTime({days: 30});

    expect(getErrorOutcome(await sendIdReview(organisation, visitor))).toEqual([
      409,
      'ID_SCAN_UNAVAILABLE',
    ]);
  });

  test('is asked for again when it expires under an open review', async () => {
    const {visitor} = await createOpenReview();
    server.clock.advanceTime({days: 30});

    await server.runScheduledJob('delete-expired-id-scans');

    expect(await listNotifications(visitor)).toMatchObject([{kind: 'gov_id.scan_needed'}]);
  });

  test('is asked for again by an organisation that is booked after its deletion', async () => {
    const {organisation, visitor} = await createOpenReview();
    await sendIdReview(organisation, visitor);

    const visit = await bookVisit(visitor, await createOrganisation(server));

    expect(visit.idCheck.status).toBe('rescan_needed');
  });
});
