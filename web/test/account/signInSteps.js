import {expect} from '../support/index.js';

export async function requestCode(page, email) {
  await page.getByRole('textbox', {name: 'Email'}).fill(email);
  await page.getByRole('button', {name: 'Send code'}).click();
  await expect(page.getByRole('heading', {name: 'Check your email'})).toBeVisible();
}

export async function signInWithCode(page, server, email) {
  await requestCode(page, email);
  await page.getByLabel('Six-digit code').fill(server.readSignInCode(email));
}
