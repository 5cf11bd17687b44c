import {readFile} from 'node:fs/promises';
import {createOrganisation} from '../../../test/factories/accounts.js';
import {checkPage, expect, test} from '../support/index.js';

const STAFF_LINES = [
  'name;email;roles',
  'Tomás Álvarez;tomas@northwind.test;approver',
  'Lena Schmidt;not-an-email;',
  'Priya Shah;priya@northwind.test;',
];

let admin;

async function chooseFile(page, lines) {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: 'Choose a CSV file'}).click();
  const chooser = await chooserPromise;
  await chooser.setFiles({
    name: 'staff.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  });
}

test.beforeEach(async ({server, signIn}) => {
  ({admin} = await createOrganisation(server));
  await signIn(admin, '/admin/employees/import');
});

test('previews a file and names its faulty line without inviting anyone', async ({page}) => {
  await chooseFile(page, STAFF_LINES);

  await expect(page.getByText('Line 3')).toBeVisible();
  await expect(page.getByRole('row', {name: /Tomás Álvarez/})).toBeVisible();
  expect((await admin.api.get('/invitations')).body.items).toEqual([]);
  await checkPage(page, 'import-preview');
});

test('invites the valid lines', async ({page}) => {
  await chooseFile(page, STAFF_LINES);

  await page.getByRole('button', {name: 'Invite 2 people'}).click();

  await expect(
    page.getByRole('table', {name: 'Invited'}).getByRole('row', {name: /@northwind/}),
  ).toHaveCount(2);
});

test('says why a file cannot be read', async ({page}) => {
  await chooseFile(page, ['first,second', '1,2']);

  await expect(page.getByRole('alert')).toContainText('needs a header row');
});

test('downloads the template', async ({page}) => {
  const downloadPromise = page.waitForEvent('download');

  await page.getByRole('button', {name: 'Download template'}).click();

  expect(await readFile(await (await downloadPromise).path(), 'utf8')).toContain('name,email');
  await checkPage(page, 'import');
});
