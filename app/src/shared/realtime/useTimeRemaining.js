import { useSyncExternalStore } from 'react';

import { useRealtime } from './RealtimeProvider';

const POLL_INTERVAL_MS = 250;

function subscribeToClock(listener) {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/**
 * Returns the milliseconds until the server's `deadline` (ISO 8601), rounded up to a whole second,
 * and re-renders the caller once a second. The result is `durationMs` without a deadline and never
 * exceeds it, although the estimate of the server's clock lags by the network's latency.
 */
export function useTimeRemaining(deadline, durationMs) {
  const client = useRealtime();
  return useSyncExternalStore(subscribeToClock, () => {
    if (!deadline) return durationMs;
    const seconds = Math.ceil((Date.parse(deadline) - client.getServerTime()) / 1000);
    return Math.min(Math.max(0, seconds * 1000), durationMs);
  });
}
