import path from 'node:path';
import {defineConfig} from '@playwright/test';
import baseConfig from '../../playwright.config.js';

export const CAMERA_VIDEO_PATH = path.join(process.env.WEB_TEST_DIRECTORY, 'camera.y4m');

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'realFaces.e2e.js',
  globalSetup: undefined,
  timeout: 600000,
  workers: 1,
  use: {
    ...baseConfig.use,
    // A screenshot would hold a face from the data directory.
    screenshot: 'off',
    launchOptions: {
      ...baseConfig.use.launchOptions,
      args: [
        '--use-fake-ui-for-media-stream',
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${CAMERA_VIDEO_PATH}`,
      ],
    },
  },
});
