import {listGateEvents} from '../../../test/factories/gate.js';
import {createGateScenario} from '../../../test/factories/gateScenario.js';
import {CAPTURE_TIMEOUT_MS} from '../support/camera.js';
import {checkPage, expect, goOffline, goOnline, pressDialogButton, test} from '../support/index.js';
import {
  enterPin,
  expectKioskHeading,
  openKiosk,
  openKioskSettings,
  pairThermometer,
  submitPairingCode,
} from '../support/kiosk.js';

test('explains a refused pairing code', async ({page}) => {
  await submitPairingCode(page, 'AAAA-2222');

  await expect(page.getByText('This code is wrong, used or expired.')).toBeVisible();
  await checkPage(page, 'kiosk-pairing');
});

test.describe('a paired kiosk', () => {
  let scenario;
  let kiosk;

  test.beforeEach(async ({page, server}) => {
    scenario = await createGateScenario(server);
    kiosk = await openKiosk(page, server, scenario);
  });

  test('returns to the scanner from any other address', async ({page}) => {
    await kiosk.camera.showEmptyRoom();

    await page.goto('/admin/gate-log');

    await expectKioskHeading(page, 'Show your QR card');
    await checkPage(page, 'kiosk-scan');
  });

  test('logs a temperature typed behind the PIN as manual temp', async ({page}) => {
    await kiosk.showCardAndFace(scenario.visit);
    await checkPage(page, 'kiosk-temperature');

    await page.getByRole('button', {name: 'Guard: type temperature'}).click();
    await enterPin(page);
    await page.getByRole('textbox', {name: 'Temperature'}).fill('36.5');
    await pressDialogButton(page, 'Check entry');

    await expectKioskHeading(page, 'Allowed – meet host');
    expect(await listGateEvents(scenario.organisation)).toMatchObject([{reason: 'manual temp'}]);
  });

  test('logs one event for a QR code that stays in view', async ({page}) => {
    await kiosk.showCard({qrPayload: 'not a visitor card'});
    await expectKioskHeading(page, 'Denied');

    await expect(page.getByText('This card was just checked.')).toBeVisible({
      timeout: CAPTURE_TIMEOUT_MS,
    });
    expect(await listGateEvents(scenario.organisation)).toHaveLength(1);
  });

  test('counts a wrong PIN typed on the keyboard', async ({page}) => {
    await page.getByRole('button', {name: 'Kiosk settings'}).click();
    await expectKioskHeading(page, 'Guard PIN');

    await page.keyboard.type('1111');

    await expect(page.getByText('Wrong PIN. 4 tries left.')).toBeVisible();
    await checkPage(page, 'kiosk-pin');
  });

  test('shows a live reading in the settings', async ({page}) => {
    await pairThermometer(page);
    await openKioskSettings(page);

    await kiosk.sendReading(36.6);

    await expect(page.getByText('Latest reading: 36.6 °C')).toBeVisible();
    await checkPage(page, 'kiosk-settings');
  });

  test('asks to pair the thermometer again when the browser forgets it', async ({page}) => {
    await pairThermometer(page);

    await page.reload();

    await expect(page.getByText('Pair the thermometer again')).toBeVisible();
  });

  test('scans only while it has a connection', async ({page}) => {
    await goOffline(page);
    await expect(page.getByText('Nobody can be let in')).toBeVisible();
    expect(await kiosk.camera.listOpenCameras()).toEqual([]);
    await checkPage(page, 'kiosk-offline');

    await goOnline(page);

    await expectKioskHeading(page, 'Show your QR card');
  });

  test('says when the camera is denied', async ({page}) => {
    kiosk.camera.failWith('NotAllowedError');

    await page.reload();

    await expectKioskHeading(page, 'Camera unavailable');
    await checkPage(page, 'kiosk-camera-denied');
  });

  test('returns to pairing once it is revoked', async ({page}) => {
    await scenario.admin.api.post(`/kiosks/${scenario.kiosk.id}/revoke`);

    await kiosk.showCard(scenario.visit);

    await expectKioskHeading(page, 'Pair a kiosk');
    await expect(page.getByText('This kiosk was disconnected')).toBeVisible();
  });

  test('leaves kiosk mode behind the PIN', async ({page}) => {
    await openKioskSettings(page);

    await pressDialogButton(page, 'Leave kiosk mode');
    await pressDialogButton(page, 'Leave');

    await expect(page.getByRole('link', {name: 'gate kiosk'})).toBeVisible();
  });
});
