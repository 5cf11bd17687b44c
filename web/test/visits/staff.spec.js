import {createOrganisation} from '../../../test/factories/accounts.js';
import {checkAtGate} from '../../../test/factories/gate.js';
import {createGateScenario} from '../../../test/factories/gateScenario.js';
import {
  blockVisitor,
  createPendingVisit,
  createVisitor,
  getVisit,
  submitGovId,
} from '../../../test/factories/visits.js';
import {checkPage, expect, pressDialogButton, test} from '../support/index.js';
import {drawPassport, ID_NUMBER} from './idSteps.js';

async function createScenario(server) {
  const scenario = await createGateScenario(server);
  await createPendingVisit(server, scenario.organisation, {
    visitor: await createVisitor(server, {name: 'Lena Schmidt', company: 'Kestrel Audit'}),
    host: scenario.host,
    start: '2027-03-02T14:00:00Z',
    end: '2027-03-02T15:00:00Z',
  });
  return scenario;
}

async function createVisitToReview(server) {
  const visitor = await createVisitor(server, {idStatus: null});
  await submitGovId(server, visitor, {
    status: 'manual_review',
    idNumber: ID_NUMBER,
    images: [await drawPassport()],
  });
  return createPendingVisit(server, await createOrganisation(server), {visitor});
}

test('a host ends the visit of a visitor who has arrived', async ({page, server, signIn}) => {
  const {host, kiosk, visit} = await createScenario(server);
  await checkAtGate(kiosk, visit);
  await signIn(host, '/visitors');
  await expect(page.getByText('Arrived 09:00')).toBeVisible();
  await checkPage(page, 'hosted-visits');

  await page.getByRole('link', {name: 'Daniel Okafor'}).click();
  await page.getByRole('button', {name: 'End visit'}).click();
  await pressDialogButton(page, 'End visit');

  await expect(page.getByText('Completed')).toBeVisible();
});

test("an admin searches the organisation's visits", async ({page, server, signIn}) => {
  const {admin} = await createScenario(server);
  await signIn(admin, '/admin/visits');
  await expect(page.getByRole('link', {name: 'Daniel Okafor'})).toBeVisible();
  await checkPage(page, 'admin-visits');

  await page.getByPlaceholder('Search visitor or host').fill('lena');

  await expect(page.getByRole('table').getByRole('link')).toHaveText([/Lena Schmidt/]);
});

test('an admin blocks a visitor from their visit', async ({page, server, signIn}) => {
  const {admin, visit} = await createGateScenario(server);
  await signIn(admin, `/admin/visits/${visit.id}`);
  await expect(page.getByRole('button', {name: 'Check in by hand'})).toBeVisible();
  await checkPage(page, 'admin-visit');

  await page.getByRole('button', {name: 'Block visitor'}).click();
  await page.getByLabel('Reason').fill('Refused a bag search');
  await pressDialogButton(page, 'Block visitor');

  await expect(page.getByText('This visitor is blocked')).toBeVisible();
});

test('an admin unblocks a visitor under Security', async ({page, server, signIn}) => {
  const {organisation, admin, visitor} = await createGateScenario(server);
  await blockVisitor(organisation, visitor);
  await signIn(admin, '/admin/security/blocks');
  await expect(page.getByText('Refused a bag search')).toBeVisible();
  await checkPage(page, 'blocks');

  await page.getByRole('button', {name: 'Unblock Daniel Okafor'}).click();
  await pressDialogButton(page, 'Unblock');

  await expect(page.getByText('No blocked visitors')).toBeVisible();
});

test('an admin verifies an ID after comparing its number', async ({page, server, signIn}) => {
  const {id, host: admin} = await createVisitToReview(server);
  await signIn(admin, '/admin/security/idReviews');
  await expect(page.getByText('Name differs from the scan')).toBeVisible();
  await checkPage(page, 'id-reviews');
  await page.getByRole('link', {name: 'Daniel Okafor'}).click();

  await page.getByLabel('Number on the scan').fill(ID_NUMBER);
  await page.getByRole('button', {name: 'Compare'}).click();
  await expect(page.getByText('This is the number that the visitor typed.')).toBeVisible();
  await checkPage(page, 'id-review');
  await page.getByRole('button', {name: 'Verify ID'}).click();

  await expect(page.getByText('No IDs to review')).toBeVisible();
  expect((await getVisit(admin, id)).idCheck.verifiedBy).toBe('person');
});

test('an admin rejects an ID from the visit that it holds up', async ({page, server, signIn}) => {
  const {id, host: admin} = await createVisitToReview(server);
  await signIn(admin, `/admin/visits/${id}`);

  await page.getByRole('link', {name: 'Review ID'}).click();
  await page.getByRole('button', {name: 'Reject'}).click();
  await page.getByLabel('Reason for rejecting').fill('The photo is missing');
  await pressDialogButton(page, 'Reject ID');

  await expect(page.getByText('No IDs to review')).toBeVisible();
  expect((await getVisit(admin, id)).idCheck.status).toBe('failed');
});
