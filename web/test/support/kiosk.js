import {expect} from '@playwright/test';
import QRCode from 'qrcode';
import {unwrapBody} from '../../../test/support/apiClient.js';
import {pressDialogButton} from './actions.js';
import {CAPTURE_TIMEOUT_MS, installCamera} from './camera.js';
import {installThermometer} from './thermometer.js';

const GUARD_PIN = '2468';

export function expectKioskHeading(page, name) {
  return expect(page.getByRole('heading', {name, exact: true})).toBeVisible({
    timeout: CAPTURE_TIMEOUT_MS,
  });
}

export async function submitPairingCode(page, pairingCode) {
  await page.goto('/kiosk/pair');
  await page.getByLabel('Pairing code').fill(pairingCode);
  await page.getByLabel('New guard PIN').fill(GUARD_PIN);
  await page.getByLabel('Repeat the PIN').fill(GUARD_PIN);
  await page.getByRole('button', {name: 'Start kiosk'}).click();
}

export async function enterPin(page, pin = GUARD_PIN) {
  for (const digit of pin) await pressDialogButton(page, digit);
}

export async function openKioskSettings(page) {
  await page.getByRole('button', {name: 'Kiosk settings'}).click();
  await enterPin(page);
}

export async function pairThermometer(page) {
  await openKioskSettings(page);
  await pressDialogButton(page, 'Find a thermometer');
  await expect(page.getByRole('dialog').getByText('Thermometer connected')).toBeVisible();
  await pressDialogButton(page, 'Close');
}

/** Pairs the page as the kiosk of a gate scenario, with a simulated camera and thermometer. */
export async function openKiosk(page, server, {admin, kiosk}) {
  const camera = await installCamera(page);
  const thermometer = await installThermometer(page);
  const {pairingCode} = await unwrapBody(admin.api.post(`/kiosks/${kiosk.id}/pairing-code`));
  await page.clock.setSystemTime(server.clock.now());
  const scannerDownload = page.waitForResponse(/zxing_reader/, {timeout: CAPTURE_TIMEOUT_MS});
  await submitPairingCode(page, pairingCode);
  await (await scannerDownload).finished();

  async function showCard({qrPayload}) {
    await camera.showImage(await QRCode.toBuffer(qrPayload, {width: 480, margin: 10}));
  }

  async function showCardAndFace(visit) {
    await showCard(visit);
    await expectKioskHeading(page, 'Face check');
    await camera.showFace();
    await expectKioskHeading(page, 'Temperature check');
  }

  return {camera, showCard, showCardAndFace, sendReading: thermometer.sendReading};
}
