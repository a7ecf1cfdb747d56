import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';

import { selectItems } from '../selectors';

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

/** Returns the target language's `items`, the `dueItems` among them and the time `now`. */
export function useDueItems() {
  const items = useSelector(selectItems);
  const now = useCurrentTime();
  const dueItems = useMemo(() => items.filter((item) => item.dueTime <= now), [items, now]);
  return { items, dueItems, now };
}

/** Returns the number of due items. It needs no connection. */
export function useDueReviewCount() {
  return useDueItems().dueItems.length;
}
