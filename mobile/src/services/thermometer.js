import {ClientError} from '@portico/client/api';
import {TEMPERATURE_CHARACTERISTIC_UUID, THERMOMETER_SERVICE_UUID} from '@portico/domain/gate';
import {BleManager, State} from 'react-native-ble-plx';
import {hasPermission, requestPermission} from './permissions.js';

const SCAN_DURATION_MS = 5000;
const TRANSIENT_STATES = [State.Unknown, State.Resetting];
const ERROR_CODES_BY_STATE = {
  [State.PoweredOff]: 'BLUETOOTH_OFF',
  [State.Unauthorized]: 'BLUETOOTH_DENIED',
  [State.Unsupported]: 'BLUETOOTH_UNSUPPORTED',
};

function waitForSettledState(manager) {
  return new Promise(resolve => {
    const subscription = manager.onStateChange(state => {
      if (TRANSIENT_STATES.includes(state)) return;
      subscription.remove();
      resolve(state);
    }, true);
  });
}

async function openManager() {
  if (!(await hasPermission('bluetooth'))) throw new ClientError('BLUETOOTH_DENIED');
  // A singleton. It is created this late because creating it makes iOS ask for the permission.
  const manager = new BleManager();
  const state = await waitForSettledState(manager);
  if (state !== State.PoweredOn) throw new ClientError(ERROR_CODES_BY_STATE[state]);
  return manager;
}

async function findDevices() {
  // The result is ignored: on iOS it is also false while Bluetooth is off.
  await requestPermission('bluetooth');
  const manager = await openManager();
  const devicesById = new Map();
  try {
    await new Promise((resolve, reject) => {
      function handleScanResult(error, device) {
        if (error) reject(error);
        else devicesById.set(device.id, {id: device.id, name: device.name ?? device.localName});
      }
      manager.startDeviceScan([THERMOMETER_SERVICE_UUID], null, handleScanResult).catch(reject);
      setTimeout(resolve, SCAN_DURATION_MS);
    });
  } finally {
    await manager.stopDeviceScan();
  }
  return [...devicesById.values()];
}

function decodeBase64(text) {
  return Uint8Array.from(atob(text), character => character.charCodeAt(0));
}

async function connect(deviceId, {onPayload, onDisconnect}) {
  const manager = await openManager();
  const device = await manager.connectToDevice(deviceId);
  // Cancelling rejects if the link has already dropped.
  const disconnect = () => device.cancelConnection().catch(() => {});
  try {
    await device.discoverAllServicesAndCharacteristics();
  } catch (error) {
    await disconnect();
    throw error;
  }

  // A dropped link ends the monitor with an error.
  function handleIndication(error, characteristic) {
    if (error) disconnect().then(() => onDisconnect());
    else if (characteristic.value) onPayload(decodeBase64(characteristic.value));
  }
  device.monitorCharacteristicForService(
    THERMOMETER_SERVICE_UUID,
    TEMPERATURE_CHARACTERISTIC_UUID,
    handleIndication,
  );
  return disconnect;
}

export const thermometer = {hasOwnChooser: false, findDevices, connect};
