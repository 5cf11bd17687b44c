import './src/polyfills.js';
import {registerApp} from './src/registerApp.js';
import {createCrashReporter} from './src/services/createCrashReporter.js';
import {deviceServices} from './src/services/deviceServices.js';
import {thermometer} from './src/services/thermometer.js';

registerApp({
  ...deviceServices,
  isHttpsRequired: true,
  crashReporter: createCrashReporter(),
  thermometer,
});
