import {useEffect, useReducer} from 'react';
import {parseInstant} from '../format/index.js';
import {useIsOffline} from '../network/index.js';

const TICK_INTERVAL_MS = 15000;

/**
 * The server's current time as a moment in the site's offset, from the `serverTime` of a query's
 * reply. It advances between replies, and does not depend on how the device's clock is set.
 */
export function useServerTime({data, fulfilledTimeStamp}) {
  const isOffline = useIsOffline();
  const [, rerender] = useReducer(tickCount => tickCount + 1, 0);

  useEffect(() => {
    const timer = setInterval(rerender, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  if (!data) return null;
  const replyTime = parseInstant(data.serverTime);
  // Offline, the reply can come from storage and be of any age.
  const receivedAt = isOffline ? replyTime.valueOf() : fulfilledTimeStamp;
  return replyTime.add(Math.max(0, Date.now() - receivedAt), 'milliseconds');
}
