import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import path from 'node:path';

const [dataDirectory] = process.argv.slice(2);
if (!dataDirectory || !existsSync(path.join(dataDirectory, 'liveness/manifest.csv'))) {
  console.error(
    'usage: npm run test:real-faces -- DIRECTORY, where DIRECTORY holds liveness/manifest.csv',
  );
  process.exit(2);
}

function runOrExit(command, commandArguments) {
  const env = {...process.env, EVALUATION_DATA_DIRECTORY: path.resolve(dataDirectory)};
  const {status} = spawnSync(command, commandArguments, {env, stdio: 'inherit'});
  if (status !== 0) process.exit(status ?? 1);
}

// The production server serves web/dist.
runOrExit('npm', ['run', '--silent', 'build', '--workspace', 'web', '--', '--logLevel', 'error']);
runOrExit('playwright', [
  'test',
  '--config',
  path.join(import.meta.dirname, 'playwright.config.js'),
]);
