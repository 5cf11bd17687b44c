import {
  createEmployee,
  createInvitation,
  createOrganisation,
  reloadPerson,
  signInAs,
} from '../../../test/factories/accounts.js';
import {checkPage, expect, pressDialogButton, test} from '../support/index.js';

async function createInvitee(server) {
  const invitation = await createInvitation(await createOrganisation(server), {
    roles: ['approver'],
  });
  return signInAs(server, invitation.email);
}

test('leads an employee who accepts an invitation to face enrolment', async ({
  page,
  server,
  signIn,
}) => {
  await signIn(await createInvitee(server));
  await expect(page.getByRole('heading', {name: 'Join Northwind?'})).toBeVisible();
  await checkPage(page, 'invitation');

  await page.getByRole('button', {name: 'Accept invitation'}).click();

  await expect(page).toHaveURL('/face/enrol');
});

test('removes a declined invitation', async ({page, server, signIn}) => {
  const invitee = await createInvitee(server);
  await signIn(invitee);

  await page.getByRole('button', {name: 'Decline'}).click();
  await pressDialogButton(page, 'Decline');

  await expect(page.getByRole('link', {name: "I'm a visitor"})).toBeVisible();
  expect((await reloadPerson(invitee)).invitations).toEqual([]);
});

test('keeps a postponed invitation', async ({page, server, signIn}) => {
  const invitee = await createInvitee(server);
  await signIn(invitee);

  await page.getByRole('button', {name: 'Not now'}).click();

  await expect(page.getByRole('link', {name: "I'm a visitor"})).toBeVisible();
  expect((await reloadPerson(invitee)).invitations).toHaveLength(1);
});

test('leads the founder of an organisation to its setup steps', async ({page, server, signIn}) => {
  await signIn(await signInAs(server));
  await page.getByRole('link', {name: 'Create organisation'}).click();
  await page.getByLabel('Organisation name').fill('Northwind');
  await page.getByLabel('Your name').fill('Meera Nair');
  await checkPage(page, 'create-organisation');

  await page.getByRole('button', {name: 'Create organisation'}).click();

  await expect(page.getByText('0 of 5 done')).toBeVisible();
  await checkPage(page, 'setup');
});

test('shows a deactivated employee only their privacy options', async ({page, server, signIn}) => {
  const organisation = await createOrganisation(server);
  const employee = await createEmployee(server, organisation);
  await organisation.admin.api.post(`/employees/${employee.id}/deactivate`);

  await signIn(await signInAs(server, employee.email), '/leave');

  await expect(page.getByRole('heading', {name: 'Your account is deactivated'})).toBeVisible();
  await expect(page.getByRole('button', {name: 'Delete my data'})).toBeVisible();
  await checkPage(page, 'deactivated');
});
