import {PERMISSIONS, RESULTS} from 'react-native-permissions/mock';
import {bluetoothState} from '../bluetoothState.js';
import {deviceState} from '../deviceState.js';

function getStatus(permission) {
  const isDenied = [...deviceState.deniedPermissions].some(name =>
    permission.includes(name.toUpperCase()),
  );
  return isDenied ? RESULTS.BLOCKED : RESULTS.GRANTED;
}

/** On iOS a request for Bluetooth, unlike a check, depends on the state of the adapter. */
function requestStatus(permission) {
  const isUnavailable =
    permission === PERMISSIONS.IOS.BLUETOOTH && bluetoothState.adapterState === 'PoweredOff';
  return isUnavailable ? RESULTS.UNAVAILABLE : getStatus(permission);
}

async function mapStatuses(permissions, readStatus) {
  return Object.fromEntries(permissions.map(permission => [permission, readStatus(permission)]));
}

export {PERMISSIONS, RESULTS};
export const checkMultiple = jest.fn(permissions => mapStatuses(permissions, getStatus));
export const requestMultiple = jest.fn(permissions => mapStatuses(permissions, requestStatus));
export const openSettings = jest.fn(async () => {});
