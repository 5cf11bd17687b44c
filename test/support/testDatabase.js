import {randomUUID} from 'node:crypto';
import {getDatabaseUrl, withDatabaseServer} from '../../dev/databaseServer.js';

/** Creates an empty, throwaway database on the DATABASE_URL server. */
export async function createTestDatabase() {
  const name = `portico_test_${randomUUID().replaceAll('-', '')}`;
  await withDatabaseServer(client =>
    client.query(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`),
  );
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => withDatabaseServer(client => client.query(`DROP DATABASE ${name} WITH (FORCE)`)),
  };
}
