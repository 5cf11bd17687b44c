import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10000;
const {DATE, INT8, NUMERIC} = pg.types.builtins;

// pg would parse a date as local midnight, which shifts with the server's time zone.
pg.types.setTypeParser(DATE, value => value);
pg.types.setTypeParser(INT8, Number);
pg.types.setTypeParser(NUMERIC, Number);

export function createPool(databaseUrl, logger, {max}) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    application_name: 'portico',
    max,
  });
  // A lost connection emits 'error' on the client, and on the pool too if the client is idle.
  // Without a listener on both, the event ends the process.
  pool.on('connect', client => {
    client.on('error', error => logger.warn({err: error}, 'database connection lost'));
  });
  pool.on('error', () => {});
  return pool;
}
