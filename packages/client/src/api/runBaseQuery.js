import {selectIsServerReachable, serverReachabilityChanged} from '../network/networkSlice.js';
import {selectServerUrl, selectToken, sessionEnded} from '../session/sessionSlice.js';
import {isConnectionError} from './errors.js';
import {sendRequest} from './sendRequest.js';

async function sendIdempotentWrite(request, connection, idempotencyKeys) {
  const idempotencyKey = idempotencyKeys.acquire(request);
  const result = await sendRequest({...request, idempotencyKey}, connection);
  const isOutcomeUnknown = isConnectionError(result.error) || result.error?.status >= 500;
  if (!isOutcomeUnknown) idempotencyKeys.release(request);
  return result;
}

async function applyResponseCache(request, result, responseCache) {
  if (!result.error) {
    await responseCache.write(request, result.data);
    return result;
  }
  const data = isConnectionError(result.error) ? await responseCache.read(request) : undefined;
  return data === undefined ? result : {data};
}

/** The RTK Query base query. `request` is `{url, method, params, body, form, idempotencyKey}`. */
export async function runBaseQuery(request, {dispatch, getState, extra, signal}, options) {
  const token = selectToken(getState());
  const serverUrl = selectServerUrl(getState());
  const connection = {serverUrl, token, adapter: extra.httpAdapter, signal};
  const isWrite = (request.method ?? 'GET') !== 'GET';

  const result =
    token && isWrite && !request.idempotencyKey
      ? await sendIdempotentWrite(request, connection, extra.idempotencyKeys)
      : await sendRequest(request, connection);

  // A reply to an earlier session must not end this one or enter its response cache.
  if (signal.aborted || token !== selectToken(getState())) return result;

  const isReachable = !isConnectionError(result.error);
  if (isReachable !== selectIsServerReachable(getState())) {
    dispatch(serverReachabilityChanged(isReachable));
  }
  if (token && result.error?.status === 401) dispatch(sessionEnded({isExpired: true}));
  return options?.persist ? applyResponseCache(request, result, extra.responseCache) : result;
}
