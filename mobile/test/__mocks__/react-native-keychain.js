import {deviceState} from '../deviceState.js';

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly',
};

export async function getGenericPassword({service}) {
  return deviceState.keychain.get(service) ?? false;
}

export async function setGenericPassword(username, password, {service}) {
  deviceState.keychain.set(service, {service, username, password});
  return {service};
}

export async function resetGenericPassword({service}) {
  deviceState.keychain.delete(service);
  return true;
}
