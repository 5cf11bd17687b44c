import {selectKioskSession, sessionStarted} from '../session/index.js';
import {STORAGE_KEYS, writeJson} from '../storage/index.js';

/** Stores device settings with the kiosk's token, so that they survive a restart and end with it. */
export function updateKioskSession(changes) {
  return async (dispatch, getState, {secureStorage}) => {
    const session = selectKioskSession(getState());
    if (!session) return;
    const credentials = {...session, ...changes};
    dispatch(sessionStarted(credentials));
    await writeJson(secureStorage, STORAGE_KEYS.credentials, credentials);
  };
}
