import {readFile} from 'node:fs/promises';
import {createEmployee, createOrganisation} from '../../../test/factories/accounts.js';
import {checkPage, expect, pressDialogButton, selectOption, test} from '../support/index.js';

let organisation;
let employee;

test.beforeEach(async ({server}) => {
  organisation = await createOrganisation(server);
  employee = await createEmployee(server, organisation);
});

test.describe('exports', () => {
  test.beforeEach(({signIn}) => signIn(organisation.admin, '/admin/exports'));

  test('downloads the employees as CSV', async ({page}) => {
    const downloadPromise = page.waitForEvent('download');
    await page.getByRole('radio', {name: /^Employees/}).check();

    await page.getByRole('button', {name: 'Export'}).click();

    const download = await downloadPromise;
    expect(download.suggestedFilename()).toBe('portico_employees.csv');
    expect(await readFile(await download.path(), 'utf8')).toContain(employee.email);
  });

  test('requests the chosen period, site and format', async ({page}) => {
    const responsePromise = page.waitForResponse('/api/exports/attendance*');
    await page.getByRole('radio', {name: 'Last month'}).check();
    await selectOption(page, 'Site', 'North Office');
    await page.getByRole('radio', {name: 'JSON'}).check();

    await page.getByRole('button', {name: 'Export'}).click();

    const {searchParams} = new URL((await responsePromise).url());
    expect(Object.fromEntries(searchParams)).toEqual({
      from: '2027-02-01',
      to: '2027-02-28',
      siteId: organisation.site.id,
      format: 'json',
    });
    await checkPage(page, 'exports');
  });

  test('refuses a reversed date range', async ({page}) => {
    await page.getByLabel('To', {exact: true}).fill('2027-01-15');

    await page.getByRole('button', {name: 'Export'}).click();

    await expect(page.getByLabel('To', {exact: true})).toHaveAccessibleDescription(/before/);
  });
});

test.describe('audit log', () => {
  test.beforeEach(({signIn}) => signIn(organisation.admin, '/admin/audit'));

  test('filters the events by a search', async ({page}) => {
    await expect(page.getByRole('row', {name: /North Office/})).toBeVisible();
    await checkPage(page, 'audit');

    await page.getByRole('searchbox').fill('Arjun');

    await expect(page.getByRole('row', {name: /North Office/})).toBeHidden();
    await expect(page.getByRole('row', {name: /Arjun Rao/}).first()).toBeVisible();
  });

  test('shows no event outside the date range', async ({page}) => {
    await page.getByLabel('From').fill('2027-03-02');

    await expect(page.getByText('Nothing found')).toBeVisible();
    await checkPage(page, 'audit-empty');
  });
});

test.describe('deletion requests', () => {
  test('shows an empty list', async ({page, signIn}) => {
    await signIn(organisation.admin, '/admin/deletion-requests');

    await expect(page.getByText('No deletion requests')).toBeVisible();
    await checkPage(page, 'deletion-requests-empty');
  });

  test('deletes an employee’s data when the request is confirmed', async ({page, signIn}) => {
    await employee.api.post('/me/deletion-request');
    await signIn(organisation.admin, '/admin/deletion-requests');
    await expect(page.getByRole('row', {name: /Arjun Rao.*Due 29 Mar 2027/})).toBeVisible();
    await checkPage(page, 'deletion-requests');

    await page.getByRole('button', {name: 'Delete now'}).click();
    await pressDialogButton(page, 'Delete now');

    await expect(page.getByRole('row', {name: /Deleted person.*Deleted 1 Mar 2027/})).toBeVisible();
  });
});
