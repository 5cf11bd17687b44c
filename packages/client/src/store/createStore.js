import {configureStore, createListenerMiddleware, isPlain} from '@reduxjs/toolkit';
import {createIdempotencyKeys} from '../api/createIdempotencyKeys.js';
import {createResponseCache} from '../api/createResponseCache.js';
import {api} from '../api/index.js';
import {networkSlice} from '../network/networkSlice.js';
import {offlineReducer} from '../offline/index.js';
import {preferencesSlice} from '../preferences/preferencesSlice.js';
import {addSessionListeners} from '../session/addSessionListeners.js';
import {sessionSlice} from '../session/sessionSlice.js';

// Both checks run in development only. Their duration warning says nothing about a release build.
const STATE_CHECKS = {
  immutableCheck: {warnAfter: Infinity},
  serializableCheck: {
    warnAfter: Infinity,
    isSerializable: value => isPlain(value) || value instanceof Blob,
  },
};

export function createStore(services) {
  const extra = {
    ...services,
    idempotencyKeys: createIdempotencyKeys(),
    responseCache: createResponseCache(services),
  };
  const listeners = createListenerMiddleware({
    extra,
    onError: error => services.crashReporter.recordError(error),
  });
  addSessionListeners(listeners);

  return configureStore({
    reducer: {
      [api.reducerPath]: api.reducer,
      network: networkSlice.reducer,
      offline: offlineReducer,
      preferences: preferencesSlice.reducer,
      session: sessionSlice.reducer,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({...STATE_CHECKS, thunk: {extraArgument: extra}})
        .prepend(listeners.middleware)
        .concat(api.middleware),
    // The default waits for an animation frame, which a hidden tab never gets.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({autoBatch: {type: 'tick'}}),
  });
}
