import {ApiError} from '@portico/domain/errors';

const KEY_PATTERN = /^[\x21-\x7e]{1,128}$/;

function findStoredRequest(database, {callerId, key}) {
  return database.queryRow(
    'SELECT route_hash, outcome FROM idempotency_keys WHERE caller_id = $1 AND key = $2',
    [callerId, key],
  );
}

/** Returns false if the key is taken. Waits for a concurrent transaction that holds it. */
async function claimKey(transaction, {callerId, key, orgId, routeHash}, createdAt) {
  const {rowCount} = await transaction.execute(
    `INSERT INTO idempotency_keys (caller_id, key, org_id, route_hash, created_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT DO NOTHING`,
    [callerId, key, orgId, routeHash, createdAt],
  );
  return rowCount === 1;
}

async function storeOutcome({encryption}, transaction, {callerId, key}, result) {
  const outcome = result instanceof ApiError ? {error: result} : {result};
  await transaction.execute(
    'UPDATE idempotency_keys SET outcome = $3 WHERE caller_id = $1 AND key = $2',
    [callerId, key, encryption.encrypt(JSON.stringify(outcome))],
  );
}

function replayOutcome({encryption}, storedRequest, {routeHash}) {
  if (!storedRequest.routeHash.equals(routeHash)) {
    throw new ApiError('IDEMPOTENCY_KEY_REUSED', 'Idempotency-Key was used for another route');
  }
  if (!storedRequest.outcome) return undefined;
  const {error, result} = JSON.parse(encryption.decrypt(storedRequest.outcome));
  if (error) throw new ApiError(error.code, error.message, error.details);
  return result;
}

function sendResult(response, result) {
  return result === undefined ? response.sendStatus(204) : response.json(result);
}

function runIdempotentTransaction(context, requestKey, work) {
  return context.transact(async transaction => {
    if (!(await claimKey(transaction, requestKey, context.clock.now()))) {
      return replayOutcome(context, await findStoredRequest(transaction, requestKey), requestKey);
    }
    const result = await work(transaction);
    await storeOutcome(context, transaction, requestKey, result);
    return result;
  });
}

/**
 * Answers a repeated Idempotency-Key with the first result. For a new key, `context.transact`
 * stores the result in the write's own transaction, so that result must be the reply's body.
 */
export async function applyIdempotencyKey(request, response, next) {
  const {context, method, path} = request;
  const key = request.get('Idempotency-Key');
  // API keys are left out: every write of the integration API is safe to repeat.
  const caller = context.actor ?? context.kiosk;
  if (key === undefined || !caller || ['GET', 'HEAD'].includes(method)) return next();
  if (!KEY_PATTERN.test(key)) {
    throw new ApiError('MALFORMED_REQUEST', 'Idempotency-Key must be 1 to 128 ASCII characters');
  }

  const routeHash = context.encryption.computeHmac('route', `${method} ${path}`);
  const requestKey = {callerId: caller.id, orgId: caller.orgId, key, routeHash};
  const storedRequest = await findStoredRequest(context.database, requestKey);
  if (storedRequest) return sendResult(response, replayOutcome(context, storedRequest, requestKey));

  request.idempotencyKey = requestKey;
  request.context = {
    ...context,
    transact: work => runIdempotentTransaction(context, requestKey, work),
  };
  next();
}

/**
 * Error middleware. The first request can commit while its retry is still uploading, and a check
 * that precedes the retry's transaction then refuses it because of that very write.
 */
export async function replayConcurrentResult(error, {context, idempotencyKey}, response, next) {
  if (!idempotencyKey || !(error instanceof ApiError)) return next(error);
  const storedRequest = await findStoredRequest(context.database, idempotencyKey);
  if (!storedRequest) return next(error);
  return sendResult(response, replayOutcome(context, storedRequest, idempotencyKey));
}
