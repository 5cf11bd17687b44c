import {expect, test} from 'vitest';
import {createOrganisation} from '../../../../test/factories/accounts.js';
import {sendDecision} from '../../../../test/factories/approvals.js';
import {checkAtGate} from '../../../../test/factories/gate.js';
import {createGateScenario} from '../../../../test/factories/gateScenario.js';
import {
  bookVisit,
  createApprovedVisit,
  createPendingVisit,
  getVisit,
} from '../../../../test/factories/visits.js';
import {findTablesContaining} from '../../../../test/support/searchDatabase.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();

test('a deletion request cancels future visits before it is carried out', async () => {
  const {organisation, kiosk, visit, visitor} = await createGateScenario(server);
  await checkAtGate(kiosk, visit);
  const futureVisit = await bookVisit(visitor, organisation, {
    start: '2027-03-02T09:00:00Z',
    end: '2027-03-02T10:00:00Z',
  });

  await visitor.api.post('/me/deletion-request');

  expect(await getVisit(visitor, futureVisit.id)).toMatchObject({status: 'cancelled'});
});

test("a deleted visitor's visit stays, without their details", async () => {
  const {admin, visit, visitor} = await createGateScenario(server);

  await visitor.api.post('/me/deletion-request');

  expect(await getVisit(admin, visit.id)).toMatchObject({
    visitorId: null,
    visitorName: null,
    visitorPhone: null,
    purpose: null,
    portrait: null,
    idCheck: {numberMasked: null},
  });
});

test("a deleted visitor's numberHash stays in no table", async () => {
  const {visitor} = await createApprovedVisit(server, await createOrganisation(server));
  const {numberHash} = await server.database.queryRow(
    'SELECT number_hash FROM gov_ids WHERE person_id = $1',
    [visitor.id],
  );

  await visitor.api.post('/me/deletion-request');

  expect(await findTablesContaining(server.database, numberHash)).toEqual([]);
});

test('"Download my data" holds the visits and the masked ID', async () => {
  const {visitor} = await createApprovedVisit(server, await createOrganisation(server));

  const response = await visitor.api.get('/me/data');

  expect(response.body).toMatchObject({
    govId: {numberMasked: '•••• 02C3'},
    visits: [{role: 'visitor', organisationName: 'Northwind', purpose: 'Contract review'}],
  });
});

test.each([
  ['approved', null],
  ['rejected', 'Ask security first'],
])("a visitor's download gives a decision of %s the comment %s", async (decision, expected) => {
  const {id, host, visitor} = await createPendingVisit(server, await createOrganisation(server));
  await sendDecision(host, 'visit', id, {decision, comment: 'Ask security first'});

  const {body} = await visitor.api.get('/me/data');

  expect(body.approvalDecisions).toMatchObject([{decision, comment: expected}]);
});
