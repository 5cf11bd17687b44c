import {selectIsServerReachable, serverReachabilityChanged} from '../network/networkSlice.js';
import {selectServerUrl, selectToken, sessionEnded} from '../session/sessionSlice.js';
import {isConnectionError} from './errors.js';
import {sendRequest} from './sendRequest.js';

const FALLBACK_TIMEOUT_MS = 4000;

async function sendIdempotentWrite(request, connection, idempotencyKeys) {
  const idempotencyKey = idempotencyKeys.acquire(request);
  const result = await sendRequest({...request, idempotencyKey}, connection);
  const isOutcomeUnknown = isConnectionError(result.error) || result.error?.status >= 500;
  if (!isOutcomeUnknown) idempotencyKeys.release(request);
  return result;
}

/** On a weak signal, a screen with nothing to show waits only briefly before its stored reply. */
async function shortenTimeout(request, responseCache) {
  const hasStoredReply = (await responseCache.read(request)) !== undefined;
  return hasStoredReply ? {...request, timeoutMs: FALLBACK_TIMEOUT_MS} : request;
}

async function applyResponseCache(request, result, responseCache) {
  if (!result.error) {
    await responseCache.write(request, result.data);
    return result;
  }
  const data = isConnectionError(result.error) ? await responseCache.read(request) : undefined;
  return data === undefined ? result : {data};
}

async function sendBaseRequest(request, {getState, extra, signal, queryCacheKey}, options) {
  const token = selectToken(getState());
  const serverUrl = selectServerUrl(getState());
  const connection = {serverUrl, token, adapter: extra.httpAdapter, signal};

  const isWrite = (request.method ?? 'GET') !== 'GET';
  if (token && isWrite && !request.idempotencyKey) {
    return sendIdempotentWrite(request, connection, extra.idempotencyKeys);
  }
  const isFirstLoad = getState().api.queries[queryCacheKey]?.data === undefined;
  if (options?.persist && isFirstLoad) {
    return sendRequest(await shortenTimeout(request, extra.responseCache), connection);
  }
  return sendRequest(request, connection);
}

/**
 * The RTK Query base query. `request` is `{url, method, params, body, form, idempotencyKey,
 * timeoutMs}`. With `options.persist`, the cached reply is used while the server is unreachable.
 */
export async function runBaseQuery(request, queryApi, options) {
  const {dispatch, getState, extra, signal} = queryApi;
  const token = selectToken(getState());
  const result = await sendBaseRequest(request, queryApi, options);

  // A reply to an earlier session must not end this one or enter its response cache.
  if (signal.aborted || token !== selectToken(getState())) return result;

  const isReachable = !isConnectionError(result.error);
  if (isReachable !== selectIsServerReachable(getState())) {
    dispatch(serverReachabilityChanged(isReachable));
  }
  if (token && result.error?.status === 401) dispatch(sessionEnded({isExpired: true}));
  return options?.persist ? applyResponseCache(request, result, extra.responseCache) : result;
}
