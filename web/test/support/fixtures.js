import {test as base, expect} from '@playwright/test';
import {STORAGE_KEYS} from '@portico/client/storage';
import {startTestServer} from '../../../test/support/startTestServer.js';
import {getBundleDirectory} from './buildBundle.js';

// Chromium logs every 4xx reply and failed connection, which the app handles.
const NETWORK_LOG_PATTERN = /^Failed to load resource|^WebSocket connection/;

function watchContext(context, serverUrl, problems) {
  function checkOrigin(url) {
    const {host} = new URL(url);
    // data: and blob: URLs have no host.
    if (host && host !== new URL(serverUrl).host)
      problems.push(`request to another origin: ${url}`);
  }

  context.on('request', request => checkOrigin(request.url()));
  context.on('page', page => page.on('websocket', socket => checkOrigin(socket.url())));
  context.on('weberror', webError => problems.push(`uncaught error: ${webError.error().stack}`));
  context.on('console', message => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) {
      problems.push(`console error: ${message.text()}`);
    }
  });
}

async function openSignedIn(page, server, {token, kind}, path = '/') {
  const credentials = {token, kind: kind === 'kiosk' ? 'kiosk' : 'person'};
  await page.clock.setSystemTime(server.clock.now());
  // Any document of the origin gives access to its storage, without starting the app.
  await page.goto('/favicon.svg');
  await page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [STORAGE_KEYS.credentials, JSON.stringify(credentials)],
  );
  await page.goto(path);
  return page;
}

export const test = base.extend({
  /** Passed to startTestServer. A file that sets it gets a server of its own. */
  serverOptions: [{}, {scope: 'worker', option: true}],

  workerServer: [
    async ({serverOptions}, use) => {
      const server = await startTestServer({webDirectory: getBundleDirectory(), ...serverOptions});
      await use(server);
      await server.close();
    },
    {scope: 'worker'},
  ],

  async server({workerServer}, use) {
    workerServer.resetStandIns();
    await use(workerServer);
  },

  baseURL: ({server}, use) => use(server.url),

  /** Fails the test on a console error or a request to another origin in a watched context. */
  async watchForProblems({server}, use) {
    const problems = [];
    await use(context => watchContext(context, server.url, problems));
    expect(problems).toEqual([]);
  },

  async context({context, watchForProblems}, use) {
    watchForProblems(context);
    await use(context);
  },

  signIn: ({page, server}, use) => use((caller, path) => openSignedIn(page, server, caller, path)),

  async openPageAs({browser, server, watchForProblems}, use) {
    const contexts = [];
    await use(async (caller, path) => {
      const context = await browser.newContext();
      contexts.push(context);
      watchForProblems(context);
      return openSignedIn(await context.newPage(), server, caller, path);
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
