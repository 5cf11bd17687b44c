import {createEmployee, createOrganisation} from '../../../test/factories/accounts.js';
import {checkPage, expect, pressDialogButton, test} from '../support/index.js';
import {installShareSheet} from '../support/shareSheet.js';

let organisation;

test.beforeEach(async ({server, signIn}) => {
  organisation = await createOrganisation(server);
  await signIn(organisation.admin, '/admin/organisation');
});

test('saves a temperature limit typed with a decimal comma', async ({page}) => {
  await page.getByLabel('Temperature limit').fill('37,8');

  await page.getByRole('button', {name: 'Save'}).click();

  await expect(page.getByText('Changes saved')).toBeVisible();
  expect((await organisation.admin.api.get('/organisation')).body.tempLimitC).toBe(37.8);
  await checkPage(page, 'organisation');
});

test('shares the booking link where the browser has a share sheet', async ({page, server}) => {
  const sharedTexts = await installShareSheet(page);
  await page.reload();

  await page.getByRole('button', {name: 'Share booking link'}).click();

  await expect.poll(() => sharedTexts.join()).toContain(`${server.url}/visit/${organisation.code}`);
});

test('links a setup step to the next unfinished one', async ({page}) => {
  await page.getByRole('link', {name: 'Setup steps'}).click();
  await page.getByRole('link', {name: 'Invite your first employee'}).click();

  await page.getByRole('link', {name: 'Continue setup'}).click();

  await expect(page.getByRole('heading', {name: 'Approval chains'})).toBeVisible();
});

test('copies the booking link', async ({page, server, context}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);

  await page.getByRole('group', {name: 'Booking link'}).getByRole('button').click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(`${server.url}/visit/${organisation.code}`);
});

test('asks before a link discards an edit', async ({page}) => {
  await page.getByLabel('Organisation name').fill('Northwind Traders');

  await page.getByRole('link', {name: 'Sites'}).click();
  await expect(page).toHaveURL('/admin/organisation');
  await pressDialogButton(page, 'Discard');

  await expect(page).toHaveURL('/admin/sites');
});

test('disables closing while another employee is active', async ({page, server}) => {
  await createEmployee(server, organisation);

  await page.reload();

  await expect(page.getByText('first deactivate its 1 other employee')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Close organisation'})).toBeDisabled();
});

test('closes the organisation of its only member', async ({page}) => {
  await page.getByRole('button', {name: 'Close organisation'}).click();

  await pressDialogButton(page, 'Close organisation');

  await expect(page.getByText('Northwind is closed')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Send code'})).toBeVisible();
});
