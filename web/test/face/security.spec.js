import {createOrganisation, reloadPerson} from '../../../test/factories/accounts.js';
import {
  createDuplicateEnrolment,
  createEnrolledEmployee,
  FACE_RESULTS,
} from '../../../test/factories/face.js';
import {
  failFaceChecks,
  listSecurityItems,
  lockFace,
  requestWebcam,
} from '../../../test/factories/security.js';
import {
  checkPage,
  expect,
  pressDialogButton,
  selectOption,
  test,
  waitForSocket,
} from '../support/index.js';

let organisation;
let employee;

/** Checks the tab while it lists the item, then takes the decision. */
async function decideItem(page, {pageName, label, personName}) {
  const button = page.getByRole('button', {name: `${label}: ${personName}`});
  await expect(button).toBeVisible();
  await checkPage(page, pageName);
  await button.click();
  await pressDialogButton(page, label);
  await expect(page.getByRole('dialog')).toBeHidden();
}

test.beforeEach(async ({server}) => {
  organisation = await createOrganisation(server);
  employee = await createEnrolledEmployee(server, organisation);
});

test('shows the latest attempt with its frame beside the portrait', async ({
  page,
  server,
  signIn,
}) => {
  await failFaceChecks(server, employee, 2);
  await failFaceChecks(server, employee, 1, {...FACE_RESULTS.spoof, livenessScore: 0.125});

  await signIn(organisation.admin, '/admin/security');

  await expect(page.getByRole('img', {name: 'This attempt'})).toBeVisible();
  await expect(page.getByRole('img', {name: 'Enrolled portrait'})).toBeVisible();
  await expect(page.getByText('12% (needs 50%)')).toBeVisible();
  await checkPage(page, 'security-attempts');
});

test('opens an attempt in a dialog on a narrow screen', async ({page, server, signIn}) => {
  await failFaceChecks(server, employee, 1);
  await page.setViewportSize({width: 360, height: 720});
  await signIn(organisation.admin, '/admin/security');

  await page.getByRole('button', {name: employee.name}).click();

  await expect(page.getByRole('dialog')).toContainText('it doesn’t match the enrolled one');
});

test('adds a spoof to the open list', async ({page, server, signIn}) => {
  await Promise.all([waitForSocket(page), signIn(organisation.admin, '/admin/security')]);
  await expect(page.getByText('No failed attempts')).toBeVisible();
  await checkPage(page, 'security-empty');

  await failFaceChecks(server, employee, 1, FACE_RESULTS.spoof);

  await expect(page.getByRole('button', {name: employee.name})).toBeVisible();
});

test('unlocks an employee', async ({page, server, signIn}) => {
  await lockFace(server, employee);
  await signIn(organisation.admin, '/admin/security');
  await page.getByRole('tab', {name: 'Locked faces 1'}).click();

  await decideItem(page, {pageName: 'security-locks', label: 'Unlock', personName: employee.name});

  expect((await reloadPerson(employee)).faceStatus).toBe('enrolled');
});

test('allows a duplicate', async ({page, server, signIn}) => {
  const {duplicate} = await createDuplicateEnrolment(server, organisation);
  await signIn(organisation.admin, '/admin/security/duplicates');

  await decideItem(page, {
    pageName: 'security-duplicates',
    label: 'Allow',
    personName: duplicate.name,
  });

  expect((await reloadPerson(duplicate)).faceStatus).toBe('enrolled');
});

test('refuses a webcam', async ({page, server, signIn}) => {
  await requestWebcam(server, employee);
  await signIn(organisation.admin, '/admin/security/webcams');

  await decideItem(page, {
    pageName: 'security-webcams',
    label: 'Refuse',
    personName: employee.name,
  });

  expect(await listSecurityItems(organisation, 'webcams', {status: 'refused'})).toHaveLength(1);
});

test('grants a request to enrol again', async ({page, signIn}) => {
  await employee.api.post('/face/reset-request');
  await signIn(organisation.admin, '/admin/security/resets');

  await decideItem(page, {
    pageName: 'security-resets',
    label: 'Reset face',
    personName: employee.name,
  });

  expect((await reloadPerson(employee)).face.needsReset).toBe(false);
});

test('resets an employee who did not ask', async ({page, signIn}) => {
  await signIn(organisation.admin, '/admin/security/resets');

  await selectOption(page, 'Reset an employee’s face', employee.name);
  await pressDialogButton(page, 'Reset face');

  await expect(page.getByText('Face reset', {exact: true})).toBeVisible();
  expect((await reloadPerson(employee)).faceStatus).toBe('none');
});
