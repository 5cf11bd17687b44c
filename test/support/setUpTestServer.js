import {afterAll, beforeAll, beforeEach} from 'vitest';
import {startTestServer} from './startTestServer.js';

/** Registers hooks that run one server per test file. The returned object is filled by beforeAll. */
export function setUpTestServer(options) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  beforeEach(() => server.resetStandIns());
  afterAll(() => server.close?.());
  return server;
}
