import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { selectEntries, selectIsOutboxLoaded } from '../../shared/outbox';
import { selectCurrentUser } from '../../shared/session';
import { selectReview } from './reviewSlice';

// Only the server computes intervals, so a card graded again before a sync returns the next day.
const UNSYNCED_INTERVAL_DAYS = { gotIt: 1, again: 1 };

/** Each is idempotent, because a sync can deliver a change whose entry is still in the outbox. */
const ITEM_UPDATES = {
  reviewGrade: (item, { dueTime }) => ({
    ...item,
    dueTime,
    nextIntervalDays: UNSYNCED_INTERVAL_DAYS,
  }),
  reviewEdit: (item, { front, back }) => ({ ...item, front, back }),
  reviewDeletion: () => null,
};

// An equal result keeps its identity, so another feature's entry does not sort every item again.
const selectReviewEntries = createSelector(
  selectEntries,
  (entries) => entries.filter((entry) => entry.type in ITEM_UPDATES),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

function compareByDueTime(first, second) {
  return first.dueTime - second.dueTime || first.changeNumber - second.changeNumber;
}

/** The items of the target language with the unsent changes applied, earliest due first. */
export const selectItems = createSelector(
  (state) => selectReview(state).itemsById,
  selectReviewEntries,
  (state) => selectCurrentUser(state)?.targetLang,
  (itemsById, entries, targetLang) => {
    const items = new Map(Object.entries(itemsById));
    for (const { type, payload, refusal } of entries) {
      const item = items.get(payload.itemId);
      if (item && !refusal) items.set(item.id, ITEM_UPDATES[type](item, payload));
    }
    return [...items.values()].filter((item) => item?.lang === targetLang).sort(compareByDueTime);
  },
);

export const selectRefusedEntries = createSelector(selectReviewEntries, (entries) =>
  entries.filter((entry) => entry.refusal),
);

/** False until the device has items to show or knows that there are none. */
export function selectHasData(state) {
  const { isLoaded, checkpoint } = selectReview(state);
  return (
    isLoaded &&
    selectIsOutboxLoaded(state) &&
    (checkpoint !== null || selectItems(state).length > 0)
  );
}
