import { isAnyOf } from '@reduxjs/toolkit';

import { api } from '../../shared/api';
import { entryRefused, entrySent } from '../../shared/outbox';
import { isSessionChange, selectCurrentUser, selectUserId } from '../../shared/session';
import {
  ALL_SHARD_INDEXES,
  deleteCache,
  deleteCheckpoint,
  getShardIndex,
  readCache,
  toCachedItem,
  writeCheckpoint,
  writeShards,
} from './cacheStorage';
import {
  cacheLoaded,
  cacheWriteFailed,
  changesReceived,
  selectReview,
  syncFinished,
  syncRequested,
  syncStarted,
} from './reviewSlice';

const { endpoints, internalActions } = api.injectEndpoints({
  endpoints: (build) => ({
    // An untracked mutation, so that the request cache holds no second copy of the items.
    fetchReviewChanges: build.mutation({
      query: (after) => ({ url: '/review/changes', params: { after } }),
    }),
  }),
});

const mayChangeItems = isAnyOf(
  syncRequested,
  entryRefused,
  internalActions.onFocus,
  internalActions.onOnline,
  ...[
    endpoints.deleteReviewItem,
    endpoints.saveChatItem,
    endpoints.saveFeedbackItem,
    endpoints.saveModelAnswer,
    endpoints.saveWord,
    endpoints.unsaveChatItem,
    endpoints.unsaveFeedbackItem,
    endpoints.unsaveModelAnswer,
    endpoints.updateProfile,
  ].map((endpoint) => endpoint.matchFulfilled),
);

/** `response` is an attempt, a mission session or a review item. */
function isLoopCompleted(response) {
  return response?.step === 'done' || Boolean(response?.evidence?.result?.isLoopCompleted);
}

function shouldSync(action, state) {
  if (!entrySent.match(action)) return mayChangeItems(action);
  // Completing a loop saves its confirmed items.
  return isLoopCompleted(action.payload.response) || selectReview(state).syncError !== null;
}

/** Applies changes from the server to the store. Returns the indexes of the shards that hold them. */
function applyChanges({ items = [], deletedIds = [], checkpoint }) {
  return (dispatch) => {
    dispatch(changesReceived({ items: items.map(toCachedItem), deletedIds, checkpoint }));
    return [...items.map((item) => item.id), ...deletedIds].map(getShardIndex);
  };
}

/** Writes the store's items to the shards at `shardIndexes`, then `checkpoint` if there is one. */
function writeCache(shardIndexes, checkpoint) {
  return async (dispatch, getState) => {
    if (shardIndexes.length === 0) return;
    const userId = selectUserId(getState());
    const allItems = Object.values(selectReview(getState()).itemsById);
    const isStored = await writeShards(userId, allItems, shardIndexes).catch(() => false);
    if (selectUserId(getState()) !== userId) return;

    if (!isStored) {
      dispatch(cacheWriteFailed());
      await deleteCheckpoint(userId);
    } else if (checkpoint && !selectReview(getState()).isCacheIncomplete) {
      // After a failure here, the next start repeats the sync from the previous checkpoint.
      await writeCheckpoint(userId, checkpoint).catch(() => {});
    }
  };
}

/** Applies `{items, deletedIds}` from the server to the store and to the cache. */
export function storeChanges(changes) {
  return (dispatch) => dispatch(writeCache(dispatch(applyChanges(changes))));
}

/** Fetches every page of changes. Resolves to the `ApiError` that stopped it, or to null. */
async function fetchChanges({ dispatch, getState, pause }) {
  const shardIndexes = [];
  for (;;) {
    const { uiLang } = selectCurrentUser(getState());
    const { checkpoint } = selectReview(getState());
    // Reasons come in the interface language, so a change of language fetches every item again.
    const isFullSync = checkpoint?.uiLang !== uiLang;
    const after = isFullSync ? 0 : checkpoint.cursor;
    const request = dispatch(endpoints.fetchReviewChanges.initiate(after, { track: false }));
    const { data: page, error = null } = await pause(request);
    if (!error) {
      const changes = { ...page, checkpoint: { cursor: page.cursor, uiLang } };
      const changedIndexes = dispatch(applyChanges(changes));
      shardIndexes.push(...(isFullSync ? ALL_SHARD_INDEXES : changedIndexes));
    }
    // A full page touches every shard, so writing each page would take quadratic time.
    if (error || !page.hasMore) {
      await pause(dispatch(writeCache(shardIndexes, selectReview(getState()).checkpoint)));
      return error;
    }
  }
}

export function addReviewListeners(startListening) {
  // Set when a sync is requested, including during another, whose response may predate the change.
  let isSyncDue = false;
  startListening({ predicate: shouldSync, effect: () => void (isSyncDue = true) });

  startListening({
    matcher: isSessionChange,
    async effect(_, listenerApi) {
      const { cancelActiveListeners, condition, dispatch, getState, pause } = listenerApi;
      cancelActiveListeners();
      const userId = selectUserId(getState());
      if (!userId) return deleteCache();

      dispatch(cacheLoaded(await pause(readCache(userId))));
      for (;;) {
        isSyncDue = false;
        dispatch(syncStarted());
        dispatch(syncFinished(await fetchChanges(listenerApi)));
        if (!isSyncDue) await condition(shouldSync);
      }
    },
  });
}
