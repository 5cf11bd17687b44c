import {execFileSync} from 'node:child_process';
import {expect, onTestFinished, test} from 'vitest';
import {createFaceEngine} from '../../server/src/face/index.js';
import {createFaceFrames} from '../faces/createFaceFrames.js';
import {createOrganisation} from '../factories/accounts.js';
import {markAttendance} from '../factories/attendance.js';
import {enrolFace} from '../factories/face.js';
import {getErrorOutcome} from '../support/apiClient.js';
import {startTestServer} from '../support/startTestServer.js';
import {startCluster} from './startCluster.js';

const MAX_DUMP_BYTES = 64 * 1024 * 1024;

async function createEnrolledAdmin(server) {
  const {admin} = await createOrganisation(server);
  return enrolFace(admin, {frames: await createFaceFrames('alice')});
}

/** Makes every capture first, so that the requests start together. */
async function markAtOnce(callers, faceName) {
  const captures = await Promise.all(callers.map(() => createFaceFrames(faceName)));
  return Promise.all(
    callers.map((caller, index) => markAttendance(caller, {frames: captures[index]})),
  );
}

test('matches an enrolled face after pg_dump is restored into an empty database', async () => {
  const original = await startCluster();
  const {token} = await createEnrolledAdmin(await original.addServer());
  const restored = await startCluster();

  const dump = execFileSync('pg_dump', ['--format=custom', original.database.url], {
    maxBuffer: MAX_DUMP_BYTES,
  });
  execFileSync('pg_restore', ['--exit-on-error', '--dbname', restored.database.url], {input: dump});

  const api = (await restored.addServer()).createClient(token);
  const [response] = await markAtOnce([{api}], 'alice');
  expect(response.body).toMatchObject({punch: {type: 'in'}});
});

test('locks a face after exactly 5 failures spread over two servers', async () => {
  const {addServer} = await startCluster();
  const servers = await Promise.all([addServer(), addServer()]);
  const {token} = await createEnrolledAdmin(servers[0]);
  const callers = Array.from({length: 8}, (_, index) => ({
    api: servers[index % 2].createClient(token),
  }));

  const responses = await markAtOnce(callers, 'bob');

  expect(responses.map(({status}) => status).sort()).toEqual([
    422, 422, 422, 422, 422, 423, 423, 423,
  ]);
});

test('returns 503 with Retry-After while the face queue is full', async () => {
  const faceEngine = await createFaceEngine({workerCount: 1, maxQueueLength: 0});
  const server = await startTestServer({faceEngine});
  onTestFinished(() => Promise.all([server.close(), faceEngine.close()]));
  const admin = await createEnrolledAdmin(server);

  const responses = await markAtOnce(Array(8).fill(admin), 'alice');

  const refusal = responses.find(({headers}) => headers['retry-after']);
  expect(getErrorOutcome(refusal)).toEqual([503, 'SERVER_BUSY']);
});
