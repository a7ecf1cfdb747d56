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

/** Keeps the recordings of every account whose outbox waits for its next sign-in. */
async function deleteUnqueuedRecordings(recordingStore) {
  const keptIds = (await readAllEntries()).flatMap((entry) => entry.recordingId ?? []);
  await recordingStore.deleteAll({ keptIds });
}

/** @param {Record<string, import('./sender').OutboxHandler>} handlers Keyed by entry type. */
export function addOutboxListeners(startListening, handlers) {
  // Outlives the session, because a sign-out request can itself be answered with 401.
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
    async effect({ payload }, { extra: services }) {
      if (lastUserId && !payload?.isTokenInvalid) await deleteUserEntries(lastUserId);
      await deleteUnqueuedRecordings(services.recordingStore);
    },
  });
}
