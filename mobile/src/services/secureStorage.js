import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import {storage} from './storage.js';

// Readable while the phone is locked, and excluded from backups.
const ACCESSIBILITY = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;

// iOS keeps Keychain items after an uninstall. An item counts only while its marker exists in
// the app's own storage, so a fresh install starts signed out.
const getMarkerKey = key => `${key}.isInKeychain`;

/** Keeps each key as its own service in the iOS Keychain or the Android Keystore. */
export const secureStorage = {
  async getItem(key) {
    if (!(await storage.getItem(getMarkerKey(key)))) return null;
    const credentials = await getGenericPassword({service: key});
    return credentials ? credentials.password : null;
  },
  async setItem(key, value) {
    await setGenericPassword(key, value, {service: key, accessible: ACCESSIBILITY});
    await storage.setItem(getMarkerKey(key), 'true');
  },
  async removeItem(key) {
    await storage.removeItem(getMarkerKey(key));
    await resetGenericPassword({service: key});
  },
};
