import {ConfigError} from './config.js';

/** Serving with another secret would leave data under two keys, of which only one can be in use. */
export async function assertAppSecretUnchanged(database, encryption) {
  const fingerprint = encryption.computeHmac('app-secret-fingerprint', '');
  await database.execute(
    'INSERT INTO app_secret_fingerprint (fingerprint) VALUES ($1) ON CONFLICT DO NOTHING',
    [fingerprint],
  );
  const storedRow = await database.queryRow('SELECT fingerprint FROM app_secret_fingerprint');
  if (!storedRow.fingerprint.equals(fingerprint)) {
    throw new ConfigError('APP_SECRET must be the one that this database was first started with');
  }
}
