import {MAX_DAILY_ENROLMENT_TRIES} from '@portico/domain/face';
import {
  createEmployee,
  createOrganisation,
  reloadPerson,
  signInAs,
} from '../../../test/factories/accounts.js';
import {
  createDuplicateEnrolment,
  enrolFace,
  FACE_RESULTS,
  grantConsent,
  submitEnrolment,
} from '../../../test/factories/face.js';
import {listSecurityItems, lockFace} from '../../../test/factories/security.js';
import {installCamera} from '../support/camera.js';
import {checkPage, expect, pressDialogButton, test} from '../support/index.js';

let organisation;
let employee;

test.beforeEach(async ({server}) => {
  organisation = await createOrganisation(server);
  employee = await createEmployee(server, organisation, {deviceId: 'first-laptop'});
});

test('leads from consent to getting ready', async ({page, signIn}) => {
  await signIn(employee, '/face/enrol');
  await expect(page.getByText('What is stored')).toBeVisible();
  await checkPage(page, 'face-consent');

  await page.getByRole('button', {name: 'I agree'}).click();

  await expect(page.getByRole('heading', {name: 'Get ready'})).toBeVisible();
  await checkPage(page, 'face-get-ready');
});

test('leads Home without biometrics after a refusal', async ({page, signIn}) => {
  await signIn(employee, '/face/enrol');

  await page.getByRole('button', {name: 'Continue without face checks'}).click();
  await expect(page.getByText('who will record your times')).toBeVisible();
  await checkPage(page, 'face-declined');
  await page.getByRole('button', {name: 'Done'}).click();

  await expect(page).toHaveURL('/');
});

test('says that a duplicate waits for an admin', async ({page, server, signIn}) => {
  const {duplicate} = await createDuplicateEnrolment(server, organisation);

  await signIn(duplicate, '/face/enrol');

  await expect(page.getByRole('heading', {name: 'Waiting for an admin'})).toBeVisible();
  await checkPage(page, 'face-held');
});

test('says when to come back once the daily limit is reached', async ({page, server, signIn}) => {
  await grantConsent(employee);
  server.faceEngine.setResult(FACE_RESULTS.tooDark);
  for (let index = 0; index < MAX_DAILY_ENROLMENT_TRIES; index++) await submitEnrolment(employee);

  await signIn(employee, '/face/enrol');

  await expect(page.getByText('You can try again from 2 Mar 2027, 00:00')).toBeVisible();
  await checkPage(page, 'face-limit');
});

test('tells a locked employee that an admin can unlock them', async ({page, server, signIn}) => {
  await lockFace(server, await enrolFace(employee));

  await signIn(employee, '/face/enrol');

  await expect(page.getByRole('heading', {name: 'Face check locked'})).toBeVisible();
  await checkPage(page, 'face-locked');
});

test('asks an admin for a reset after withdrawal', async ({page, signIn}) => {
  await enrolFace(employee);
  await employee.api.delete('/me/consent');
  await grantConsent(employee);
  await signIn(employee, '/face/enrol');
  await expect(page.getByText('An admin needs to allow this')).toBeVisible();
  await checkPage(page, 'face-reset-required');

  await page.getByRole('button', {name: 'Ask to enrol again'}).click();

  await expect(page.getByRole('heading', {name: 'Request sent'})).toBeVisible();
});

test('withdraws consent in Settings', async ({page, signIn}) => {
  await signIn(await enrolFace(employee), '/settings/face');
  await expect(page.getByText('Given on 1 Mar 2027')).toBeVisible();
  await checkPage(page, 'face-settings');

  await page.getByRole('button', {name: 'Withdraw consent'}).click();
  await pressDialogButton(page, 'Withdraw and delete');

  await expect(page.getByText('Withdrawn on 1 Mar 2027')).toBeVisible();
  expect((await reloadPerson(employee)).faceStatus).toBe('none');
});

test("asks an admin to allow another computer's webcam", async ({page, server, signIn}) => {
  await enrolFace(employee);
  await installCamera(page, {labels: ['USB webcam']});
  await signIn(
    await signInAs(server, employee.email, {deviceId: 'second-laptop'}),
    '/settings/face',
  );

  await page.getByRole('button', {name: 'Ask an admin'}).click();

  await expect(page.getByText('Waiting for an admin')).toBeVisible();
  expect(await listSecurityItems(organisation, 'webcams')).toMatchObject([{label: 'USB webcam'}]);
  await checkPage(page, 'face-settings-webcam');
});
