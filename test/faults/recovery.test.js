import {setTimeout as sleep} from 'node:timers/promises';
import {SOCKET_EVENTS} from '@portico/domain/realtime';
import {expect, onTestFinished, test} from 'vitest';
import {withDatabase, withDatabaseServer} from '../../dev/databaseServer.js';
import {startMailbox} from '../../dev/mailbox.js';
import {createEmployee, createOrganisation, SITE_LOCATION} from '../factories/accounts.js';
import {connectTestSocket} from '../support/testSocket.js';
import {startCluster} from './startCluster.js';

const WRITER_COUNT = 8;
const WRITES_PER_WRITER = 20;
const MAX_ATTEMPTS = 100;
const RETRY_DELAY_MS = 100;

/** Retries as a client does: with the same Idempotency-Key, on the next server. */
async function postActivityUntilAcknowledged(clients, title) {
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt += 1) {
    const response = await clients[attempt % clients.length]
      .post('/activities', {title, ...SITE_LOCATION, accuracyM: 10}, {'Idempotency-Key': title})
      .catch(() => null);
    if (response?.status === 200) return;
    await sleep(RETRY_DELAY_MS);
  }
  throw new Error(`activity ${title} was not acknowledged in ${MAX_ATTEMPTS} attempts`);
}

/** Calls injectFault while writes are in flight, and returns the acknowledged titles. */
async function writeActivitiesDuringFault(clients, injectFault) {
  const titles = [];
  async function runWriter(_, writerIndex) {
    for (let index = 0; index < WRITES_PER_WRITER; index += 1) {
      const title = `activity-${writerIndex}-${index}`;
      await postActivityUntilAcknowledged(clients, title);
      titles.push(title);
      if (titles.length === (WRITER_COUNT * WRITES_PER_WRITER) / 2) await injectFault();
    }
  }
  await Promise.all(Array.from({length: WRITER_COUNT}, runWriter));
  return titles.sort();
}

async function listStoredTitles(database) {
  const {rows} = await withDatabase(database.url, client =>
    client.query('SELECT title FROM activities'),
  );
  return rows.map(row => row.title).sort();
}

function terminateConnections(database) {
  return withDatabaseServer(client =>
    client.query('SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1', [
      database.name,
    ]),
  );
}

test('stores each acknowledged write once when a server is killed under load', async () => {
  const {database, addServer} = await startCluster();
  const servers = await Promise.all([addServer(), addServer()]);
  const {admin} = await createOrganisation(servers[0]);
  const clients = servers.map(server => server.createClient(admin.token));

  const titles = await writeActivitiesDuringFault(clients, () => servers[0].close('SIGKILL'));

  expect(await listStoredTitles(database)).toEqual(titles);
});

test('stores each acknowledged write once when database connections are cut under load', async () => {
  const {database, addServer} = await startCluster();
  const {admin} = await createOrganisation(await addServer());

  const titles = await writeActivitiesDuringFault([admin.api], () =>
    terminateConnections(database),
  );

  expect(await listStoredTitles(database)).toEqual(titles);
});

test('relays socket events again after database connections are cut', async () => {
  const {database, addServer} = await startCluster();
  const [first, second] = await Promise.all([addServer(), addServer()]);
  const {admin} = await createOrganisation(first);
  const socket = await connectTestSocket(second, admin.token);
  const receivedTopics = [];
  socket.on(SOCKET_EVENTS.dataChanged, topics => receivedTopics.push(...topics));
  async function publishAndListTopics() {
    await admin.api.post('/notifications/read-all');
    return receivedTopics;
  }

  await terminateConnections(database);

  await expect.poll(publishAndListTopics).toContain('Notifications');
});

test('emails a notification that was made while SMTP was down once it returns', async () => {
  const {database, mailbox, addServer} = await startCluster();
  const server = await addServer();
  const organisation = await createOrganisation(server);
  const employee = await createEmployee(server, organisation);
  async function countJobsAwaitingRetry() {
    const sql = `SELECT FROM pgboss.job WHERE name = 'send-notification-email' AND state = 'retry'`;
    return (await withDatabase(database.url, client => client.query(sql))).rowCount;
  }
  await mailbox.close();
  await employee.api.post('/me/deletion-request');
  await expect.poll(countJobsAwaitingRetry).toBe(1);

  const restartedMailbox = await startMailbox({port: mailbox.port});
  onTestFinished(restartedMailbox.close);

  await expect
    .poll(() => restartedMailbox.listMessagesTo(organisation.admin.email))
    .toMatchObject([{subject: 'Arjun Rao asked for their data to be deleted'}]);
});

test('finishes a request in progress and exits with 0 on SIGTERM', async () => {
  const {database, addServer} = await startCluster();
  const server = await addServer();
  const {admin, site} = await createOrganisation(server);
  const isListening = () => fetch(server.url).then(Boolean, () => false);

  const [response, exitCode] = await withDatabase(database.url, async client => {
    const blockedSql = `SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))`;
    await client.query('BEGIN; LOCK sites');
    const responsePromise = admin.api.put(`/sites/${site.id}`, site);
    await expect
      .poll(
        async () => (await client.query(`${blockedSql} AND mode = 'RowExclusiveLock'`)).rowCount,
      )
      .toBe(1);
    const exitPromise = server.close('SIGTERM');
    await expect.poll(isListening).toBe(false);
    await client.query('COMMIT');
    return Promise.all([responsePromise, exitPromise]);
  });

  expect({status: response.status, exitCode}).toEqual({status: 200, exitCode: 0});
});
