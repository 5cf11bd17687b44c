import {createTeamWithLeave} from '../../../test/factories/leave.js';
import {checkPage, expect, goOffline, goOnline, pressDialogButton, test} from '../support/index.js';
import {fillLeaveForm} from './leaveSteps.js';

test.beforeEach(async ({server, signIn}) => {
  const {employee} = await createTeamWithLeave(server);
  await signIn(employee, '/leave');
});

test('shows each balance with its pending days', async ({page}) => {
  await expect(page.getByRole('progressbar', {name: 'Annual: 17 of 20 days left'})).toBeVisible();
  await expect(page.getByText('2 pending')).toBeVisible();
  await checkPage(page, 'leave');
});

test('lists who is away on a chosen day', async ({page}) => {
  await page.getByRole('button', {name: 'Thursday, 18 March. Tomás Alvarez is away'}).click();

  await expect(page.getByRole('dialog').getByText('17–23 March')).toBeVisible();
  await checkPage(page, 'leave-day');
});

test('previews the days and the balance left', async ({page}) => {
  await fillLeaveForm(page, {from: '2027-03-25', to: '2027-03-30'});

  await expect(
    page.getByText('14 days left in 2027 after this. 3 non-working days aren’t counted.'),
  ).toBeVisible();
  await checkPage(page, 'leave-form');
});

for (const [description, to, expectedError] of [
  ['a reversed range', '2027-03-01', 'The end date can’t be before the start date'],
  ['a range of centuries', '2927-03-08', 'Enter a valid date'],
]) {
  test(`explains ${description} and keeps the reason`, async ({page}) => {
    await fillLeaveForm(page, {from: '2027-03-08', to});

    await pressDialogButton(page, 'Send request');

    await expect(page.getByText(expectedError)).toBeVisible();
    await expect(page.getByLabel('Reason')).toHaveValue('Family wedding');
  });
}

test("shows the approver's reason for a rejection", async ({page}) => {
  await page.getByRole('link', {name: '10 March'}).click();

  await expect(page.getByText('The audit is on that day')).toBeVisible();
  await checkPage(page, 'leave-request');
});

test('cancels a request after a confirmation', async ({page}) => {
  await page.getByRole('link', {name: '22–23 March'}).click();
  await page.getByRole('button', {name: 'Cancel request'}).click();

  await pressDialogButton(page, 'Cancel leave');

  await expect(page.getByText('Cancelled', {exact: true})).toBeVisible();
});

test('reopens an offline draft that the server refused', async ({page}) => {
  await expect(page.getByText('2 pending')).toBeVisible();
  await goOffline(page);
  await fillLeaveForm(page, {from: '2027-03-16', to: '2027-03-16'});
  await pressDialogButton(page, 'Send request');
  await expect(page.getByText('1 item waiting to sync')).toBeVisible();
  await goOnline(page);
  await page.getByRole('link', {name: '1 item wasn’t accepted'}).click();
  await expect(page.getByRole('heading', {name: 'Not sent yet', level: 1})).toBeVisible();
  await expect(page.getByText('These dates overlap another of your requests.')).toBeVisible();
  await checkPage(page, 'unsent');

  await page.getByRole('button', {name: 'Edit'}).click();

  await expect(page.getByLabel('Reason')).toHaveValue('Family wedding');
});
