import {SOCKET_PATH} from '@portico/domain/realtime';
import {io} from 'socket.io-client';
import {onTestFinished} from 'vitest';

export function waitForEvent(socket, eventName) {
  return new Promise(resolve => socket.once(eventName, resolve));
}

/** Connects a socket that closes when the test ends. Rejects if the server refuses the token. */
export function connectTestSocket(server, token) {
  const socket = io(server.url, {
    path: SOCKET_PATH,
    transports: ['websocket'],
    auth: {token},
    forceNew: true,
    reconnection: false,
  });
  onTestFinished(() => socket.close());
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}
