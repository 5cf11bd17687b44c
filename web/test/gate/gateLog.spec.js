import {checkAtGate} from '../../../test/factories/gate.js';
import {createGateScenario} from '../../../test/factories/gateScenario.js';
import {
  checkPage,
  expect,
  pressDialogButton,
  selectOption,
  test,
  waitForSocket,
} from '../support/index.js';

test('shows a check as it happens', async ({page, server, signIn}) => {
  const {admin, kiosk, visit} = await createGateScenario(server);
  await Promise.all([waitForSocket(page), signIn(admin, '/admin/gate-log')]);
  await expect(page.getByText('Nobody has come to the gate yet')).toBeVisible();
  await checkPage(page, 'gate-log-empty');

  await checkAtGate(kiosk, visit);

  await expect(page.getByRole('row', {name: 'Daniel Okafor'})).toContainText('36.8 °C');
});

test('filters by reason', async ({page, server, signIn}) => {
  const {admin, kiosk, visit} = await createGateScenario(server);
  await admin.api.post(`/visits/${visit.id}/manual-check-in`, {comment: 'Flat phone battery'});
  await kiosk.api.post('/gate/scan', {qrPayload: 'not a visitor card'});
  await checkAtGate(kiosk, visit, {tempC: 38.1});
  await checkAtGate(kiosk, visit, {tempC: 36.5, temperatureSource: 'manual'});
  await signIn(admin, '/admin/gate-log');
  await expect(page.getByText('Unknown QR code')).toBeVisible();
  await checkPage(page, 'gate-log');

  await selectOption(page, 'Reason', 'Temperature');

  await expect(page.getByRole('row', {name: 'Today'})).toHaveText([/38.1\s°C/]);
});

test('logs a manual check-in with the admin and their reason', async ({page, server, signIn}) => {
  const {admin, visit} = await createGateScenario(server);
  await signIn(admin, `/admin/visits/${visit.id}`);

  await page.getByRole('button', {name: 'Check in by hand'}).click();
  await page.getByLabel('Reason').fill('Flat phone battery');
  await checkPage(page, 'manual-check-in');
  await pressDialogButton(page, 'Check in');
  await expect(page.getByText('Visitor checked in')).toBeVisible();

  await page.goto('/admin/gate-log');
  await expect(page.getByText('Meera Nair: Flat phone battery')).toBeVisible();
});
