import {createOrganisation} from '../../../test/factories/accounts.js';
import {bookVisit, createApprovedVisit, createVisitor} from '../../../test/factories/visits.js';
import {checkPage, expect, pressDialogButton, test} from '../support/index.js';

test('an unknown organisation code is refused beside the field', async ({page, server, signIn}) => {
  await signIn(await createVisitor(server));

  await page.getByRole('link', {name: 'Book a visit'}).click();
  await page.getByLabel('Organisation code').fill('000000');
  await page.getByRole('button', {name: 'Continue'}).click();

  await expect(page.getByRole('alert')).toContainText('No organisation has this code');
  await checkPage(page, 'booking-code');
});

test('an empty booking form says what is missing', async ({page, server, signIn}) => {
  const {code} = await createOrganisation(server, {timeZone: 'America/New_York'});
  await signIn(await createVisitor(server), `/visit/${code}`);

  await page.getByRole('button', {name: 'Request visit'}).click();

  await expect(page.getByText('Search for your host and choose their name')).toBeVisible();
  await expect(page.getByText('Choose a start time')).toBeVisible();
  await checkPage(page, 'booking-form');
});

test('My visits opens the QR card of an approved visit', async ({page, server, signIn}) => {
  const organisation = await createOrganisation(server);
  const {visitor} = await createApprovedVisit(server, organisation);
  await bookVisit(visitor, organisation, {
    start: '2027-03-04T14:00:00Z',
    end: '2027-03-04T15:00:00Z',
  });
  await signIn(visitor);
  await expect(page.getByText('Pending')).toBeVisible();
  await checkPage(page, 'visits');

  await page.getByRole('link', {name: 'Show QR card'}).click();

  await expect(page.getByRole('img', {name: 'QR code for the gate'})).toBeVisible();
  await checkPage(page, 'visit-card');
});

test('a visit is cancelled after a confirmation', async ({page, server, signIn}) => {
  const {id, visitor} = await createApprovedVisit(server, await createOrganisation(server));
  await signIn(visitor, `/visits/${id}`);
  await expect(page.getByText('Your visit is approved')).toBeVisible();
  await checkPage(page, 'visit');

  await page.getByRole('button', {name: 'Cancel visit'}).click();
  await pressDialogButton(page, 'Cancel visit');

  await expect(page.getByText('This visit was cancelled')).toBeVisible();
});
