import pg from 'pg';

export const DATABASE_SERVER_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/postgres';

/** The URL of another database on the DATABASE_URL server. */
export function getDatabaseUrl(databaseName) {
  const url = new URL(DATABASE_SERVER_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function withDatabase(databaseUrl, work) {
  const client = new pg.Client({connectionString: databaseUrl});
  await client.connect();
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

export function withDatabaseServer(work) {
  return withDatabase(DATABASE_SERVER_URL, work);
}

export async function hasDatabase(client, databaseName) {
  const {rowCount} = await client.query('SELECT FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  return rowCount > 0;
}
