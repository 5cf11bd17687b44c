import {extractSignInCode} from '../../dev/mailbox.js';
import {createFakeIdVerifier} from '../../dev/standIns/fakeIdVerifier.js';
import {createFixtureFaceEngine} from '../../dev/standIns/fixtureFaceEngine.js';
import {createLogger} from '../../server/src/platform/logger.js';
import {startServer} from '../../server/src/startServer.js';
import {createApiClient} from './apiClient.js';
import {createHttpTransport} from './httpTransport.js';
import {runJob, runQueuedJobs} from './jobRunner.js';
import {createMemoryMailer} from './memoryMailer.js';
import {createTestClock, INITIAL_TEST_TIME} from './testClock.js';

const ERROR_LOG_LEVEL = 50;

function createCapturingLogger(logLines) {
  return createLogger('info', {
    write(line) {
      logLines.push(line);
      const {level, err, msg} = JSON.parse(line);
      if (level >= ERROR_LOG_LEVEL) console.error(err?.stack ?? msg);
    },
  });
}

/**
 * Starts the real server in this process, with stand-ins for the clock,
 * mail, face engine and ID verifier. Jobs run only when the test runs them.
 */
export async function startServerWithStandIns({config, webDirectory, ...adapterOverrides}) {
  const logLines = [];
  const adapters = {
    config,
    logger: createCapturingLogger(logLines),
    clock: createTestClock(),
    mailer: createMemoryMailer(),
    faceEngine: createFixtureFaceEngine(),
    idVerifier: createFakeIdVerifier(),
    ...adapterOverrides,
  };
  const {context, port, close} = await startServer(adapters, {webDirectory, runsWorkers: false});
  const url = `http://127.0.0.1:${port}`;
  context.config.publicUrl = url;

  return {
    ...adapters,
    url,
    context,
    logLines,
    database: context.database,
    createClient: token => createApiClient(createHttpTransport(url), token),
    readSignInCode: email => extractSignInCode(adapters.mailer.listMessagesTo(email)),
    runQueuedJobs: () => runQueuedJobs(context),
    runScheduledJob: name => runJob(context, {name}),
    resetStandIns() {
      adapters.clock.setTime(INITIAL_TEST_TIME);
      adapters.faceEngine.reset?.();
      adapters.idVerifier.reset?.();
    },
    close,
  };
}
