import {EventEmitter} from 'node:events';

export function createSocketHub(callersByToken) {
  const connections = new Set();
  const receivedSocketEvents = [];

  /** The client's `connectSocket` service. */
  function connectSocket({token}) {
    const connection = {
      personId: callersByToken.get(token)?.actor?.id,
      emitter: new EventEmitter(),
    };
    connections.add(connection);
    return {
      on: (event, listener) => connection.emitter.on(event, listener),
      emit: (event, payload) => receivedSocketEvents.push({event, payload}),
      disconnect: () => connections.delete(connection),
    };
  }

  function emitToPerson(personId, event, payload) {
    for (const connection of connections) {
      if (connection.personId !== personId) continue;
      connection.emitter.emit(event, JSON.parse(JSON.stringify(payload)));
    }
  }

  return {connectSocket, emitToPerson, receivedSocketEvents};
}
