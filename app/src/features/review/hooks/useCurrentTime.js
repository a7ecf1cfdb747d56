import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

const CLOCK_INTERVAL_MS = 30_000;
// A smaller change is ignored, so that the focus right after mounting renders no row again.
const MIN_CHANGE_MS = 1000;

/** Returns the time in milliseconds, kept current while the screen has focus. */
export function useCurrentTime() {
  const [now, setNow] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      function updateTime() {
        const time = Date.now();
        setNow((previous) => (Math.abs(time - previous) < MIN_CHANGE_MS ? previous : time));
      }
      updateTime();
      const intervalId = setInterval(updateTime, CLOCK_INTERVAL_MS);
      const subscription = AppState.addEventListener('change', updateTime);
      return () => {
        clearInterval(intervalId);
        subscription.remove();
      };
    }, []),
  );
  return now;
}
