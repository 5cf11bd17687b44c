import {createEmail, createOrganisation} from '../../../test/factories/accounts.js';
import {expect, test} from '../support/index.js';

const MAX_TAB_COUNT = 40;

async function tabTo(locator) {
  await expect(locator).toBeVisible();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await locator.evaluate(element => element === document.activeElement)) return;
    await locator.page().keyboard.press('Tab');
  }
  throw new Error(`${locator} was not focused after ${MAX_TAB_COUNT} presses of Tab`);
}

async function typeInto(locator, text) {
  await tabTo(locator);
  await locator.page().keyboard.type(text);
}

async function activateControl(locator) {
  await tabTo(locator);
  await locator.page().keyboard.press('Enter');
}

test('registers, creates an organisation and adds a site by keyboard alone', async ({
  page,
  server,
}) => {
  const email = createEmail();
  await page.goto('/');

  await typeInto(page.getByRole('textbox', {name: 'Email'}), `${email}\n`);
  await expect(page.getByLabel('Six-digit code')).toBeFocused();
  await page.keyboard.type(server.readSignInCode(email));
  await activateControl(page.getByRole('link', {name: 'Create organisation'}));
  await typeInto(page.getByLabel('Organisation name'), 'Northwind');
  await typeInto(page.getByLabel('Your name'), 'Meera Nair\n');
  await activateControl(page.getByRole('link', {name: 'Add a site'}));
  await expect(page.getByLabel('Site name')).toBeFocused();
  await page.keyboard.type('North Office');
  await typeInto(page.getByLabel('Latitude'), '51.5074');
  await typeInto(page.getByLabel('Longitude'), '-0.1278\n');

  await expect(page.getByRole('row', {name: /North Office/})).toBeVisible();
});

test('skips the navigation with the first link', async ({page, server, signIn}) => {
  await signIn((await createOrganisation(server)).admin, '/admin/sites');
  await expect(page.getByRole('button', {name: 'Add site'})).toBeVisible();

  await page.keyboard.press('Tab');
  await expect(page.getByRole('link', {name: 'Skip to content'})).toBeInViewport();
  await page.keyboard.press('Enter');
  await page.keyboard.press('Tab');

  await expect(page.getByRole('button', {name: 'Add site'})).toBeFocused();
});

test('returns the focus to the button that opened a dialog', async ({page, server, signIn}) => {
  await signIn((await createOrganisation(server)).admin, '/admin/sites');
  await activateControl(page.getByRole('button', {name: 'Add site'}));
  await expect(page.getByLabel('Site name')).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('button', {name: 'Add site'})).toBeFocused();
});
