import {readFile} from 'node:fs/promises';
import {
  createEmployee,
  createOrganisation,
  reloadPerson,
  signInAs,
} from '../../../test/factories/accounts.js';
import {checkPage, expect, pressDialogButton, test} from '../support/index.js';

let organisation;
let employee;

test.beforeEach(async ({server, signIn}) => {
  organisation = await createOrganisation(server);
  employee = await createEmployee(server, organisation);
  await signIn(employee, '/settings');
});

test('changes the language of the page and of the account', async ({page}) => {
  await page.getByRole('radio', {name: 'Español'}).click();

  await expect(page.getByRole('heading', {name: 'Ajustes'})).toBeVisible();
  await expect.poll(async () => (await reloadPerson(employee)).language).toBe('es');
  await checkPage(page, 'settings-es');
});

test('keeps the chosen theme after a reload', async ({page}) => {
  await page.getByRole('radio', {name: 'Dark'}).check();

  await page.reload();

  await expect(page.locator('html')).toHaveAttribute('data-mantine-color-scheme', 'dark');
});

test('mutes a notification category', async ({page}) => {
  await page.getByRole('switch', {name: /^Decisions/}).click();

  await expect
    .poll(async () => (await reloadPerson(employee)).mutedCategories)
    .toEqual(['decisions']);
  await expect(page.getByRole('switch', {name: /^Decisions/})).not.toBeChecked();
  await checkPage(page, 'settings');
});

test('downloads the personal data as JSON', async ({page}) => {
  const downloadPromise = page.waitForEvent('download');

  await page.getByRole('button', {name: 'Download my data'}).click();

  expect(await readFile(await (await downloadPromise).path(), 'utf8')).toContain(employee.email);
});

test('shows the date of a requested deletion', async ({page}) => {
  await page.getByRole('button', {name: 'Delete my data'}).click();
  await expect(page.getByRole('dialog')).toContainText('Attendance records stay');
  await checkPage(page, 'delete-my-data');

  await pressDialogButton(page, 'Delete my data');

  await expect(page.getByText('Your data will be deleted by 29 Mar 2027.')).toBeVisible();
  await checkPage(page, 'deletion-pending');
});

test('cancels a deletion request', async ({page}) => {
  await employee.api.post('/me/deletion-request');
  await page.reload();

  await page.getByRole('button', {name: 'Keep my data'}).click();

  await expect(page.getByRole('button', {name: 'Delete my data'})).toBeVisible();
  expect((await reloadPerson(employee)).deletionRequest).toBeNull();
});

test('tells the last admin why their data cannot be deleted', async ({page, signIn}) => {
  await signIn(organisation.admin, '/settings');

  await page.getByRole('button', {name: 'Delete my data'}).click();
  await pressDialogButton(page, 'Delete my data');

  await expect(page.getByRole('dialog')).toContainText('Make someone else an admin first');
});

test('signs out an account that is deleted at once', async ({page, server, signIn}) => {
  await signIn(await signInAs(server));

  await page.getByRole('button', {name: 'Delete my data'}).click();
  await pressDialogButton(page, 'Delete my data');

  await expect(page.getByText('Your data has been deleted')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Send code'})).toBeVisible();
});

test('revokes the token on sign-out', async ({page}) => {
  await page.getByRole('button', {name: 'Sign out'}).click();
  await pressDialogButton(page, 'Sign out');

  await expect(page.getByRole('button', {name: 'Send code'})).toBeVisible();
  await expect(page.getByText('Your session has expired')).toBeHidden();
  await expect.poll(async () => (await employee.api.get('/me')).status).toBe(401);
});
