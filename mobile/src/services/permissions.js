import {Platform} from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

const ANDROID_12_API_LEVEL = 31;
const {ANDROID, IOS} = PERMISSIONS;

const PLATFORM_PERMISSIONS = Platform.select({
  ios: {camera: [IOS.CAMERA], location: [IOS.LOCATION_WHEN_IN_USE], bluetooth: [IOS.BLUETOOTH]},
  android: {
    camera: [ANDROID.CAMERA],
    // Android 12 ignores a request for the fine location that omits the coarse one.
    location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
    bluetooth:
      Platform.Version >= ANDROID_12_API_LEVEL
        ? [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT]
        : [ANDROID.ACCESS_FINE_LOCATION],
  },
});

function areAllGranted(statuses) {
  return Object.values(statuses).every(status => status === RESULTS.GRANTED);
}

export async function hasPermission(name) {
  return areAllGranted(await checkMultiple(PLATFORM_PERMISSIONS[name]));
}

/** Requests `camera`, `location` or `bluetooth`, and resolves to whether it is granted. */
export async function requestPermission(name) {
  return areAllGranted(await requestMultiple(PLATFORM_PERMISSIONS[name]));
}

export function openSystemSettings() {
  return openSettings('application');
}
