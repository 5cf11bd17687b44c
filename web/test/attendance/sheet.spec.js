import {createAttendanceHistory} from '../../../test/factories/attendanceHistory.js';
import {checkPage, expect, pressDialogButton, test} from '../support/index.js';

test.beforeEach(async ({server, signIn}) => {
  const {admin} = await createAttendanceHistory(server);
  await signIn(admin, '/admin/attendance?date=2027-03-03');
});

test('a correction completes a partial day', async ({page}) => {
  await page.getByRole('button', {name: 'Correct times for Arjun Rao'}).click();
  await page.getByRole('dialog').getByLabel('Check-out').fill('17:30');
  await page.getByLabel('Reason').fill('Confirmed by the shift lead');
  await checkPage(page, 'correction');

  await pressDialogButton(page, 'Save correction');

  await expect(page.getByRole('row', {name: /Arjun Rao.*Present.*7h 50m/})).toBeVisible();
  await checkPage(page, 'sheet-day');
});

test('a search narrows the sheet', async ({page}) => {
  await expect(page.getByRole('row')).toHaveCount(3);

  await page.getByPlaceholder('Name or employee number').fill('E-1042');

  await expect(page.getByRole('row')).toHaveText([/Employee/, /Arjun Rao/]);
});

test("the month lists each employee's hours", async ({page}) => {
  await page.getByRole('tab', {name: 'Month'}).click();

  await expect(page.getByRole('row', {name: /Arjun Rao.*58h 27m/})).toBeVisible();
  await checkPage(page, 'sheet-month');
});
