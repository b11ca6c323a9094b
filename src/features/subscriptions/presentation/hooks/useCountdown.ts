import { useState } from 'react';

import { useNow } from '@/hooks/useNow';

const TICK_MS = 1000;

/** Returns the remaining seconds, and a function that starts a countdown. */
export function useCountdown(): [number, (durationSeconds: number) => void] {
  const now = useNow(TICK_MS);
  const [countdown, setCountdown] = useState({ startedAt: 0, durationSeconds: 0 });
  // `now` is up to one tick old, and so can precede `startedAt`.
  const elapsedSeconds = Math.max(0, now.getTime() - countdown.startedAt) / 1000;
  return [
    Math.max(0, countdown.durationSeconds - elapsedSeconds),
    (durationSeconds) => setCountdown({ startedAt: Date.now(), durationSeconds }),
  ];
}
