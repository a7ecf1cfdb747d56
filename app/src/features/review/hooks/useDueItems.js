import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { selectItems } from '../selectors';
import { useCurrentTime } from './useCurrentTime';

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
