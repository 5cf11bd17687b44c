import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

// Readable while the phone is locked, and excluded from backups.
const ACCESSIBILITY = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;

/** Keeps each key as its own service in the iOS Keychain or the Android Keystore. */
export const secureStorage = {
  async getItem(key) {
    const credentials = await getGenericPassword({service: key});
    return credentials ? credentials.password : null;
  },
  async setItem(key, value) {
    await setGenericPassword(key, value, {service: key, accessible: ACCESSIBILITY});
  },
  async removeItem(key) {
    await resetGenericPassword({service: key});
  },
};
