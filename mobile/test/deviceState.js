import {EventEmitter} from 'node:events';
import {SITE_LOCATION} from '../../test/factories/accounts.js';

/** The simulated phone. The library mocks read it, and each test starts from the defaults. */
export const deviceState = {};

export const deviceEvents = new EventEmitter().setMaxListeners(0);

export function resetDeviceState() {
  Object.assign(deviceState, {
    appState: 'active',
    colorScheme: process.env.PORTICO_TEST_THEME ?? 'light',
    deniedPermissions: new Set(),
    files: new Map(),
    isOffline: false,
    keychain: new Map(),
    language: 'en',
    location: {...SITE_LOCATION, accuracyM: 12, isMocked: false},
    pickedFile: null,
    server: null,
    timeZone: 'Europe/London',
  });
}

export function addDeviceListener(event, listener) {
  deviceEvents.on(event, listener);
  return {remove: () => void deviceEvents.off(event, listener)};
}

resetDeviceState();
