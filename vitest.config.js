import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,server,test,dev,web/src}/**/*.test.js'],
    setupFiles: ['test/support/setup.js'],
    testTimeout: 120000,
    hookTimeout: 120000,
    expect: {poll: {timeout: 60000, interval: 100}},
  },
});
