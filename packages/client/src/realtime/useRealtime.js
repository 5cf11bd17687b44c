import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useServices} from '../services/index.js';
import {selectPersonToken, selectServerUrl, usePerson} from '../session/index.js';
import {listenToSocket} from './listenToSocket.js';

/** Holds a socket open while a person is signed in. */
export function useRealtime() {
  const dispatch = useDispatch();
  const {connectSocket, crashReporter} = useServices();
  const token = useSelector(selectPersonToken);
  const serverUrl = useSelector(selectServerUrl);
  const person = usePerson();
  // The server assigns rooms on connection, so a new organisation or role needs a new socket.
  const membershipKey = person && `${person.orgId}:${person.roles}`;

  useEffect(() => {
    if (!token || !membershipKey) return undefined;
    let isCancelled = false;
    let closeSocket;

    async function openSocket() {
      const socket = await connectSocket({serverUrl, token});
      closeSocket = dispatch(listenToSocket(socket));
      if (isCancelled) closeSocket();
    }

    openSocket().catch(error => crashReporter.recordError(error));
    return () => {
      isCancelled = true;
      closeSocket?.();
    };
  }, [token, serverUrl, membershipKey, connectSocket, crashReporter, dispatch]);
}
