import {translations as englishTranslations} from '@portico/client/i18n/en';
import {translations as spanishTranslations} from '@portico/client/i18n/es';
import {connectSocket} from '@portico/client/socket';
import appConfig from '../../app.json';
import {showToast} from '../components/feedback/showToast.js';
import {appState} from './appState.js';
import {device} from './device.js';
import {files} from './files.js';
import {location} from './location.js';
import {network} from './network.js';
import {notifier} from './notifier.js';
import {queueStorage} from './queueStorage.js';
import {secureStorage} from './secureStorage.js';
import {storage} from './storage.js';

const TRANSLATIONS = {en: englishTranslations, es: spanishTranslations};

/** The adapters that have no stand-in. Each entry point adds the others. */
export const deviceServices = {
  appState,
  connectSocket,
  defaultServerUrl: appConfig.serverUrl,
  device,
  files,
  loadTranslations: language => TRANSLATIONS[language],
  location,
  network,
  notifier,
  queueStorage,
  responseStorage: storage,
  secureStorage,
  storage,
  toast: {show: ({message, tone, title}) => showToast(message, tone, title)},
};
