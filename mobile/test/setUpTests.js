import {i18n} from '@portico/client/i18n';
import {cleanupAsync, configure} from '@testing-library/react-native/pure';
import {format} from 'node:util';
import {AppState, Linking, useColorScheme, View} from 'react-native';
import {storage} from '../src/services/storage.js';
import {addDeviceListener, deviceState, resetDeviceState} from './deviceState.js';

// In fake time, so it does not depend on the speed of the machine.
const FIND_TIMEOUT_MS = 5000;

let consoleMessages = [];

configure({asyncUtilTimeout: FIND_TIMEOUT_MS});

for (const level of ['warn', 'error']) {
  jest.spyOn(console, level).mockImplementation((...args) => consoleMessages.push(format(...args)));
}

i18n.options.parseMissingKeyHandler = (key, defaultValue) => {
  if (defaultValue === undefined) console.error(`translation key ${key} is missing`);
  return defaultValue ?? key;
};

AppState.addEventListener.mockImplementation((event, listener) =>
  addDeviceListener(`appState:${event}`, listener),
);
Object.defineProperty(AppState, 'currentState', {get: () => deviceState.appState});
Linking.addEventListener.mockImplementation(addDeviceListener);
useColorScheme.mockImplementation(() => deviceState.colorScheme);

// react-native-element-dropdown renders its list only after measureInWindow calls back.
View.prototype.measureInWindow = callback => callback(0, 0, 300, 48);

beforeEach(async () => {
  consoleMessages = [];
  resetDeviceState();
  await storage.clear();
});

afterEach(async () => {
  await cleanupAsync();
  jest.clearAllTimers();
  if (consoleMessages.length > 0) {
    throw new Error(
      `expected no console warning or error, received:\n${consoleMessages.join('\n')}`,
    );
  }
});
