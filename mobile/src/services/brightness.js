import {Platform} from 'react-native';
import ScreenBrightness from 'react-native-screen-brightness';

const FULL_BRIGHTNESS = 1;
// WindowManager.LayoutParams.BRIGHTNESS_OVERRIDE_NONE
const ANDROID_SYSTEM_BRIGHTNESS = -1;

/** Resolves to a function that restores the previous brightness. */
export async function raiseBrightness() {
  // Android's setBrightness changes the system setting, which needs the WRITE_SETTINGS permission.
  if (Platform.OS === 'android') {
    await ScreenBrightness.setAppBrightness(FULL_BRIGHTNESS);
    return () => ScreenBrightness.setAppBrightness(ANDROID_SYSTEM_BRIGHTNESS);
  }
  const previousBrightness = await ScreenBrightness.getBrightness();
  await ScreenBrightness.setBrightness(FULL_BRIGHTNESS);
  return () => ScreenBrightness.setBrightness(previousBrightness);
}
