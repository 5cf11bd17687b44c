import {createTeamWithLeave} from '../../../test/factories/leave.js';
import {checkPage, expect, pressDialogButton, selectMenuItem, test} from '../support/index.js';

let admin;

test.beforeEach(async ({server, signIn}) => {
  ({admin} = await createTeamWithLeave(server));
  await signIn(admin, '/admin/leave-policy');
});

test('adds a leave type', async ({page}) => {
  await page.getByRole('button', {name: 'Add leave type'}).click();
  await page.getByLabel('Name').fill('Parental');
  await page.getByLabel('Days a year').fill('12.5');
  await checkPage(page, 'leave-type-form');

  await pressDialogButton(page, 'Save');

  await expect(page.getByText('12.5 days a year')).toBeVisible();
});

test('archives a leave type that has history', async ({page}) => {
  await selectMenuItem(page, 'Actions for Annual', 'Remove');

  await pressDialogButton(page, 'Remove leave type');

  await expect(page.getByText('Archived', {exact: true})).toBeVisible();
});

test('adds a holiday', async ({page}) => {
  await page.getByRole('button', {name: 'Add holiday'}).click();
  await page.getByLabel('Name').fill('May Day');
  await page.getByLabel('Date').fill('2027-05-03');

  await pressDialogButton(page, 'Save');

  await expect(page.getByText('Monday, 3 May')).toBeVisible();
  await checkPage(page, 'leave-policy');
});

test('saves the working week', async ({page}) => {
  await page.getByText('Sat', {exact: true}).click();

  await page.getByRole('button', {name: 'Save working week'}).click();

  await expect(page.getByText('Changes saved')).toBeVisible();
  expect((await admin.api.get('/organisation')).body.workingDays).toEqual([1, 2, 3, 4, 5, 6]);
});
