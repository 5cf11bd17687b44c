import {encodeThermometerPayload} from '../../../dev/standIns/encodeThermometerPayload.js';

/** Runs in the page. Replaces Web Bluetooth with one health thermometer. */
function replaceBluetooth() {
  const characteristic = Object.assign(new EventTarget(), {startNotifications: async () => {}});
  const service = {getCharacteristic: async () => characteristic};
  const gatt = {connect: async () => gatt, disconnect() {}, getPrimaryService: async () => service};
  const device = Object.assign(new EventTarget(), {id: 'device', name: 'TAIDOC TD1241', gatt});
  Object.defineProperty(navigator, 'bluetooth', {
    value: {getAvailability: async () => true, requestDevice: async () => device},
  });
  window.sendThermometerBytes = bytes => {
    characteristic.value = new DataView(Uint8Array.from(bytes).buffer);
    characteristic.dispatchEvent(new Event('characteristicvaluechanged'));
  };
}

/** Call it before the page is opened. */
export async function installThermometer(page) {
  await page.addInitScript(replaceBluetooth);
  return {
    sendReading: tempC =>
      page.evaluate(
        bytes => window.sendThermometerBytes(bytes),
        [...encodeThermometerPayload(tempC)],
      ),
  };
}
