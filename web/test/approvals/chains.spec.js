import {createOrganisation} from '../../../test/factories/accounts.js';
import {createApprover} from '../../../test/factories/approvals.js';
import {checkPage, expect, pressDialogButton, selectOption, test} from '../support/index.js';

test.beforeEach(async ({page, server, signIn}) => {
  const organisation = await createOrganisation(server);
  await createApprover(server, organisation);
  await signIn(organisation.admin, '/admin/approval-chains');
  await page.getByRole('button', {name: 'Edit visit chain'}).click();
  await pressDialogButton(page, 'Add level');
});

test('saves a second level', async ({page}) => {
  await selectOption(page, 'Add approver', /Priya Shah/);
  await page.getByLabel('Level name').fill('Security');
  await checkPage(page, 'chain-form');

  await pressDialogButton(page, 'Save chain');

  await expect(page.getByText('Level 2 · Security')).toBeVisible();
  await checkPage(page, 'chains');
});

test('asks for an approver on a level of named people', async ({page}) => {
  await pressDialogButton(page, 'Save chain');

  await expect(page.getByText('Add at least one approver')).toBeVisible();
});
