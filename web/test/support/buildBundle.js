import {execFileSync} from 'node:child_process';
import {rm} from 'node:fs/promises';
import path from 'node:path';

const WEB_DIRECTORY = path.join(import.meta.dirname, '../..');

export const getBundleDirectory = () => path.join(process.env.WEB_TEST_DIRECTORY, 'bundle');

/** Playwright's global setup: builds the production bundle and returns its clean-up. */
export default function buildBundle() {
  const outputDirectory = getBundleDirectory();
  const viteArguments = ['--outDir', outputDirectory, '--emptyOutDir', '--logLevel', 'error'];
  execFileSync('npm', ['run', '--silent', 'build', '--', ...viteArguments], {
    cwd: WEB_DIRECTORY,
    stdio: 'inherit',
  });
  return () => rm(outputDirectory, {recursive: true});
}
