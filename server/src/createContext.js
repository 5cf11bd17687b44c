import {FEATURES} from './features/index.js';
import {assertAppSecretUnchanged} from './platform/assertAppSecretUnchanged.js';
import {createDatabase, runTransaction} from './platform/database/database.js';
import {createPool} from './platform/database/pool.js';
import {createEncryption} from './platform/encryption.js';
import {createJobQueue} from './platform/jobQueue.js';
import {createRateLimiter} from './platform/rateLimiter.js';
import {createRealtime} from './platform/realtime.js';

const POOL_SIZE = 12;

/** Builds the object that every service and job receives as its first argument. */
export async function createContext(adapters, {runsWorkers}) {
  const {config, logger, clock, mailer, faceEngine, idVerifier} = adapters;
  const pool = createPool(config.databaseUrl, logger, {max: POOL_SIZE});
  const encryption = createEncryption(config.appSecret);
  const database = createDatabase(pool);
  await assertAppSecretUnchanged(database, encryption);
  const realtime = createRealtime({databaseUrl: config.databaseUrl, logger});
  const definitions = FEATURES.flatMap(feature => feature.jobs ?? []);
  return {
    config,
    logger,
    clock,
    mailer,
    faceEngine,
    idVerifier,
    encryption,
    realtime,
    pool,
    features: FEATURES,
    database,
    transact: work => runTransaction(pool, work),
    rateLimiter: createRateLimiter(pool, encryption),
    jobs: await createJobQueue({pool, logger, definitions, runsWorkers}),
  };
}
