import '../src/polyfills.js';
import {registerApp} from '../src/registerApp.js';
import {deviceServices} from '../src/services/deviceServices.js';
import {createCrashReporterStub} from './createCrashReporterStub.js';
import {simulatedThermometer} from './simulatedThermometer.js';

registerApp({
  ...deviceServices,
  // Android reaches it through `adb reverse`.
  defaultServerUrl: 'http://localhost:3000',
  crashReporter: createCrashReporterStub(),
  thermometer: simulatedThermometer,
});
