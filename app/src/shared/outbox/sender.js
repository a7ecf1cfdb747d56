import { isAnyOf, isFulfilled } from '@reduxjs/toolkit';

import { api } from '../api';
import {
  entryAdded,
  entryDelayed,
  entryRefused,
  entrySent,
  selectDelayError,
  selectEntry,
  selectPendingEntries,
} from './outboxSlice';
import { deleteEntry, writeEntry } from './storage';

/**
 * @typedef {object} OutboxHandler
 * @property {import('zod/v3').ZodType} payloadSchema
 * @property {(payload: object) => string} getGroup A server error delays only its entry's group.
 * @property {(entry: object, services: object) => Function | Promise<Function>} buildRequest
 *   Returns an endpoint's `initiate` thunk, or rejects with an `ApiError`.
 * @property {(entry: object, response: object) => Function} applyResponse Returns a thunk. The
 *   entry stays on disk until that thunk resolves.
 */

const INITIAL_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 60_000;
// Request Timeout and Too Many Requests.
const TRANSIENT_STATUSES = [408, 429];

const isRefusal = (error) => error.kind === 'refused' && !TRANSIENT_STATUSES.includes(error.status);

const isRetryAction = isAnyOf(
  entryAdded,
  api.internalActions.onOnline,
  api.internalActions.onFocus,
);

function shouldRetryNow(action, state) {
  const hasReconnected = isFulfilled(action) && selectDelayError(state)?.kind === 'offline';
  return isRetryAction(action) || hasReconnected;
}

/** Doubles with each failure. The jitter spreads the retries of many devices after an outage. */
function getBackoffMs(failureCount) {
  const maxDelayMs = Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** (failureCount - 1));
  return maxDelayMs * (0.5 + Math.random() / 2);
}

/** Resolves to `{response}` or `{error}`. `pause` throws once the session has ended. */
async function requestEntry(entry, handler, { dispatch, extra: services, pause, signal }) {
  try {
    const request = await pause(Promise.resolve(handler.buildRequest(entry, services)));
    return { response: await pause(dispatch(request).unwrap()) };
  } catch (error) {
    if (signal.aborted) throw error;
    return { error };
  }
}

/** Resolves to the error that delays `entry`, if there is one. */
async function sendEntry(entry, handler, listenerApi) {
  const { dispatch, getState, pause } = listenerApi;
  const { id } = entry;
  const { response, error } = await requestEntry(entry, handler, listenerApi);
  if (!selectEntry(getState(), id)) return undefined;
  if (error && !isRefusal(error)) return error;

  // After a failed write, the entry is sent again at the next start with the same result.
  if (error) {
    await pause(writeEntry({ ...entry, refusal: error }).catch(() => {}));
    dispatch(entryRefused({ id, error }));
  } else {
    await pause(Promise.resolve(dispatch(handler.applyResponse(entry, response))));
    await pause(deleteEntry(entry).catch(() => {}));
    dispatch(entrySent({ id, response }));
  }
  return undefined;
}

/** Sends the pending entries one at a time, oldest first, until only delayed ones remain. */
async function sendPendingEntries(handlers, listenerApi) {
  const { dispatch, getState } = listenerApi;
  const getGroup = (entry) => handlers[entry.type].getGroup(entry.payload);
  const delayedGroups = new Set();
  const findNextEntry = () =>
    selectPendingEntries(getState()).find((entry) => !delayedGroups.has(getGroup(entry)));

  for (let entry = findNextEntry(); entry; entry = findNextEntry()) {
    const error = await sendEntry(entry, handlers[entry.type], listenerApi);
    if (!error) continue;
    const delayedEntries = selectPendingEntries(getState()).filter(
      (each) => error.kind === 'offline' || getGroup(each) === getGroup(entry),
    );
    delayedEntries.forEach((each) => delayedGroups.add(getGroup(each)));
    dispatch(entryDelayed({ ids: delayedEntries.map((each) => each.id), error }));
  }
}

/** Sends entries until the listener that `listenerApi` belongs to is cancelled. */
export async function runSender(handlers, listenerApi) {
  const { condition, getState } = listenerApi;
  let failureCount = 0;
  for (;;) {
    if (selectPendingEntries(getState()).length === 0) {
      failureCount = 0;
      await condition(entryAdded.match);
    }
    await sendPendingEntries(handlers, listenerApi);
    if (selectPendingEntries(getState()).length > 0) {
      failureCount += 1;
      await condition(shouldRetryNow, getBackoffMs(failureCount));
    }
  }
}
