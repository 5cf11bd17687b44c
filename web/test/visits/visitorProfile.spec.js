import {createOrganisation, signInAs} from '../../../test/factories/accounts.js';
import {createVisitor} from '../../../test/factories/visits.js';
import {installCamera} from '../support/camera.js';
import {checkPage, expect, pressDialogButton, test} from '../support/index.js';
import {chooseScanFile, drawPassport, ID_NUMBER} from './idSteps.js';

test('a booking link takes a new account to the visitor profile', async ({
  page,
  server,
  signIn,
}) => {
  const {code} = await createOrganisation(server);

  await signIn(await signInAs(server), `/visit/${code}`);

  await expect(page.getByText('Step 1 of 5 · Profile')).toBeVisible();
  await checkPage(page, 'visitor-profile-form');
});

test('onboarding resumes at the step where it was left', async ({page, server, signIn}) => {
  await signIn(await createVisitor(server, {idStatus: null}));
  await expect(page.getByText('No visits yet')).toBeVisible();
  await checkPage(page, 'visits-onboarding');

  await page.getByRole('link', {name: 'Continue'}).click();

  await expect(page.getByLabel('Document number')).toBeVisible();
});

test('a new name marks the ID for a new scan', async ({page, server, signIn}) => {
  await signIn(await createVisitor(server), '/profile/edit');

  await page
    .getByLabel('Full name')
    .fill('María de los Ángeles Fernández de Córdoba y Castro-Villalobos');
  await page.getByRole('button', {name: 'Save'}).click();

  await expect(page.getByText('Scan again')).toBeVisible();
  await checkPage(page, 'visitor-profile');
});

test('both sides of a national ID card can come from files', async ({page, server, signIn}) => {
  await signIn(await createVisitor(server, {idStatus: null}), '/profile/id');
  server.idVerifier.setResult({status: 'manual_review'});

  await page.getByRole('radio', {name: 'National ID card'}).check();
  await page.getByLabel('Document number').fill(ID_NUMBER);
  await chooseScanFile(page, 'Front', await drawPassport());
  await checkPage(page, 'id-form');
  await chooseScanFile(page, 'Back', await drawPassport());
  await expect(page.getByRole('img', {name: 'Scanned'})).toHaveCount(2);
  await page.getByRole('button', {name: 'Verify my ID'}).click();

  await expect(page.getByText('Your ID needs a manual review')).toBeVisible();
  await checkPage(page, 'id-manual-review');
});

test('a file that is not a picture is refused', async ({page, server, signIn}) => {
  await signIn(await createVisitor(server, {idStatus: null}), '/profile/id');

  await chooseScanFile(page, 'Photo page', Buffer.from('not an image'));

  await expect(page.getByText('That picture couldn’t be read')).toBeVisible();
});

test('the ID camera can be retried after a failure', async ({page, server, signIn}) => {
  const camera = await installCamera(page);
  await camera.showImage(await drawPassport());
  camera.failWith('NotReadableError');
  await signIn(await createVisitor(server, {idStatus: null}), '/profile/id');
  await page.getByRole('button', {name: 'Use camera'}).click();
  await expect(page.getByRole('button', {name: 'Try again'})).toBeVisible();

  camera.failWith(null);
  await pressDialogButton(page, 'Try again');

  await expect(page.getByRole('button', {name: 'Take photo'})).toBeEnabled();
  await checkPage(page, 'id-camera');
});
