import {createOrganisation} from '../../../test/factories/accounts.js';
import {createKiosk, createPairedKiosk, pairKiosk} from '../../../test/factories/gate.js';
import {
  checkPage,
  expect,
  pressDialogButton,
  selectMenuItem,
  test,
  waitForSocket,
} from '../support/index.js';

test('adds a kiosk and confirms when its device pairs', async ({page, server, signIn}) => {
  const {admin} = await createOrganisation(server);
  await Promise.all([waitForSocket(page), signIn(admin, '/admin/kiosks')]);
  await expect(page.getByText('No kiosks yet')).toBeVisible();
  await checkPage(page, 'kiosks-empty');

  await page.getByRole('button', {name: 'Add a kiosk'}).click();
  await page.getByLabel('Name').fill('Main gate');
  await checkPage(page, 'kiosks-form');
  await pressDialogButton(page, 'Get pairing code');
  const pairingCode = await page.getByRole('code').textContent();
  await checkPage(page, 'kiosks-code');
  await pairKiosk(server, pairingCode);

  await expect(page.getByText('Main gate is ready for visitors.')).toBeVisible();
  await checkPage(page, 'kiosks-paired');
});

test('revokes a kiosk after a confirmation', async ({page, server, signIn}) => {
  const organisation = await createOrganisation(server);
  await createPairedKiosk(server, organisation);
  await createPairedKiosk(server, organisation, {name: 'Side gate'});
  await createKiosk(organisation, {name: 'Loading bay', cameraType: 'webcam'});
  await signIn(organisation.admin, '/admin/kiosks');

  await selectMenuItem(page, 'Actions for Side gate', 'Revoke');
  await pressDialogButton(page, 'Revoke');

  await expect(page.getByRole('row', {name: 'Side gate'})).toContainText('Revoked');
  await checkPage(page, 'kiosks-list');
});

test('changes the camera type', async ({page, server, signIn}) => {
  const organisation = await createOrganisation(server);
  await createKiosk(organisation);
  await signIn(organisation.admin, '/admin/kiosks');

  await selectMenuItem(page, 'Actions for Main gate', 'Edit');
  await page.getByText('Webcam', {exact: true}).click();
  await pressDialogButton(page, 'Save');

  await expect(page.getByRole('row', {name: 'Main gate'})).toContainText('Webcam');
});

test('asks for a site before the first kiosk', async ({page, server, signIn}) => {
  const {admin} = await createOrganisation(server, {hasSite: false});

  await signIn(admin, '/admin/kiosks');

  await expect(page.getByRole('link', {name: 'Add a site first'})).toBeVisible();
});
