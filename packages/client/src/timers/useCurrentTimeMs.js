import {useEffect, useState} from 'react';

const TICK_INTERVAL_MS = 1000;

export function useCurrentTimeMs() {
  const [timeMs, setTimeMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setTimeMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return timeMs;
}
