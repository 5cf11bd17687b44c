import './disableOnnxTelemetry.js';
// sharp must load on the main thread first, or its shared libraries unload when a worker exits.
import 'sharp';
import {availableParallelism} from 'node:os';
import {ApiError} from '@portico/domain/errors';
import {Piscina} from 'piscina';

const MAX_DEFAULT_WORKER_COUNT = 4;
// A full queue takes about 5 s to drain, well inside the clients' 15 s timeout.
const DEFAULT_QUEUE_LENGTH_PER_WORKER = 50;
const RETRY_AFTER_SECONDS = 3;

/** Leaves one core to the event loop. */
function getDefaultWorkerCount() {
  return Math.min(Math.max(availableParallelism() - 1, 1), MAX_DEFAULT_WORKER_COUNT);
}

/** Starts the workers and resolves once they have loaded the models. Piscina replaces a failed one. */
export async function createFaceWorkerPool({
  workerCount = getDefaultWorkerCount(),
  maxQueueLength = workerCount * DEFAULT_QUEUE_LENGTH_PER_WORKER,
  workerUrl = new URL('./faceWorker.js', import.meta.url),
} = {}) {
  const pool = new Piscina({
    filename: workerUrl.href,
    name: 'runTask',
    minThreads: workerCount,
    maxThreads: workerCount,
  });
  // Emitted when an idle worker fails. Without a listener it would end the process.
  pool.on('error', error => process.emitWarning(error));
  const pendingTasks = new Set();
  let closePromise = null;

  async function runTask(taskName, input) {
    if (closePromise || pendingTasks.size >= workerCount + maxQueueLength) {
      const reason = closePromise ? 'is closed' : `reached maxQueueLength ${maxQueueLength}`;
      throw new ApiError('SERVER_BUSY', `face worker pool ${reason}`, {
        retryAfterSeconds: RETRY_AFTER_SECONDS,
      });
    }
    const task = pool.run({taskName, input});
    pendingTasks.add(task);
    const {output, apiError} = await task.finally(() => pendingTasks.delete(task));
    if (apiError) {
      throw new ApiError(apiError.code, apiError.message, apiError.details);
    }
    return output;
  }

  // Terminating a worker during inference aborts the process, so every task settles first.
  function close() {
    closePromise ??= Promise.allSettled(pendingTasks).then(() => pool.close());
    return closePromise;
  }

  try {
    await Promise.all(Array.from({length: workerCount}, () => runTask('confirmReady')));
  } catch (error) {
    await close();
    throw error;
  }
  return {runTask, close};
}
