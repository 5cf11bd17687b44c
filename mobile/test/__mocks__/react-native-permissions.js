import {PERMISSIONS, RESULTS} from 'react-native-permissions/mock';
import {deviceState} from '../deviceState.js';

function getStatus(permission) {
  const isDenied = [...deviceState.deniedPermissions].some(name =>
    permission.includes(name.toUpperCase()),
  );
  return isDenied ? RESULTS.BLOCKED : RESULTS.GRANTED;
}

async function getStatuses(permissions) {
  return Object.fromEntries(permissions.map(permission => [permission, getStatus(permission)]));
}

export {PERMISSIONS, RESULTS};
export const checkMultiple = jest.fn(getStatuses);
export const requestMultiple = jest.fn(getStatuses);
export const openSettings = jest.fn(async () => {});
