import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod/v3';

import { listKeys, readValues, removeKeys } from '../store';

// Each entry has its own key, so a write is small and a damaged entry affects no other.
const KEY_PREFIX = 'outbox/';
const VERSION = 1;

const entrySchema = z.object({
  version: z.literal(VERSION),
  // Also the idempotency id of the request.
  id: z.string(),
  userId: z.string(),
  // Selects the handler.
  type: z.string(),
  sequenceNumber: z.number(),
  payload: z.unknown(),
  // A file in the recording store that must outlive an invalid token.
  recordingId: z.string().optional(),
  // The `ApiError` with which the server refused the entry. It is not sent while this is set.
  refusal: z.object({ kind: z.string() }).passthrough().nullable(),
});

/** @typedef {Omit<z.infer<typeof entrySchema>, 'version'>} OutboxEntry */

const getPrefix = (userId) => `${KEY_PREFIX}${userId}/`;
const getKey = (entry) => getPrefix(entry.userId) + entry.id;

async function readEntries(prefix) {
  return (await readValues(await listKeys(prefix), entrySchema)).filter(Boolean);
}

export const readUserEntries = (userId) => readEntries(getPrefix(userId));

export const readAllEntries = () => readEntries(KEY_PREFIX);

export function writeEntry(entry) {
  return AsyncStorage.setItem(getKey(entry), JSON.stringify({ ...entry, version: VERSION }));
}

export const deleteEntry = (entry) => AsyncStorage.removeItem(getKey(entry));

export const deleteUserEntries = (userId) => removeKeys(getPrefix(userId));
