import {onTestFinished} from 'vitest';
import {startMailbox} from '../../dev/mailbox.js';
import {startServerProcess} from '../support/startServerProcess.js';
import {createTestDatabase} from '../support/testDatabase.js';

/** A database and a mailbox for production server processes. All end with the test. */
export async function startCluster() {
  const database = await createTestDatabase();
  const mailbox = await startMailbox();
  const servers = [];
  onTestFinished(async () => {
    await Promise.all(servers.map(server => server.close('SIGKILL')));
    await mailbox.close();
    await database.drop();
  });

  async function addServer(nodeArguments) {
    const environment = {FACE_WORKER_COUNT: '1', ALLOW_PRIVATE_WEBHOOKS: 'true'};
    const server = await startServerProcess({
      databaseUrl: database.url,
      mailbox,
      environment,
      nodeArguments,
    });
    servers.push(server);
    return server;
  }

  return {database, mailbox, addServer};
}
