import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError, setUserId} from '@react-native-firebase/crashlytics';
import {TurboModuleRegistry} from 'react-native';
import {createCrashReporter} from './createCrashReporter.js';

function createReporter({isLinked, isConfigured}) {
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValueOnce(isLinked ? {} : null);
  getApps.mockReturnValue(isConfigured ? [{name: '[DEFAULT]'}] : []);
  return createCrashReporter();
}

test('does not call Firebase when its native module is not linked', () => {
  createReporter({isLinked: false}).recordError(new Error('render failed'));

  expect(getApps).not.toHaveBeenCalled();
});

test('does not start Crashlytics without a Firebase configuration', () => {
  createReporter({isLinked: true, isConfigured: false}).recordError(new Error('render failed'));

  expect(getCrashlytics).not.toHaveBeenCalled();
});

test('records a non-fatal error', () => {
  const error = new Error('render failed');

  createReporter({isLinked: true, isConfigured: true}).recordError(error);

  expect(recordError).toHaveBeenCalledWith(expect.anything(), error);
});

test('clears the user id with an empty string, as Crashlytics accepts only strings', () => {
  createReporter({isLinked: true, isConfigured: true}).setUserId(null);

  expect(setUserId).toHaveBeenCalledWith(expect.anything(), '');
});
