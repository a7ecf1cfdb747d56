import { useSyncExternalStore } from 'react';

import { useRealtime } from './RealtimeProvider';

const POLL_INTERVAL_MS = 250;

function subscribeToClock(listener) {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/**
 * Returns the milliseconds until the server's `deadline` (ISO 8601), rounded up to a whole second,
 * or null without one. It uses the server's clock, and re-renders the caller once a second.
 */
export function useTimeRemaining(deadline) {
  const client = useRealtime();
  return useSyncExternalStore(subscribeToClock, () => {
    if (!deadline) return null;
    return Math.max(0, Math.ceil((Date.parse(deadline) - client.getServerTime()) / 1000)) * 1000;
  });
}
