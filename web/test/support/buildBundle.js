import {execFile} from 'node:child_process';
import {rm} from 'node:fs/promises';
import path from 'node:path';
import {setTimeout} from 'node:timers/promises';
import {promisify} from 'node:util';

const WEB_DIRECTORY = path.join(import.meta.dirname, '../..');
const BUILD_LOCK_MESSAGE = 'Found another Vite build process';
const BUILD_LOCK_TIMEOUT_MS = 600000;
const RETRY_DELAY_MS = 5000;

export const getBundleDirectory = () => path.join(process.env.WEB_TEST_DIRECTORY, 'bundle');

/** Vite runs one build of a project at a time, so this waits for any other to finish. */
async function runBuild(viteArguments, deadline = Date.now() + BUILD_LOCK_TIMEOUT_MS) {
  try {
    await promisify(execFile)('npm', ['run', 'build', '--', ...viteArguments], {
      cwd: WEB_DIRECTORY,
    });
  } catch (error) {
    if (!error.message.includes(BUILD_LOCK_MESSAGE) || Date.now() > deadline) throw error;
    await setTimeout(RETRY_DELAY_MS);
    await runBuild(viteArguments, deadline);
  }
}

/** Playwright's global setup: builds the production bundle and returns its clean-up. */
export default async function buildBundle() {
  const outputDirectory = getBundleDirectory();
  await runBuild(['--outDir', outputDirectory, '--emptyOutDir', '--logLevel', 'error']);
  return () => rm(outputDirectory, {recursive: true});
}
