import PgBoss from 'pg-boss';
import {runTransaction} from './database/database.js';

const BATCH_SIZE = 50;
const POLLING_INTERVAL_SECONDS = 1;
const SCHEDULED_POLLING_INTERVAL_SECONDS = 5;
const STOP_TIMEOUT_MS = 15000;
// The delay doubles from 5 s, so 15 retries span two to four days. A job whose process died is
// retried after expireInSeconds.
const RETRY_OPTIONS = {retryLimit: 15, retryDelay: 5, retryBackoff: true, expireInSeconds: 180};
export const MAX_JOB_ATTEMPTS = RETRY_OPTIONS.retryLimit + 1;
// A failed scheduled job is not retried, because its next run covers the same rows.
const SCHEDULED_OPTIONS = {policy: 'stately', retryLimit: 0, expireInSeconds: 600};

// Creating a queue adds a table partition. Two processes that do so at once deadlock.
function startWithQueues(pool, boss, definitions) {
  return runTransaction(pool, async db => {
    await db.execute(`SELECT pg_advisory_xact_lock(hashtext('portico job queues'))`);
    await boss.start();
    for (const {name, cron} of definitions) {
      await boss.createQueue(name, cron ? SCHEDULED_OPTIONS : RETRY_OPTIONS);
    }
  });
}

/**
 * A job definition is `{name, cron?, run(context, data)}`. Handlers can run more than once for one
 * job. Job data holds row ids only: it outlives the deletion of a person.
 */
export async function createJobQueue({pool, logger, definitions, runsWorkers}) {
  const boss = new PgBoss({
    db: {executeSql: (sql, values) => pool.query(sql, values)},
    supervise: runsWorkers,
    schedule: runsWorkers,
  });
  boss.on('error', error => logger.error({err: error}, 'job queue error'));
  await startWithQueues(pool, boss, definitions);

  /** Enqueues one job per element of dataList, atomically with the transaction. */
  async function enqueue(transaction, name, dataList, {delaySeconds = 0} = {}) {
    if (dataList.length === 0) return;
    const jobs = dataList.map(data => ({name, data, startAfter: String(delaySeconds)}));
    await boss.insert(jobs, {db: {executeSql: transaction.execute}});
  }

  async function runJob(context, definition, job) {
    try {
      await definition.run(context, job.data);
    } catch (error) {
      logger.warn({err: error, job: definition.name}, 'job failed');
      // The message is not stored, because an SMTP error quotes the recipient.
      await boss.fail(definition.name, job.id, {code: error.code});
    }
  }

  async function startWorkers(context) {
    for (const definition of definitions) {
      if (definition.cron) await boss.schedule(definition.name, definition.cron);
      const pollingIntervalSeconds = definition.cron
        ? SCHEDULED_POLLING_INTERVAL_SECONDS
        : POLLING_INTERVAL_SECONDS;
      await boss.work(definition.name, {batchSize: BATCH_SIZE, pollingIntervalSeconds}, jobs =>
        Promise.all(jobs.map(job => runJob(context, definition, job))),
      );
    }
  }

  return {enqueue, startWorkers, close: () => boss.stop({timeout: STOP_TIMEOUT_MS})};
}
