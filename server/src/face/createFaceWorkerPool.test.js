import {expect, onTestFinished, test} from 'vitest';
import {createFaceWorkerPool} from './createFaceWorkerPool.js';

const FAULTY_WORKER_URL = new URL('../../../test/faces/faultyFaceWorker.js', import.meta.url);

async function createPool() {
  const pool = await createFaceWorkerPool({
    workerCount: 1,
    maxQueueLength: 1,
    workerUrl: FAULTY_WORKER_URL,
  });
  onTestFinished(() => pool.close());
  return pool;
}

function fillQueue(pool) {
  return Promise.all([pool.runTask('echo', 'first'), pool.runTask('echo', 'second')]);
}

test('rejects with SERVER_BUSY before any queued task finishes when the queue is full', async () => {
  const pool = await createPool();

  const firstSettled = Promise.race([fillQueue(pool), pool.runTask('echo', 'third')]);

  await expect(firstSettled).rejects.toMatchObject({
    code: 'SERVER_BUSY',
    details: {retryAfterSeconds: 3},
  });
});

test('accepts tasks again once the queue has drained', async () => {
  const pool = await createPool();
  await fillQueue(pool);

  expect(await pool.runTask('echo', 'third')).toBe('third');
});

test('replaces a worker that exits, failing only its own task', async () => {
  const pool = await createPool();

  const results = await Promise.allSettled([pool.runTask('exit'), pool.runTask('echo', 'queued')]);

  expect(results).toMatchObject([{status: 'rejected'}, {value: 'queued'}]);
});

test('finishes queued tasks on close', async () => {
  const pool = await createPool();
  const outputs = fillQueue(pool);

  await pool.close();

  expect(await outputs).toEqual(['first', 'second']);
});

test('rejects with SERVER_BUSY after close', async () => {
  const pool = await createPool();
  await pool.close();

  await expect(pool.runTask('echo')).rejects.toMatchObject({code: 'SERVER_BUSY'});
});

test('fails to start when the worker cannot load', async () => {
  const workerUrl = new URL('./missingWorker.js', import.meta.url);

  await expect(createFaceWorkerPool({workerCount: 1, workerUrl})).rejects.toThrow('missingWorker');
});

test('disables the telemetry of ONNX Runtime', () => {
  expect(process.env.ORT_DISABLE_TELEMETRY).toBe('1');
});
