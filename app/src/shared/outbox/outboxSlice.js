import { createSelector, createSlice } from '@reduxjs/toolkit';

import { signedOut } from '../store';

const INITIAL_STATE = { isLoaded: false, entries: [], delayError: null };

const omitEntry = (entries, id) => entries.filter((entry) => entry.id !== id);

function mergeEntries(entries, newEntries) {
  const entriesById = new Map([...entries, ...newEntries].map((entry) => [entry.id, entry]));
  return [...entriesById.values()].sort(
    (first, second) => first.sequenceNumber - second.sequenceNumber,
  );
}

/** The signed-in account's entries, oldest first. `storage.js` has the durable copy. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: INITIAL_STATE,
  reducers: {
    entriesLoaded(state, { payload: entries }) {
      state.entries = mergeEntries(entries, state.entries);
      state.isLoaded = true;
    },
    entryAdded(state, { payload: entry }) {
      state.entries = mergeEntries(state.entries, [entry]);
    },
    entryRemoved(state, { payload: { id } }) {
      state.entries = omitEntry(state.entries, id);
    },
    entrySent(state, { payload: { id } }) {
      state.entries = omitEntry(state.entries, id);
      state.delayError = null;
    },
    entryRefused(state, { payload: { id, error } }) {
      const entry = state.entries.find((each) => each.id === id);
      if (entry) entry.refusal = error;
      state.delayError = null;
    },
    /** Sending failed with an error that a later try may not meet. */
    entryDelayed(state, { payload: { error } }) {
      state.delayError = error;
    },
  },
  extraReducers(builder) {
    builder.addCase(signedOut, () => INITIAL_STATE);
  },
  selectors: {
    selectEntries: (state) => state.entries,
    selectEntry: (state, id) => state.entries.find((entry) => entry.id === id),
    selectDelayError: (state) => state.delayError,
    selectIsOutboxLoaded: (state) => state.isLoaded,
  },
});

export const { entriesLoaded, entryAdded, entryDelayed, entryRefused, entryRemoved, entrySent } =
  outboxSlice.actions;

export const { selectDelayError, selectEntries, selectEntry, selectIsOutboxLoaded } =
  outboxSlice.selectors;

export const selectPendingEntries = createSelector(selectEntries, (entries) =>
  entries.filter((entry) => !entry.refusal),
);

export function selectIsSendingDelayed(state) {
  return selectDelayError(state) !== null && selectPendingEntries(state).length > 0;
}
