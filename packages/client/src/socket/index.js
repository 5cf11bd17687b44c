import {SOCKET_PATH} from '@portico/domain/realtime';
import {io} from 'socket.io-client';

const MAX_RECONNECTION_DELAY_MS = 15000;

/** The `connectSocket` service. It has its own entry point so that the web can load it lazily. */
export function connectSocket({serverUrl, token}) {
  const socket = io(serverUrl || undefined, {
    path: SOCKET_PATH,
    transports: ['websocket'],
    auth: {token},
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
  // socket.io does not reconnect by itself after the server closes the socket.
  socket.on('disconnect', reason => {
    if (reason === 'io server disconnect') socket.connect();
  });
  return socket;
}
