import {expect, onTestFinished, test, vi} from 'vitest';
import {SILHOUETTE_JPEG} from '../../../../dev/standIns/silhouetteJpeg.js';
import {createOrganisation, reloadPerson} from '../../../../test/factories/accounts.js';
import {approveRequest} from '../../../../test/factories/approvals.js';
import {enrolFace} from '../../../../test/factories/face.js';
import {
  blockVisitor,
  createPendingVisit,
  createVisitor,
  saveVisitorProfile,
  sendGovId,
  sendIdReview,
  submitGovId,
} from '../../../../test/factories/visits.js';
import {getErrorOutcome} from '../../../../test/support/apiClient.js';
import {findTablesContaining} from '../../../../test/support/searchDatabase.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';
import {listScans} from './queries.js';
import {ID_CHECK_LIMIT} from './service.js';

const server = setUpTestServer();
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

const createVisitorWithoutId = () => createVisitor(server, {idStatus: null});

function spyOnVerifier() {
  const verifyId = vi.spyOn(server.idVerifier, 'verifyId');
  onTestFinished(() => verifyId.mockRestore());
  return verifyId;
}

test.each(['verified', 'manual_review', 'failed'])(
  'replies with the status %s and the mask',
  async status => {
    const govId = await submitGovId(server, await createVisitorWithoutId(), {
      status,
      idNumber: 'L898902C3',
    });

    expect(govId).toMatchObject({id: expect.any(String), status, numberMasked: '•••• 02C3'});
  },
);

test("checks the document against the visitor's name and template", async () => {
  const visitor = await createVisitorWithoutId();
  const verifyId = spyOnVerifier();

  await sendGovId(visitor, {
    idType: 'national_id',
    idNumber: '99999999R',
    images: [SILHOUETTE_JPEG, SILHOUETTE_JPEG],
  });

  expect(verifyId).toHaveBeenCalledWith({
    idType: 'national_id',
    idNumber: '99999999R',
    images: [SILHOUETTE_JPEG, SILHOUETTE_JPEG],
    fullName: 'Daniel Okafor',
    template: expect.any(Buffer),
    currentTime: server.clock.now(),
  });
});

test('leaves the full number in no table, log line or email', async () => {
  const organisation = await createOrganisation(server);
  const visitor = await createVisitor(server, {idStatus: 'manual_review', idNumber: 'ZK48 213957'});
  const visit = await createPendingVisit(server, organisation, {visitor});
  await visit.host.api.post(`/gov-ids/${visitor.govId.id}/compare-number`, {
    idNumber: 'ZK48213957',
  });
  await sendIdReview(organisation, visitor);
  await approveRequest(visit.host, 'visit', visit.id);
  await blockVisitor(organisation, visitor);
  await server.runQueuedJobs();

  for (const idNumber of ['ZK48 213957', 'ZK48213957']) {
    expect(await findTablesContaining(server.database, idNumber)).toEqual([]);
    expect(server.logLines.join()).not.toContain(idNumber);
    expect(JSON.stringify(server.mailer.listMessagesTo(visitor.email))).not.toContain(idNumber);
  }
  expect(await findTablesContaining(server.database, '•••• 3957')).toEqual(['public.gov_ids']);
});

test.each(['verified', 'failed'])('stores no scan of a %s ID', async status => {
  const {govId} = await createVisitor(server, {idStatus: status});

  expect(await listScans(server.database, govId.id)).toEqual([]);
});

test('stores the scan of a manual_review ID encrypted', async () => {
  const {govId} = await createVisitor(server, {idStatus: 'manual_review'});

  const [{image}] = await listScans(server.database, govId.id);

  expect(image.subarray(0, 3)).not.toEqual(JPEG_SIGNATURE);
  expect(server.context.encryption.decrypt(image).subarray(0, 3)).toEqual(JPEG_SIGNATURE);
});

test.each([
  ['another ID replaces it', visitor => submitGovId(server, visitor)],
  ['the face changes', visitor => enrolFace(visitor)],
])('deletes the scan of a manual_review ID when %s', async (_change, changeIdentity) => {
  const visitor = await createVisitor(server, {idStatus: 'manual_review'});

  await changeIdentity(visitor);

  expect(await listScans(server.database, visitor.govId.id)).toEqual([]);
});

test.each([
  ['face', visitor => enrolFace(visitor)],
  ['name', visitor => saveVisitorProfile(visitor, {name: 'Victor Hale'})],
])('returns 409 when the %s changes during the check', async (_change, changeIdentity) => {
  const visitor = await createVisitorWithoutId();
  const verifiedResult = await server.idVerifier.verifyId({idNumber: 'L898902C3'});
  spyOnVerifier().mockImplementation(async () => {
    await changeIdentity(visitor);
    return verifiedResult;
  });

  const response = await sendGovId(visitor);

  expect(getErrorOutcome(response)).toEqual([409, 'CONFLICT']);
});

test.each([
  ['a corrupt file', 'INVALID_IMAGE', {images: [Buffer.from('not an image')]}],
  ['no image', 'VALIDATION_FAILED', {images: []}],
  ['three images', 'VALIDATION_FAILED', {images: Array(3).fill(SILHOUETTE_JPEG)}],
  ['an unknown idType', 'VALIDATION_FAILED', {idType: 'library_card'}],
  ['a number of four characters', 'VALIDATION_FAILED', {idNumber: '12-34'}],
])('refuses %s with %s and keeps the current ID', async (_case, expectedCode, overrides) => {
  const visitor = await createVisitor(server);

  const response = await sendGovId(visitor, overrides);

  expect(getErrorOutcome(response)).toEqual([400, expectedCode]);
  expect((await reloadPerson(visitor)).govId).toEqual(visitor.govId);
});

test('returns 429 past the rate limit', async () => {
  const visitor = await createVisitorWithoutId();
  await server.context.rateLimiter.consume(ID_CHECK_LIMIT, visitor.id, ID_CHECK_LIMIT.count);

  expect(getErrorOutcome(await sendGovId(visitor))).toEqual([429, 'RATE_LIMITED']);
});
