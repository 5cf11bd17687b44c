import {createOrganisation, createSite} from '../../../test/factories/accounts.js';
import {createKiosk} from '../../../test/factories/gate.js';
import {
  checkPage,
  expect,
  pressDialogButton,
  selectMenuItem,
  setLocation,
  test,
} from '../support/index.js';

let organisation;

async function openSiteDialog(page) {
  await page.getByRole('button', {name: 'Add site'}).click();
  await page.getByLabel('Site name').fill('Harbour Depot');
}

test.beforeEach(async ({server, signIn}) => {
  organisation = await createOrganisation(server);
  await signIn(organisation.admin, '/admin/sites');
});

test('adds a site at the current location', async ({page}) => {
  await setLocation(page, {lat: 40.4168, lng: -3.7038});
  await openSiteDialog(page);
  await page.getByRole('button', {name: 'Use my location'}).click();
  await expect(page.getByText('Location found, accurate to 10 m.')).toBeVisible();
  await page.getByRole('combobox', {name: 'Time zone'}).fill('madr');
  await page.getByRole('option', {name: 'Europe/Madrid'}).click();
  await checkPage(page, 'site-form');

  await pressDialogButton(page, 'Add site');

  await expect(
    page.getByRole('row', {name: /Harbour Depot 40.4168, -3.7038 150 m Europe\/Madrid/}),
  ).toBeVisible();
  await checkPage(page, 'sites');
});

test('explains denied location access', async ({page, context}) => {
  await context.grantPermissions([]);
  await openSiteDialog(page);

  await page.getByRole('button', {name: 'Use my location'}).click();

  await expect(page.getByRole('alert')).toContainText('Allow location access');
});

test('splits a pasted pair of coordinates', async ({page}) => {
  await openSiteDialog(page);

  await page.getByLabel('Latitude').fill('51.5074, -0.1278');

  await expect(page.getByLabel('Longitude')).toHaveValue('-0.1278');
});

test('shows the limits of the radius beside its field', async ({page}) => {
  await openSiteDialog(page);
  await page.getByLabel('Radius').fill('20');

  await pressDialogButton(page, 'Add site');

  await expect(page.getByLabel('Radius')).toHaveAccessibleDescription(/Enter 50 or more/);
  await checkPage(page, 'site-form-errors');
});

test('shows a taken name beside its field and keeps the form', async ({page}) => {
  await createSite(organisation.admin, {name: 'Harbour Depot'});
  await openSiteDialog(page);
  await page.getByLabel('Latitude').fill('51.5, -0.1');

  await pressDialogButton(page, 'Add site');

  await expect(page.getByLabel('Site name')).toHaveAccessibleDescription(/already has this name/);
  await expect(page.getByLabel('Latitude')).toHaveValue('51.5');
});

test('adds one site when a save is retried after a lost reply', async ({page}) => {
  await openSiteDialog(page);
  await page.getByLabel('Latitude').fill('51.5, -0.1');
  await page.route('/api/sites', route => route.fetch().then(() => route.abort()), {times: 1});
  await pressDialogButton(page, 'Add site');
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText('No connection');

  await pressDialogButton(page, 'Add site');

  await expect(page.getByText('Site added')).toBeVisible();
  await expect(page.getByRole('row', {name: /Harbour Depot/})).toHaveCount(1);
});

test('asks before Escape discards typed text', async ({page}) => {
  await openSiteDialog(page);

  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog', {name: 'Discard your changes?'})).toBeVisible();
  await checkPage(page, 'discard');
  await pressDialogButton(page, 'Keep editing');

  await expect(page.getByLabel('Site name')).toHaveValue('Harbour Depot');
});

test('edits a site', async ({page}) => {
  await selectMenuItem(page, 'Actions for North Office', 'Edit site');
  await page.getByLabel('Radius').fill('400');

  await pressDialogButton(page, 'Save');

  await expect(page.getByRole('cell', {name: '400 m'})).toBeVisible();
});

test('deletes a site that has no records', async ({page}) => {
  await selectMenuItem(page, 'Actions for North Office', 'Remove site');

  await pressDialogButton(page, 'Remove site');

  await expect(page.getByText('Add your first site')).toBeVisible();
  await checkPage(page, 'sites-empty');
});

test('archives a site that has records and restores it', async ({page}) => {
  await createKiosk(organisation);
  await selectMenuItem(page, 'Actions for North Office', 'Remove site');
  await pressDialogButton(page, 'Remove site');
  await expect(page.getByRole('row', {name: /North Office.*Archived/})).toBeVisible();

  await selectMenuItem(page, 'Actions for North Office', 'Restore site');

  await expect(page.getByRole('row', {name: /North Office.*Active/})).toBeVisible();
});
