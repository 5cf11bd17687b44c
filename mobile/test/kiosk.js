import {createGuardPin} from '@portico/client/kiosk';
import {act, waitFor} from '@testing-library/react-native';
import {createGateScenario} from '../../test/factories/gateScenario.js';
import {encodeThermometerPayload} from '../../dev/standIns/encodeThermometerPayload.js';
import {thermometer} from '../src/services/thermometer.js';
import {bluetoothState} from './bluetoothState.js';
import {completeFaceCapture, getActiveCamera} from './faceCamera.js';
import {advanceTimers, createFakeServer, pressButton, renderApp} from './index.js';

export const GUARD_PIN = '2468';

/** Starts the app as the kiosk of a gate scenario, with the real thermometer adapter. */
export async function renderKiosk({hasThermometer = true} = {}) {
  const server = createFakeServer();
  const scenario = await createGateScenario(server);
  const {api, ...details} = scenario.kiosk;
  const session = {
    ...details,
    guardPin: createGuardPin(GUARD_PIN),
    thermometer: hasThermometer ? bluetoothState.devices[0] : null,
  };
  await renderApp({server, kiosk: session, services: {thermometer}});
  return {server, ...scenario};
}

/** Delivers one scanner frame; null is a frame without a QR code. */
export async function showQrCode(qrPayload) {
  const output = await waitFor(() => {
    const scannerOutput = getActiveCamera()?.outputs.find(({onBarcodeScanned}) => onBarcodeScanned);
    if (!scannerOutput) throw new Error('expected an active Camera with a barcode output');
    return scannerOutput;
  });
  await act(async () => output.onBarcodeScanned(qrPayload ? [{rawValue: qrPayload}] : []));
  await advanceTimers(0);
}

export async function showCardAndFace(visit) {
  await showQrCode(visit.qrPayload);
  await completeFaceCapture();
}

export async function sendReading(tempC) {
  const value = Buffer.from(encodeThermometerPayload(tempC)).toString('base64');
  await act(async () => bluetoothState.indicationListener(null, {value}));
}

export async function enterPin(pin = GUARD_PIN) {
  for (const digit of pin) await pressButton(digit);
}

export async function openKioskSettings() {
  await pressButton('Kiosk settings');
  await enterPin();
}
