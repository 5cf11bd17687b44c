import '../face/disableOnnxTelemetry.js';
import {ApiError} from '@portico/domain/errors';
import {Piscina} from 'piscina';

const RETRY_AFTER_SECONDS = 10;

/**
 * Runs OCR in one worker thread that starts with the first scan and exits after idleTimeoutMs.
 * A check takes seconds, so with more than maxPendingCount a client would time out first.
 */
export function createScanReader({idleTimeoutMs = 60_000, maxPendingCount = 6} = {}) {
  const pool = new Piscina({
    filename: new URL('./scanWorker.js', import.meta.url).href,
    name: 'readScans',
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: idleTimeoutMs,
  });
  const pendingTasks = new Set();

  /** Returns readPageText's result and `uprightImage` for each image that shows text. */
  async function readPages(images) {
    if (pendingTasks.size >= maxPendingCount) {
      throw new ApiError(
        'SERVER_BUSY',
        `The ID queue holds its limit of ${maxPendingCount} checks`,
        {
          retryAfterSeconds: RETRY_AFTER_SECONDS,
        },
      );
    }
    const task = pool.run(images);
    pendingTasks.add(task);
    const {pages, error} = await task.finally(() => pendingTasks.delete(task));
    if (error) throw new ApiError(error.code, error.message, error.details);
    return pages.map(page => ({...page, uprightImage: Buffer.from(page.uprightImage)}));
  }

  async function close() {
    // Terminating a thread during inference aborts the process.
    await Promise.allSettled(pendingTasks);
    await pool.close();
  }

  return {readPages, close, getWorkerCount: () => pool.threads.length};
}
