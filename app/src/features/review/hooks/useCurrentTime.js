import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

const CLOCK_INTERVAL_MS = 30_000;

/** Returns the time in milliseconds, kept current while the screen has focus. */
export function useCurrentTime() {
  const [now, setNow] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      const updateTime = () => setNow(Date.now());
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
