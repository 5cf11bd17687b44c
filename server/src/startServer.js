import {once} from 'node:events';
import {createServer} from 'node:http';
import {createApp} from './createApp.js';
import {createContext} from './createContext.js';
import {findActor} from './features/auth/service.js';
import {acknowledgeNotification} from './features/notifications/service.js';
import {migrateDatabase} from './platform/database/migrate.js';

// Above the 60 s idle timeout of common load balancers, which would otherwise reuse a closed socket.
const KEEP_ALIVE_TIMEOUT_MS = 65000;
const REQUEST_TIMEOUT_MS = 120000;
const DRAIN_TIMEOUT_MS = 20000;
const DRAIN_POLL_INTERVAL_MS = 50;

async function drainRequests(httpServer, realtime) {
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), DRAIN_POLL_INTERVAL_MS);
  const timeout = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await realtime.close();
  clearInterval(idleTimer);
  clearTimeout(timeout);
}

/**
 * Migrates the database and listens. `adapters` is `{config, logger, clock, mailer, faceEngine,
 * idVerifier}`; the caller closes them after the server.
 */
export async function startServer(adapters, {webDirectory, runsWorkers = true} = {}) {
  const {config, logger} = adapters;
  await migrateDatabase(config.databaseUrl, logger);
  const context = await createContext(adapters, {runsWorkers});
  const httpServer = createServer(
    {keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, requestTimeout: REQUEST_TIMEOUT_MS},
    createApp(context, {webDirectory}),
  );
  context.realtime.attach(httpServer, {
    findActor: token => findActor(context, token),
    acknowledgeNotification: (personId, id) => acknowledgeNotification(context, personId, id),
  });
  if (runsWorkers) await context.jobs.startWorkers(context);
  await once(httpServer.listen(config.port, config.host), 'listening');

  async function close() {
    await Promise.all([drainRequests(httpServer, context.realtime), context.jobs.close()]);
    await context.pool.end();
  }

  return {context, httpServer, port: httpServer.address().port, close};
}
