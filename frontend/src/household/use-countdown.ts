import { useEffect, useState } from 'react';

const SECOND_MS = 1000;

/** Counts down from `durationSeconds` to 0, starting on mount. */
export function useCountdown(
  durationSeconds: number,
): [remainingSeconds: number, restartCountdown: () => void] {
  const [startTime, setStartTime] = useState(Date.now);
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  useEffect(() => {
    // Timers pause while the user is in the mail app, so each tick reads the clock.
    const timer = setInterval(() => {
      const elapsedSeconds = Math.round((Date.now() - startTime) / SECOND_MS);
      setRemainingSeconds(Math.max(durationSeconds - elapsedSeconds, 0));
      if (elapsedSeconds >= durationSeconds) clearInterval(timer);
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, [durationSeconds, startTime]);

  function restartCountdown(): void {
    setStartTime(Date.now());
    setRemainingSeconds(durationSeconds);
  }

  return [remainingSeconds, restartCountdown];
}
