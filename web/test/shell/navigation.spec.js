import {createEmployee, createOrganisation, createSite} from '../../../test/factories/accounts.js';
import {checkPage, expect, goOffline, goOnline, test} from '../support/index.js';

let organisation;

test.beforeEach(async ({server}) => {
  organisation = await createOrganisation(server);
});

test('redirects an employee from an admin page to Home', async ({page, server, signIn}) => {
  await signIn(await createEmployee(server, organisation), '/admin/employees');

  await expect(page).toHaveURL('/');
  await expect(page.getByRole('link', {name: 'Settings'})).toBeVisible();
  await expect(page.getByRole('link', {name: 'Employees'})).toBeHidden();
});

test('shows the not-found page for an unknown path', async ({page, signIn}) => {
  await signIn(organisation.admin, '/no-such-page');

  await expect(page.getByRole('heading', {name: 'Page not found'})).toBeVisible();
  await checkPage(page, 'not-found');
});

test('reaches an admin page through the drawer at 360 px', async ({page, signIn}) => {
  await page.setViewportSize({width: 360, height: 720});
  await signIn(organisation.admin, '/settings');
  await page.getByRole('button', {name: 'More'}).click();
  await checkPage(page, 'drawer');

  await page.getByRole('button', {name: 'Configuration'}).click();
  await page.getByRole('link', {name: 'Sites'}).click();

  await expect(page.getByRole('heading', {name: 'Sites'})).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('shows a skeleton while a list loads', async ({page, signIn}) => {
  await page.route('/api/sites*', () => {});

  await signIn(organisation.admin, '/admin/sites');

  await expect(page.getByRole('heading', {name: 'Sites'})).toBeVisible();
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  await checkPage(page, 'loading', {isLoading: true});
});

test('loads a list on retry after a connection failure', async ({page, signIn}) => {
  await page.route('/api/sites*', route => route.abort());
  await signIn(organisation.admin, '/admin/sites');
  await expect(page.getByRole('heading', {name: 'No connection'})).toBeVisible();
  await checkPage(page, 'no-connection');
  await page.unrouteAll();

  await page.getByRole('button', {name: 'Try again'}).click();

  await expect(page.getByRole('row', {name: /North Office/})).toBeVisible();
});

test('shows the changes that were made while it was offline', async ({page, signIn}) => {
  await signIn(organisation.admin, '/admin/sites');
  await expect(page.getByRole('row', {name: /North Office/})).toBeVisible();
  await goOffline(page);
  await expect(page.getByText('What you see may be out of date')).toBeVisible();
  await createSite(organisation.admin, {name: 'Harbour Depot'});

  await goOnline(page);

  await expect(page.getByRole('row', {name: /Harbour Depot/})).toBeVisible();
  await expect(page.getByText('What you see may be out of date')).toBeHidden();
});

test('stays signed in when the server is unreachable at start', async ({page, signIn}) => {
  await page.route('/api/me', route => route.abort(), {times: 1});
  await signIn(organisation.admin, '/settings');

  await page.getByRole('button', {name: 'Try again'}).click();

  await expect(page.getByRole('heading', {name: 'Settings'})).toBeVisible();
});

test('offers a way back when a page fails to load', async ({browser}) => {
  // Not the `page` fixture, which fails on the error that React logs.
  const page = await browser.newPage();
  await page.route('/assets/KioskPairingPage*', route => route.abort());
  await page.goto('/kiosk/pair');
  await expect(page.getByRole('heading', {name: 'Something went wrong'})).toBeVisible();

  await page.getByRole('button', {name: 'Back to start'}).click();

  await expect(page.getByRole('button', {name: 'Send code'})).toBeVisible();
  await page.close();
});
