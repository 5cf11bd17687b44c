import {createEmail, signInAs} from '../../../test/factories/accounts.js';
import {signInWithCode} from '../account/signInSteps.js';
import {expect, pressDialogButton, selectOption, setLocation, test} from '../support/index.js';

test('acceptance check 1: a new admin creates an organisation, a site and an approval chain', async ({
  page,
  server,
}) => {
  const email = createEmail();
  await setLocation(page, {lat: 51.5074, lng: -0.1278});
  await page.goto('/');
  await signInWithCode(page, server, email);

  await page.getByRole('link', {name: 'Create organisation'}).click();
  await page.getByLabel('Organisation name').fill('Northwind');
  await page.getByLabel('Your name').fill('Meera Nair');
  await page.getByRole('button', {name: 'Create organisation'}).click();
  await expect(page.getByRole('heading', {name: 'Set up Northwind'})).toBeVisible();
  const {organisation} = await signInAs(server, email);
  await expect(page.getByRole('group', {name: 'Organisation code'})).toContainText(
    organisation.code,
  );

  await page.getByRole('link', {name: 'Add a site'}).click();
  await page.getByLabel('Site name').fill('North Office');
  await page.getByRole('button', {name: 'Use my location'}).click();
  await expect(page.getByLabel('Latitude')).toHaveValue('51.507400');
  await pressDialogButton(page, 'Add site');
  await expect(page.getByRole('table', {name: 'Sites'})).toContainText('North Office');

  await page.getByRole('link', {name: 'Approval chains'}).click();
  await page.getByRole('button', {name: 'Edit leave chain'}).click();
  await pressDialogButton(page, 'Add level');
  await selectOption(page, 'Add approver', 'Meera Nair');
  await pressDialogButton(page, 'Save chain');
  await expect(page.getByText('Approval chain saved')).toBeVisible();

  await page.getByRole('link', {name: 'Setup steps'}).click();
  await expect(page.getByText('2 of 5 done')).toBeVisible();
});
