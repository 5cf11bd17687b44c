import {approveRequest} from '../../../test/factories/approvals.js';
import {createRegularisation} from '../../../test/factories/attendance.js';
import {createAttendanceHistory} from '../../../test/factories/attendanceHistory.js';
import {checkPage, expect, pressDialogButton, test} from '../support/index.js';

test("the month shows each day's status and the hours", async ({page, server, signIn}) => {
  const {employee} = await createAttendanceHistory(server);

  await signIn(employee, '/attendance');

  await expect(page.getByText('58h 27m')).toBeVisible();
  await expect(page.getByRole('link', {name: 'Wednesday, 10 March: Absent'})).toBeVisible();
  await checkPage(page, 'month');
});

test('the form opens from a faulty day and says when it ends overnight', async ({
  page,
  server,
  signIn,
}) => {
  const {employee} = await createAttendanceHistory(server);
  await signIn(employee, '/attendance');
  await page.getByRole('button', {name: 'Regularise Wed 10 Mar'}).click();

  await page.getByLabel('Check-in').fill('22:00');
  await page.getByLabel('Check-out').fill('06:00');

  await expect(page.getByText('The check-out is on the next day, Thu 11 Mar.')).toBeVisible();
  await checkPage(page, 'regularise-form');
});

test('closing the form returns the focus to its button', async ({page, server, signIn}) => {
  const {employee} = await createAttendanceHistory(server);
  await signIn(employee, '/attendance');
  const regulariseButton = page.getByRole('button', {name: 'Regularise Wed 10 Mar'});
  await regulariseButton.click();

  await pressDialogButton(page, 'Cancel');

  await expect(regulariseButton).toBeFocused();
});

test('a sent request replaces its suggestion', async ({page, server, signIn}) => {
  const {employee} = await createAttendanceHistory(server);
  await signIn(employee, '/regularisations');
  const suggestion = page.getByRole('button', {name: 'Regularise Wed 3 Mar'});
  await suggestion.click();
  await page.getByLabel('Check-out').fill('18:15');
  await page.getByLabel('Reason').fill('Left by the loading bay');

  await pressDialogButton(page, 'Send for approval');

  await expect(page.getByRole('row', {name: /09:40–18:15.*Pending/})).toBeVisible();
  await expect(suggestion).toBeHidden();
  await checkPage(page, 'regularisations');
});

test('a pending request can be cancelled', async ({page, server, signIn}) => {
  const {employee} = await createAttendanceHistory(server);
  const {id} = await createRegularisation(employee, {date: '2027-03-03'});
  await signIn(employee, `/regularisations/${id}`);
  await expect(page.getByText('Approval progress')).toBeVisible();
  await checkPage(page, 'regularisation');
  await page.getByRole('button', {name: 'Cancel request'}).click();

  await pressDialogButton(page, 'Cancel request');

  await expect(page.getByText('Cancelled', {exact: true})).toBeVisible();
});

test('a regularised day still shows its original punch', async ({page, server, signIn}) => {
  const {admin, employee} = await createAttendanceHistory(server);
  const {id} = await createRegularisation(employee, {date: '2027-03-03'});
  await approveRequest(admin, 'regularisation', id);

  await signIn(employee, '/attendance/days/2027-03-03');

  await expect(page.getByText('Changed to 09:00–18:00')).toBeVisible();
  await expect(page.getByText('Checked in 09:40')).toBeVisible();
  await checkPage(page, 'day');
});

test("a manager sees their team's day", async ({page, server, signIn}) => {
  const {admin} = await createAttendanceHistory(server);
  await signIn(admin, '/attendance/team');

  await page.getByRole('button', {name: 'Previous day'}).click();

  await expect(page.getByRole('row', {name: /Arjun Rao.*8h 53m/})).toBeVisible();
  await checkPage(page, 'team');
});
