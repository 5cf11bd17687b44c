import {SOCKET_EVENTS} from '@portico/domain/realtime';
import {expect, test} from 'vitest';
import {withDatabase} from '../../dev/databaseServer.js';
import {createEmail, createEmployee, createOrganisation, signInAs} from '../factories/accounts.js';
import {connectTestSocket, waitForEvent} from '../support/testSocket.js';
import {startCluster} from './startCluster.js';

// pg-boss looks for due schedules every 30 s, and the most frequent one fires each minute.
const SCHEDULE_TIMEOUT_MS = 110000;

async function startTwoServers() {
  const cluster = await startCluster();
  const [first, second] = await Promise.all([cluster.addServer(), cluster.addServer()]);
  return {cluster, first, second};
}

test("accepts one server's session on the other", async () => {
  const {first, second} = await startTwoServers();

  const {id, token} = await signInAs(first);

  expect((await second.createClient(token).get('/me')).body.id).toBe(id);
});

test('shares a rate limit between servers', async () => {
  const {first, second} = await startTwoServers();
  const email = createEmail();

  const responses = await Promise.all(
    [first, second, first, second, first, second].map(server =>
      server.createClient().post('/auth/code', {email}),
    ),
  );

  expect(responses.map(response => response.status).sort()).toEqual([204, 204, 204, 204, 204, 429]);
});

test('relays a notification to a socket on the other server', async () => {
  const {first, second} = await startTwoServers();
  const organisation = await createOrganisation(first);
  const employee = await createEmployee(first, organisation);
  const socket = await connectTestSocket(second, organisation.admin.token);
  const delivery = waitForEvent(socket, SOCKET_EVENTS.notification);

  await employee.api.post('/me/deletion-request');

  expect(await delivery).toMatchObject({kind: 'deletionRequested'});
});

test("disconnects a deactivated employee's socket on the other server", async () => {
  const {first, second} = await startTwoServers();
  const organisation = await createOrganisation(first);
  const employee = await createEmployee(first, organisation);
  const disconnection = waitForEvent(await connectTestSocket(second, employee.token), 'disconnect');

  await organisation.admin.api.post(`/employees/${employee.id}/deactivate`);

  expect(await disconnection).toBe('io server disconnect');
});

test(
  'runs a scheduled job once for each time that it is due',
  async () => {
    const {cluster} = await startTwoServers();
    async function countRunsPerJobAndMinute() {
      const {rows} = await withDatabase(cluster.database.url, client =>
        client.query(
          `SELECT count(*)::integer FROM pgboss.job JOIN pgboss.schedule USING (name)
         GROUP BY name, date_trunc('minute', job.created_on)
         HAVING bool_and(state = 'completed')`,
        ),
      );
      return rows.map(row => row.count);
    }

    await expect
      .poll(countRunsPerJobAndMinute, {timeout: SCHEDULE_TIMEOUT_MS, interval: 1000})
      .not.toEqual([]);

    expect(new Set(await countRunsPerJobAndMinute())).toEqual(new Set([1]));
  },
  2 * SCHEDULE_TIMEOUT_MS,
);
