import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';
import {extractSignInCode} from '../../dev/mailbox.js';
import {createApiClient} from './apiClient.js';
import {createHttpTransport} from './httpTransport.js';
import {buildTestEnvironment} from './testEnvironment.js';

const MAIN_PATH = fileURLToPath(new URL('../../server/src/main.js', import.meta.url));
const ERROR_LOG_LEVEL = 50;

/** Runs the production entry point as a child process, with its real adapters and clock. */
export async function startServerProcess({databaseUrl, mailbox, environment, nodeArguments = []}) {
  const child = spawn(process.execPath, [...nodeArguments, MAIN_PATH], {
    env: buildTestEnvironment(databaseUrl, {SMTP_URL: mailbox.smtpUrl, ...environment}),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitPromise = once(child, 'exit');
  const errorLogEntries = [];
  const port = await new Promise((resolve, reject) => {
    createInterface({input: child.stdout}).on('line', line => {
      const entry = JSON.parse(line);
      if (entry.msg === 'listening') resolve(entry.port);
      if (entry.level >= ERROR_LOG_LEVEL) errorLogEntries.push(entry);
    });
    exitPromise.then(([exitCode]) => reject(new Error(`server exited with code ${exitCode}`)));
  });
  const url = `http://127.0.0.1:${port}`;

  return {
    url,
    pid: child.pid,
    errorLogEntries,
    clock: {now: () => new Date()},
    createClient: token => createApiClient(createHttpTransport(url), token),
    readSignInCode: email => extractSignInCode(mailbox.listMessagesTo(email)),
    /** Resolves with the exit code, which is null if the signal ended the process. */
    async close(signal = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await exitPromise;
      return exitCode;
    },
  };
}
