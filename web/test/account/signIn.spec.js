import {createEmail, createOrganisation, signInAs} from '../../../test/factories/accounts.js';
import {checkPage, expect, goOffline, goOnline, test} from '../support/index.js';
import {requestCode, signInWithCode} from './signInSteps.js';

const getPathChoice = page => page.getByRole('heading', {name: 'What brings you here?'});

test('signs a new person in with the emailed code', async ({page, server}) => {
  await page.goto('/');
  await expect(page).toHaveTitle('Sign in or register · Portico');
  await checkPage(page, 'sign-in');

  await signInWithCode(page, server, createEmail());

  await expect(getPathChoice(page)).toBeVisible();
  await checkPage(page, 'choose-path');
});

test('shows a malformed email beside its field and focuses it', async ({page}) => {
  await page.goto('/');
  const emailField = page.getByRole('textbox', {name: 'Email'});

  await emailField.fill('meera@');
  await page.getByRole('button', {name: 'Send code'}).press('Enter');

  await expect(emailField).toHaveAccessibleDescription(/Enter an email address/);
  await expect(emailField).toBeFocused();
});

test('shows why a code was refused and clears it', async ({page, server}) => {
  const email = createEmail();
  await page.goto('/');
  await requestCode(page, email);

  await page
    .getByLabel('Six-digit code')
    .fill(server.readSignInCode(email) === '000000' ? '111111' : '000000');

  await expect(page.getByRole('alert')).toHaveText('That code isn’t right. Tries left: 4.');
  await expect(page.getByLabel('Six-digit code')).toBeEmpty();
  await checkPage(page, 'code-refused');
});

test('accepts a code pasted with spaces over typed digits', async ({page, server, context}) => {
  const email = createEmail();
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/');
  await requestCode(page, email);
  const spacedCode = server.readSignInCode(email).replace(/\d{3}/g, ' $&');
  await page.evaluate(text => navigator.clipboard.writeText(text), spacedCode);

  await page.keyboard.type('12');
  await page.keyboard.press('ControlOrMeta+V');

  await expect(getPathChoice(page)).toBeVisible();
});

test('offers a new code once the countdown ends', async ({page, server}) => {
  const email = createEmail();
  await page.clock.install();
  await page.goto('/');
  await requestCode(page, email);
  await expect(page.getByText(/Send a new code in \d+ s/)).toBeVisible();

  await page.clock.fastForward('00:30');
  await page.getByRole('button', {name: 'Send a new code'}).click();

  await expect(page.getByText('We sent you a new code')).toBeVisible();
  expect(server.mailer.listMessagesTo(email)).toHaveLength(2);
});

test('keeps the code for a retry when there is no connection', async ({page, server}) => {
  const email = createEmail();
  await page.goto('/');
  await requestCode(page, email);
  await goOffline(page);
  await page.getByLabel('Six-digit code').fill(server.readSignInCode(email));
  await expect(page.getByRole('alert')).toHaveText('No connection');

  await goOnline(page);
  await page.getByRole('button', {name: 'Sign in'}).click();

  await expect(getPathChoice(page)).toBeVisible();
});

test('opens the linked page after sign-in', async ({page, server}) => {
  const {admin} = await createOrganisation(server);
  await page.goto('/admin/sites');

  await signInWithCode(page, server, admin.email);

  await expect(page.getByRole('cell', {name: /^North Office/})).toBeVisible();
});

test('returns to sign-in with a notice when the session is revoked', async ({
  page,
  server,
  signIn,
}) => {
  const {admin} = await createOrganisation(server);
  await admin.api.post('/auth/sign-out');

  await signIn(admin, '/settings');

  await expect(page.getByText('Your session has expired')).toBeVisible();
  await checkPage(page, 'session-expired');
});

test('switches to the account’s language at sign-in', async ({page, server}) => {
  const {email} = await signInAs(server, createEmail(), {language: 'es'});
  await page.goto('/');

  await signInWithCode(page, server, email);

  await expect(page.getByRole('heading', {name: '¿Qué te trae por aquí?'})).toBeVisible();
});

test.describe('in a Spanish browser', () => {
  test.use({locale: 'es-MX'});

  test('starts in Spanish', async ({page}) => {
    await page.goto('/');

    await expect(page.getByRole('button', {name: 'Enviar código'})).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'es');
    await checkPage(page, 'sign-in-es');
  });
});
