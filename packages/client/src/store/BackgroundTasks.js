import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useDeviceListeners} from '../network/useDeviceListeners.js';
import {useOfflineSync} from '../offline/index.js';
import {restorePreferences} from '../preferences/index.js';
import {useRealtime} from '../realtime/index.js';
import {restoreSession, selectPersonToken, sessionApi} from '../session/index.js';

// Preferences come first: the 'loading' stage must last until the translations are loaded.
async function restoreClient(dispatch, _getState, {crashReporter}) {
  await dispatch(restorePreferences()).catch(error => crashReporter.recordError(error));
  await dispatch(restoreSession());
}

/** Renders nothing. Runs what both clients need for as long as the app is open. */
export function BackgroundTasks() {
  const dispatch = useDispatch();
  const token = useSelector(selectPersonToken);

  useEffect(() => {
    dispatch(restoreClient);
  }, [dispatch]);
  // Keeps the person in the cache, and replaces the stored copy that the app opened with.
  sessionApi.endpoints.getMe.useQuerySubscription(undefined, {
    skip: !token,
    refetchOnMountOrArgChange: true,
  });
  useDeviceListeners();
  useRealtime();
  useOfflineSync();
  return null;
}
