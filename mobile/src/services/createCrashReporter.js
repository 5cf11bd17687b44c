import {TurboModuleRegistry} from 'react-native';

const DISABLED_REPORTER = {setUserId() {}, recordError() {}};

// Firebase is loaded on demand: an iOS build without GoogleService-Info.plist does not link its
// native module, and importing the library then throws.
function isFirebaseConfigured() {
  if (!TurboModuleRegistry.get('NativeRNFBTurboApp')) return false;
  return require('@react-native-firebase/app').getApps().length > 0;
}

export function createCrashReporter() {
  if (!isFirebaseConfigured()) return DISABLED_REPORTER;

  const {getCrashlytics, recordError, setUserId} = require('@react-native-firebase/crashlytics');
  // Creating the instance also installs the handler of uncaught JavaScript errors.
  const crashlytics = getCrashlytics();
  return {
    setUserId: userId => setUserId(crashlytics, userId ?? ''),
    recordError: error => recordError(crashlytics, error),
  };
}
