import {useEffect, useEffectEvent} from 'react';

/** Calls onTimeout once `trigger` has kept one truthy value for delayMs. */
export function useTimeout(trigger, delayMs, onTimeout) {
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    if (!trigger) return undefined;
    const timer = setTimeout(handleTimeout, delayMs);
    return () => clearTimeout(timer);
  }, [trigger, delayMs]);
}
