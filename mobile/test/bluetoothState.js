/** The simulated Bluetooth radio. The BLE mock reads it, and each test starts from the defaults. */
export const bluetoothState = {};

beforeEach(() => {
  Object.assign(bluetoothState, {
    adapterState: 'PoweredOn',
    devices: [{id: 'C4:7F:51:02:9A:10', name: 'TAIDOC TD1241', localName: null}],
    // The listener of the monitored characteristic while a device is connected.
    indicationListener: null,
  });
});
