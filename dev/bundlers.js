import {spawn} from 'node:child_process';
import {fileURLToPath} from 'node:url';
import {createServer} from 'vite';

const resolvePath = relativePath => fileURLToPath(new URL(relativePath, import.meta.url));

export async function startVite({host, port, apiUrl}) {
  const vite = await createServer({
    configFile: resolvePath('../web/vite.config.js'),
    clearScreen: false,
    server: {host, port, strictPort: true, proxy: {'/api': {target: apiUrl, ws: true}}},
  });
  return vite.listen();
}

export function startMetro({host, port}) {
  const cliPath = resolvePath('../node_modules/react-native/cli.js');
  const metro = spawn(
    process.execPath,
    [cliPath, 'start', '--host', host, '--port', String(port), '--no-interactive'],
    {cwd: resolvePath('../mobile'), stdio: ['ignore', 'ignore', 'inherit']},
  );
  process.on('exit', () => metro.kill());
}
