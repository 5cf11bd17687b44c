import {isAdmin} from '@portico/domain/accounts';
import {SOCKET_EVENTS, SOCKET_PATH} from '@portico/domain/realtime';
import {createAdapter} from '@socket.io/postgres-adapter';
import {Server} from 'socket.io';
import {createPool} from './database/pool.js';

const ADAPTER_POOL_SIZE = 3;
const MAX_MESSAGE_BYTES = 4096;
// Coalesces a burst of check-ins into one event per organisation.
const ADMIN_BATCH_INTERVAL_MS = 500;

const getPersonRoom = personId => `person:${personId}`;
const getSessionRoom = sessionId => `session:${sessionId}`;
const getAdminRoom = orgId => `admins:${orgId}`;

// The adapter never releases a LISTEN connection that the database has closed.
function releaseClosedClients(pool) {
  const acquiredClients = new Set();
  pool.on('acquire', client => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', client => {
    client.on('end', () => setImmediate(() => acquiredClients.has(client) && client.release(true)));
  });
}

/** Socket events, relayed between server processes through PostgreSQL. */
export function createRealtime({databaseUrl, logger}) {
  const pool = createPool(databaseUrl, logger, {max: ADAPTER_POOL_SIZE});
  releaseClosedClients(pool);
  const logError = error => logger.warn({err: error}, 'socket error');
  const io = new Server({
    path: SOCKET_PATH,
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    adapter: createAdapter(pool, {errorHandler: logError}),
  });
  const pendingTopicsByOrgId = new Map();

  function attach(httpServer, {findActor, acknowledgeNotification}) {
    io.use(async (socket, next) => {
      try {
        socket.data.actor = await findActor(String(socket.handshake.auth.token));
        next(socket.data.actor ? undefined : new Error('UNAUTHENTICATED'));
      } catch (error) {
        logError(error);
        // A client reconnects after a closed transport, but not after a middleware error.
        socket.conn.close();
      }
    });
    io.on('connection', socket => {
      const {actor} = socket.data;
      socket.join([getPersonRoom(actor.id), getSessionRoom(actor.sessionId)]);
      if (isAdmin(actor)) socket.join(getAdminRoom(actor.orgId));
      socket.on(SOCKET_EVENTS.notificationAck, notificationId =>
        acknowledgeNotification(actor.id, notificationId).catch(logError),
      );
    });
    io.attach(httpServer);
  }

  function emitToPeople(personIds, event, payload) {
    // An empty room list would broadcast to every socket.
    if (personIds.length > 0) io.to(personIds.map(getPersonRoom)).emit(event, payload);
  }

  function flushAdminTopics() {
    for (const [orgId, topics] of pendingTopicsByOrgId) {
      io.to(getAdminRoom(orgId)).emit(SOCKET_EVENTS.dataChanged, [...topics]);
    }
    pendingTopicsByOrgId.clear();
  }
  const flushTimer = setInterval(flushAdminTopics, ADMIN_BATCH_INTERVAL_MS).unref();

  /** After the commit, tells personIds and the admins of orgId that the topics' data is stale. */
  function publishChange(transaction, {topics, personIds = [], orgId}) {
    transaction.afterCommit(() => {
      emitToPeople(personIds.filter(Boolean), SOCKET_EVENTS.dataChanged, topics);
      if (!orgId) return;
      const pendingTopics = pendingTopicsByOrgId.get(orgId) ?? [];
      pendingTopicsByOrgId.set(orgId, new Set([...pendingTopics, ...topics]));
    });
  }

  function updateAdminRoom(person) {
    const sockets = io.in(getPersonRoom(person.id));
    if (isAdmin(person)) sockets.socketsJoin(getAdminRoom(person.orgId));
    else sockets.socketsLeave(getAdminRoom(person.orgId));
  }

  /** Closes the sockets and the HTTP server, and waits for requests in progress. */
  async function close() {
    clearInterval(flushTimer);
    await io.close();
    await pool.end();
  }

  return {
    attach,
    emitToPeople,
    publishChange,
    updateAdminRoom,
    disconnectPerson: personId => io.in(getPersonRoom(personId)).disconnectSockets(true),
    disconnectSession: sessionId => io.in(getSessionRoom(sessionId)).disconnectSockets(true),
    close,
  };
}
