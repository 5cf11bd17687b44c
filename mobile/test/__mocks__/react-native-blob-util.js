import {deviceState} from '../deviceState.js';

// deviceState.files maps a path to its content; a directory's content is null.

function createError(code, path) {
  return Object.assign(new Error(`${code}: ${path}`), {code});
}

const fs = {
  dirs: {CacheDir: '/cache', DocumentDir: '/documents'},
  exists: async path => deviceState.files.has(path),
  async mkdir(path) {
    if (deviceState.files.has(path)) throw createError('EEXIST', path);
    deviceState.files.set(path, null);
  },
  async readFile(path) {
    if (!deviceState.files.has(path)) throw createError('ENOENT', path);
    return deviceState.files.get(path);
  },
  async cp(sourcePath, destinationPath) {
    deviceState.files.set(destinationPath, await fs.readFile(sourcePath));
  },
  async unlink(path) {
    for (const existingPath of deviceState.files.keys()) {
      if (existingPath === path || existingPath.startsWith(`${path}/`))
        deviceState.files.delete(existingPath);
    }
  },
};

/** Like the library, it writes the body to `path` and resolves for any HTTP status. */
function config({path}) {
  async function fetch(method, url, headers) {
    if (deviceState.isOffline) throw new Error('The Internet connection appears to be offline.');

    const {pathname, searchParams} = new URL(url);
    const {status, body} = await deviceState.server.sendRequest({
      method,
      path: pathname.replace('/api', ''),
      query: Object.fromEntries(searchParams),
      headers,
    });
    deviceState.files.set(path, typeof body === 'string' ? body : JSON.stringify(body));
    return {info: () => ({status}), path: () => path};
  }

  return {fetch};
}

export default {config, fs};
