import {bluetoothState} from '../bluetoothState.js';

const STATE_NAMES = [
  'Unknown',
  'Resetting',
  'Unsupported',
  'Unauthorized',
  'PoweredOff',
  'PoweredOn',
];

export const State = Object.fromEntries(STATE_NAMES.map(name => [name, name]));

const connectedDevice = {
  discoverAllServicesAndCharacteristics: async () => connectedDevice,
  monitorCharacteristicForService(_serviceUuid, _characteristicUuid, listener) {
    bluetoothState.indicationListener = listener;
    return {remove() {}};
  },
  async cancelConnection() {
    bluetoothState.indicationListener = null;
    return connectedDevice;
  },
};

export class BleManager {
  onStateChange(listener) {
    Promise.resolve(bluetoothState.adapterState).then(listener);
    return {remove() {}};
  }

  async startDeviceScan(_serviceUuids, _options, listener) {
    bluetoothState.devices.forEach(device => listener(null, device));
  }

  async stopDeviceScan() {}

  async connectToDevice(deviceId) {
    if (bluetoothState.devices.some(({id}) => id === deviceId)) return connectedDevice;
    throw new Error(`Device ${deviceId} was disconnected`);
  }
}
