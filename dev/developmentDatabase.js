import {getDatabaseUrl, hasDatabase, withDatabaseServer} from './databaseServer.js';

const DATABASE_NAME = 'portico_dev';
// Seeding happens under another name, so that an interrupted seed is never taken for a whole one.
const SEED_DATABASE_NAME = 'portico_dev_seed';

export class DatabaseUnavailableError extends Error {}

async function assertServerReachable() {
  try {
    await withDatabaseServer(client => client.query('SELECT 1'));
  } catch (error) {
    throw new DatabaseUnavailableError(
      `Cannot connect to PostgreSQL (${error.message || error.code}): set DATABASE_URL, for example to postgres://user:password@127.0.0.1:5432/postgres`,
    );
  }
}

/** Returns the development database's URL. If it is missing, `seedDatabase(url)` fills a new one. */
export async function prepareDevelopmentDatabase({shouldReset, seedDatabase}) {
  await assertServerReachable();
  await withDatabaseServer(async client => {
    if (shouldReset) await client.query(`DROP DATABASE IF EXISTS ${DATABASE_NAME} WITH (FORCE)`);
    if (await hasDatabase(client, DATABASE_NAME)) return;
    await client.query(`DROP DATABASE IF EXISTS ${SEED_DATABASE_NAME} WITH (FORCE)`);
    await client.query(`CREATE DATABASE ${SEED_DATABASE_NAME} TEMPLATE template0 ENCODING 'UTF8'`);
    await seedDatabase(getDatabaseUrl(SEED_DATABASE_NAME));
    await client.query(`ALTER DATABASE ${SEED_DATABASE_NAME} RENAME TO ${DATABASE_NAME}`);
  });
  return getDatabaseUrl(DATABASE_NAME);
}
