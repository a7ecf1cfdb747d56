import { addListener } from '@reduxjs/toolkit';

import { createId } from '../api';
import { selectUserId } from '../session';
import { signedOut } from '../store';
import {
  entryAdded,
  entryDelayed,
  entryRefused,
  entryRemoved,
  entrySent,
  selectEntries,
  selectEntry,
} from './outboxSlice';
import { deleteEntry, writeEntry } from './storage';

const STORAGE_ERROR = { kind: 'storage' };

/**
 * Writes an entry to disk, and only then queues it. An entry with the same `id` is replaced.
 * Rejects with an `ApiError` of kind `storage` when the write fails.
 */
export function addEntry({ id = createId(), type, payload, recordingId }) {
  return async (dispatch, getState) => {
    const userId = selectUserId(getState());
    const lastSequenceNumber = selectEntries(getState()).at(-1)?.sequenceNumber ?? 0;
    // The time keeps the order for an entry that is added before the stored ones have loaded.
    const sequenceNumber = Math.max(Date.now(), lastSequenceNumber + 1);
    const entry = { id, userId, type, sequenceNumber, payload, recordingId, refusal: null };
    try {
      await writeEntry(entry);
    } catch {
      throw STORAGE_ERROR;
    }
    if (selectUserId(getState()) === userId) dispatch(entryAdded(entry));
  };
}

/** Withdraws an entry. If its request is in flight, the response is ignored. */
export function removeEntry(id) {
  return async (dispatch, getState) => {
    const entry = selectEntry(getState(), id);
    if (!entry) return;
    dispatch(entryRemoved({ id }));
    await deleteEntry(entry);
  };
}

/** Returns `{response}` or `{error}` if `action` ends the wait for the entry `id`. */
function getOutcome(action, id) {
  if (signedOut.match(action)) return { error: { kind: 'unauthorized' } };
  if (entryDelayed.match(action) && action.payload.ids.includes(id)) return action.payload;
  const isSettled = [entrySent, entryRefused, entryRemoved].some(({ match }) => match(action));
  return isSettled && action.payload.id === id ? action.payload : undefined;
}

/**
 * Resolves to the response to the queued entry `id`, or to undefined if the entry is withdrawn.
 * Rejects with the `ApiError` that first refuses or delays it; the entry then stays in the outbox.
 */
export function waitForResponse(id) {
  return (dispatch) =>
    new Promise((resolve, reject) => {
      dispatch(
        addListener({
          predicate: (action) => getOutcome(action, id) !== undefined,
          effect(action, { unsubscribe }) {
            unsubscribe();
            const { error, response } = getOutcome(action, id);
            if (error) reject(error);
            else resolve(response);
          },
        }),
      );
    });
}
