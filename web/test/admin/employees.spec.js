import {
  createEmployee,
  createInvitation,
  createOrganisation,
} from '../../../test/factories/accounts.js';
import {createEnrolledEmployee} from '../../../test/factories/face.js';
import {
  checkPage,
  expect,
  pressDialogButton,
  selectMenuItem,
  selectOption,
  test,
  waitForSocket,
} from '../support/index.js';

const LONG_NAME = 'María de los Ángeles Fernández de Córdoba y Álvarez de Toledo';

let organisation;

test.beforeEach(async ({server}) => {
  organisation = await createOrganisation(server);
});

test('invites the first employee', async ({page, signIn}) => {
  await signIn(organisation.admin, '/admin/employees');
  await expect(page.getByText('Invite your first employee')).toBeVisible();
  await checkPage(page, 'employees-empty');
  await page.getByRole('button', {name: 'Invite employee'}).click();
  await page.getByLabel('Full name').fill('Priya Shah');
  await page.getByRole('textbox', {name: 'Email'}).fill('priya@northwind.test');
  await selectOption(page, 'Manager', 'Meera Nair');
  await page.getByRole('checkbox', {name: 'Approver'}).check();
  await checkPage(page, 'invitation-form');

  await pressDialogButton(page, 'Send invitation');

  await expect(page.getByRole('row', {name: /Priya Shah.*Approver/})).toBeVisible();
  await checkPage(page, 'invitations');
});

test('revokes an invitation', async ({page, signIn}) => {
  await createInvitation(organisation);
  await signIn(organisation.admin, '/admin/employees?tab=invited');

  await selectMenuItem(page, 'Actions for Arjun Rao', 'Revoke invitation');
  await pressDialogButton(page, 'Revoke invitation');

  await expect(page.getByText('No open invitations')).toBeVisible();
});

test('emails a resent invitation again', async ({page, server, signIn}) => {
  const {email} = await createInvitation(organisation);
  await signIn(organisation.admin, '/admin/employees?tab=invited');

  await selectMenuItem(page, 'Actions for Arjun Rao', 'Resend invitation');

  await expect(page.getByText(`Invitation sent to ${email}`)).toBeVisible();
  await server.runQueuedJobs();
  expect(server.mailer.listMessagesTo(email)).toHaveLength(2);
});

test('filters the list by a search', async ({page, server, signIn}) => {
  const managerId = organisation.admin.id;
  await createEmployee(server, organisation, {employeeNumber: 'NW-014', managerId});
  await createEmployee(server, organisation, {
    name: LONG_NAME,
    employeeNumber: 'NW-207',
    managerId,
  });
  await createEmployee(server, organisation, {name: 'Priya Shah', roles: ['approver']});
  await signIn(organisation.admin, '/admin/employees');
  await expect(page.getByText('4 active employees')).toBeVisible();
  await checkPage(page, 'employees');

  await page.getByRole('searchbox').fill('priya');

  await expect(page.getByRole('table').getByRole('link')).toHaveText([/Priya Shah/]);
});

test('loads the next page when the end of the list scrolls into view', async ({page, signIn}) => {
  for (let index = 10; index < 45; index += 1) {
    await createInvitation(organisation, {name: `Invitee ${index}`});
  }
  await signIn(organisation.admin, '/admin/employees?tab=invited');
  const rows = page.getByRole('row', {name: /Invitee/});
  await expect(rows).toHaveCount(30);

  await page.keyboard.press('End');

  await expect(rows).toHaveCount(35);
});

test('changes an employee’s manager', async ({page, server, signIn}) => {
  const employee = await createEmployee(server, organisation, {managerId: organisation.admin.id});
  await createEmployee(server, organisation, {name: 'Priya Shah'});
  await signIn(organisation.admin, `/admin/employees/${employee.id}`);
  await page.getByRole('button', {name: 'Edit employee'}).click();
  await expect(page.getByRole('combobox', {name: 'Manager'})).toHaveValue('Meera Nair');
  await page.getByRole('combobox', {name: 'Manager'}).fill('pri');
  await expect(page.getByRole('option')).toHaveCount(1);
  await page.getByRole('option', {name: 'Priya Shah'}).click();

  await pressDialogButton(page, 'Save');

  await expect(page.getByRole('definition').filter({hasText: 'Priya Shah'})).toBeVisible();
  await checkPage(page, 'employee');
});

test('refuses to demote the last admin', async ({page, server, signIn}) => {
  await createEmployee(server, organisation);
  await signIn(organisation.admin, `/admin/employees/${organisation.admin.id}`);
  await page.getByRole('button', {name: 'Edit employee'}).click();
  await page.getByRole('checkbox', {name: 'Admin'}).uncheck();

  await pressDialogButton(page, 'Save');

  await expect(page.getByRole('dialog')).toContainText('Make someone else an admin first');
});

test('signs a deactivated employee out at once', async ({page, server, signIn, openPageAs}) => {
  const employee = await createEmployee(server, organisation);
  await Promise.all([waitForSocket(page), signIn(employee, '/settings')]);
  const adminPage = await openPageAs(organisation.admin, `/admin/employees/${employee.id}`);

  await adminPage.getByRole('button', {name: 'Deactivate'}).click();
  await pressDialogButton(adminPage, 'Deactivate');

  await expect(adminPage.getByRole('button', {name: 'Reactivate'})).toBeVisible();
  await expect(page.getByRole('button', {name: 'Send code'})).toBeVisible();
});

test('shows an error for another organisation’s employee', async ({page, server, signIn}) => {
  const {admin: stranger} = await createOrganisation(server);

  await signIn(organisation.admin, `/admin/employees/${stranger.id}`);

  await expect(page.getByRole('alert')).toContainText('We couldn’t find that');
  await checkPage(page, 'employee-not-found');
});

test('offers no retry for an employee who is not found', async ({page, server, signIn}) => {
  const {admin: stranger} = await createOrganisation(server);

  await signIn(organisation.admin, `/admin/employees/${stranger.id}`);

  await expect(page.getByRole('alert')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Try again'})).toBeHidden();
});

test('resets an enrolled face', async ({page, server, signIn}) => {
  const employee = await createEnrolledEmployee(server, organisation, {name: LONG_NAME});
  await signIn(organisation.admin, `/admin/employees/${employee.id}`);
  await expect(page.getByText('Face enrolled')).toBeVisible();
  await checkPage(page, 'employee-enrolled');

  await page.getByRole('button', {name: 'Reset face'}).click();
  await pressDialogButton(page, 'Reset face');

  await expect(page.getByText('Not enrolled')).toBeVisible();
});
