import {ApiError} from '@portico/domain/errors';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';

/** Fixed-window limits shared by all server processes. A limit is `{name, count, windowSeconds}`. */
export function createRateLimiter(pool, encryption) {
  const limitersByName = new Map();

  function getLimiter({name, count, windowSeconds}) {
    if (!limitersByName.has(name)) {
      const limiter = new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: name,
        points: count,
        duration: windowSeconds,
      });
      limitersByName.set(name, limiter);
    }
    return limitersByName.get(name);
  }

  // Keys are emails, addresses and person ids, which must not outlive a deletion.
  const hashKey = key => encryption.computeHmac('rate-limit', key).toString('base64url');

  /** Throws RATE_LIMITED past the limit. It uses the pool, so call it outside a transaction. */
  async function consume(limit, key, amount = 1) {
    try {
      await getLimiter(limit).consume(hashKey(key), amount);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      throw new ApiError(
        'RATE_LIMITED',
        `${limit.name} allows ${limit.count} per ${limit.windowSeconds} seconds`,
        {retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000)},
      );
    }
  }

  async function reset(limit, key) {
    await getLimiter(limit).delete(hashKey(key));
  }

  return {consume, reset};
}
