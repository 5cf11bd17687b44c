import os from 'node:os';
import path from 'node:path';
import {defineConfig} from '@playwright/test';
import {findChromium} from './test/support/findChromium.js';

// Workers inherit the variable, so each run has one directory and concurrent runs do not collide.
process.env.WEB_TEST_DIRECTORY ??= path.join(os.tmpdir(), `portico-web-test-${process.pid}`);

export default defineConfig({
  testDir: 'test',
  testMatch: '**/*.spec.js',
  globalSetup: './test/support/buildBundle.js',
  outputDir: path.join(process.env.WEB_TEST_DIRECTORY, 'results'),
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  timeout: 180000,
  expect: {timeout: 20000},
  use: {
    actionTimeout: 30000,
    launchOptions: {executablePath: findChromium()},
    contextOptions: {reducedMotion: 'reduce'},
    viewport: {width: 1440, height: 900},
    locale: 'en-GB',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
  },
});
