import { isSessionChange, selectUserId } from '../session';
import { signedOut } from '../store';
import { entriesLoaded } from './outboxSlice';
import { runSender } from './sender';
import { deleteUserEntries, readAllEntries, readUserEntries } from './storage';

/** An entry that cannot be read or has no valid payload stays on disk and is not sent. */
async function loadEntries(userId, handlers) {
  const entries = await readUserEntries(userId).catch(() => []);
  return entries.filter(
    ({ type, payload }) => handlers[type]?.payloadSchema.safeParse(payload).success,
  );
}

/** Keeps the recordings of drafts, and of every outbox that waits for its account's next sign-in. */
async function deleteUnusedRecordings(recordingStore, draftRecordingIds) {
  const queuedIds = (await readAllEntries()).flatMap((entry) => entry.recordingId ?? []);
  await recordingStore.deleteAll({ keptIds: [...new Set([...queuedIds, ...draftRecordingIds])] });
}

/**
 * @param {Record<string, import('./sender').OutboxHandler>} handlers Keyed by entry type.
 * @param {(state: object) => string[]} selectDraftRecordingIds
 */
export function addOutboxListeners(startListening, handlers, selectDraftRecordingIds) {
  // Outlives the session, because the state has no user when the `signedOut` effect runs.
  let lastUserId = null;

  startListening({
    matcher: isSessionChange,
    async effect(_, listenerApi) {
      listenerApi.cancelActiveListeners();
      const userId = selectUserId(listenerApi.getState());
      if (!userId) return;
      lastUserId = userId;
      listenerApi.dispatch(entriesLoaded(await listenerApi.pause(loadEntries(userId, handlers))));
      await runSender(handlers, listenerApi);
    },
  });

  startListening({
    actionCreator: signedOut,
    async effect({ payload }, { extra: services, getState }) {
      const draftRecordingIds = selectDraftRecordingIds(getState());
      if (lastUserId && !payload?.isTokenInvalid) await deleteUserEntries(lastUserId);
      await deleteUnusedRecordings(services.recordingStore, draftRecordingIds);
    },
  });
}
