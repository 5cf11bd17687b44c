import {useEffect, useState} from 'react';

const MS_PER_SECOND = 1000;

/** Counts against the clock, since timers pause while the person is in their mail app. */
export function useCountdown(durationSeconds) {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => {
      const elapsedSeconds = Math.round((Date.now() - startedAt) / MS_PER_SECOND);
      setRemainingSeconds(Math.max(0, durationSeconds - elapsedSeconds));
    }, MS_PER_SECOND);
    return () => clearInterval(timer);
  }, [isRunning, startedAt, durationSeconds]);

  function restart() {
    setStartedAt(Date.now());
    setRemainingSeconds(durationSeconds);
  }

  return {remainingSeconds, restart};
}
