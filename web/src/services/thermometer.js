import {ClientError} from '@portico/client/api';
import {TEMPERATURE_CHARACTERISTIC_UUID, THERMOMETER_SERVICE_UUID} from '@portico/domain/gate';

const chosenDevices = new Map();

async function getBluetooth() {
  if (!navigator.bluetooth) throw new ClientError('BLUETOOTH_UNSUPPORTED');
  if (!(await navigator.bluetooth.getAvailability())) throw new ClientError('BLUETOOTH_OFF');
  return navigator.bluetooth;
}

async function findDevices() {
  const bluetooth = await getBluetooth();
  try {
    const device = await bluetooth.requestDevice({
      filters: [{services: [THERMOMETER_SERVICE_UUID]}],
    });
    chosenDevices.set(device.id, device);
    return [{id: device.id, name: device.name}];
  } catch (error) {
    // The guard closed the browser's chooser.
    if (error.name === 'NotFoundError') return [];
    throw new ClientError('BLUETOOTH_DENIED');
  }
}

/** After a reload only a browser with getDevices() can reach a device without its chooser. */
async function getChosenDevice(deviceId) {
  const bluetooth = await getBluetooth();
  const device =
    chosenDevices.get(deviceId) ??
    (await bluetooth.getDevices?.())?.find(({id}) => id === deviceId);
  if (!device) throw new ClientError('THERMOMETER_FORGOTTEN');
  return device;
}

async function connect(deviceId, {onPayload, onDisconnect}) {
  const device = await getChosenDevice(deviceId);
  const listeners = new AbortController();
  const {signal} = listeners;

  function disconnect() {
    listeners.abort();
    device.gatt.disconnect();
  }

  function handleIndication({target: {value}}) {
    onPayload(new Uint8Array(value.buffer, value.byteOffset, value.byteLength));
  }

  function handleDisconnection() {
    listeners.abort();
    onDisconnect();
  }

  try {
    const server = await device.gatt.connect();
    const service = await server.getPrimaryService(THERMOMETER_SERVICE_UUID);
    const characteristic = await service.getCharacteristic(TEMPERATURE_CHARACTERISTIC_UUID);
    characteristic.addEventListener('characteristicvaluechanged', handleIndication, {signal});
    await characteristic.startNotifications();
  } catch (error) {
    disconnect();
    throw error;
  }
  device.addEventListener('gattserverdisconnected', handleDisconnection, {signal});
  return disconnect;
}

export const thermometer = {hasOwnChooser: true, findDevices, connect};
