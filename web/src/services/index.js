import {appState} from './appState.js';
import {device} from './device.js';
import {files} from './files.js';
import {loadTranslations} from './loadTranslations.js';
import {location} from './location.js';
import {network} from './network.js';
import {notifier} from './notifier.js';
import {queueStorage} from './queueStorage.js';
import {storage} from './storage.js';
import {thermometer} from './thermometer.js';
import {toast} from './toast.js';

export const services = {
  defaultServerUrl: window.location.origin,
  appState,
  device,
  files,
  loadTranslations,
  location,
  network,
  notifier,
  queueStorage,
  storage,
  // A browser has no keystore. The content security policy keeps other scripts off this origin.
  secureStorage: storage,
  thermometer,
  toast,
  // The web client sends no crash report anywhere: errors go to the browser's console.
  crashReporter: {setUserId() {}, recordError: error => window.reportError(error)},
  async connectSocket(options) {
    const {connectSocket} = await import('@portico/client/socket');
    return connectSocket(options);
  },
};
