import { createSlice } from '@reduxjs/toolkit';

import { signedOut } from '../../shared/store';

const INITIAL_STATE = {
  isLoaded: false,
  itemsById: {},
  // `{cursor, uiLang}` of the last page that was received, or null before the first.
  checkpoint: null,
  // True once a write has failed or left items out. The stored checkpoint then stays absent.
  isCacheIncomplete: false,
  isSyncing: false,
  syncError: null,
};

/** The server's items in both languages. Unsent changes are in the outbox; see `selectors.js`. */
export const reviewSlice = createSlice({
  name: 'review',
  initialState: INITIAL_STATE,
  reducers: {
    cacheLoaded(state, { payload: { items, checkpoint } }) {
      state.isLoaded = true;
      state.itemsById = Object.fromEntries(items.map((item) => [item.id, item]));
      state.checkpoint = checkpoint;
    },
    cacheWriteFailed(state) {
      state.isCacheIncomplete = true;
    },
    changesReceived(state, { payload: { items, deletedIds, checkpoint } }) {
      for (const item of items) {
        // A slow response can hold an older version than one that has already arrived.
        const isStale = state.itemsById[item.id]?.changeNumber > item.changeNumber;
        if (!isStale) state.itemsById[item.id] = item;
      }
      for (const id of deletedIds) delete state.itemsById[id];
      state.checkpoint = checkpoint ?? state.checkpoint;
    },
    syncRequested() {},
    syncStarted(state) {
      state.isSyncing = true;
    },
    syncFinished(state, { payload: error }) {
      state.isSyncing = false;
      state.syncError = error;
    },
  },
  extraReducers(builder) {
    builder.addCase(signedOut, () => INITIAL_STATE);
  },
});

export const {
  cacheLoaded,
  cacheWriteFailed,
  changesReceived,
  syncFinished,
  syncRequested,
  syncStarted,
} = reviewSlice.actions;

export const selectReview = reviewSlice.selectSlice;
