import {Platform} from 'react-native';
import ScreenBrightness from 'react-native-screen-brightness';
import {raiseBrightness} from './brightness.js';

test("on Android it overrides the window's brightness and then removes the override", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  const restoreBrightness = await raiseBrightness();
  await restoreBrightness();

  expect(ScreenBrightness.setAppBrightness.mock.calls).toEqual([[1], [-1]]);
});
