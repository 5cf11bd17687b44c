import {v4 as createUuid} from 'uuid';
import {sendRequest} from '../api/sendRequest.js';
import {readJson, STORAGE_KEYS, writeJson} from '../storage/index.js';
import {ME_REQUEST, setPerson} from './sessionApi.js';
import {
  selectServerUrl,
  selectToken,
  serverUrlChanged,
  sessionEnded,
  sessionRestored,
  sessionStarted,
} from './sessionSlice.js';

async function loadDeviceId(storage) {
  const storedDeviceId = await storage.getItem(STORAGE_KEYS.deviceId);
  if (storedDeviceId) return storedDeviceId;
  const deviceId = createUuid();
  await storage.setItem(STORAGE_KEYS.deviceId, deviceId);
  return deviceId;
}

export function restoreSession() {
  return async (dispatch, _getState, services) => {
    const {storage, secureStorage, responseCache, crashReporter, defaultServerUrl} = services;
    // An unreadable keystore, as after a restore onto another phone, leads to sign-in.
    const reportError = error => {
      crashReporter.recordError(error);
      return null;
    };
    const [credentials, deviceId, serverUrl, person] = await Promise.all([
      readJson(secureStorage, STORAGE_KEYS.credentials).catch(reportError),
      loadDeviceId(storage).catch(reportError),
      readJson(storage, STORAGE_KEYS.serverUrl).catch(reportError),
      responseCache.read(ME_REQUEST),
    ]);
    if (credentials?.kind === 'person' && person) dispatch(setPerson(person));
    dispatch(
      sessionRestored({
        credentials,
        deviceId: deviceId ?? createUuid(),
        serverUrl: serverUrl ?? defaultServerUrl,
      }),
    );
  };
}

export function startPersonSession({token, person}) {
  return async (dispatch, _getState, {secureStorage, responseCache}) => {
    const credentials = {kind: 'person', token};
    await responseCache.clear();
    await responseCache.write(ME_REQUEST, person);
    await writeJson(secureStorage, STORAGE_KEYS.credentials, credentials);
    dispatch(setPerson(person));
    dispatch(sessionStarted(credentials));
  };
}

/** `kiosk` is `{token}` and any details that the kiosk shows without a connection. */
export function startKioskSession(kiosk) {
  return async (dispatch, _getState, {secureStorage}) => {
    const credentials = {...kiosk, kind: 'kiosk'};
    await writeJson(secureStorage, STORAGE_KEYS.credentials, credentials);
    dispatch(sessionStarted(credentials));
  };
}

/** Ends a person's or a kiosk's session on this device only. */
export function endSession() {
  return sessionEnded({isExpired: false});
}

export function signOut() {
  return (dispatch, getState, {httpAdapter}) => {
    // Not awaited: signing out of this device must also work without a connection.
    sendRequest(
      {url: '/auth/sign-out', method: 'POST'},
      {
        serverUrl: selectServerUrl(getState()),
        token: selectToken(getState()),
        adapter: httpAdapter,
      },
    );
    dispatch(endSession());
  };
}

export function changeServerUrl(serverUrl) {
  return async (dispatch, _getState, {storage}) => {
    await writeJson(storage, STORAGE_KEYS.serverUrl, serverUrl);
    dispatch(serverUrlChanged(serverUrl));
  };
}
