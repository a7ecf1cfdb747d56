import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod/v3';

import { readValues, removeKeys } from '../../shared/store';

// A changed item rewrites only its own shard.
const SHARD_COUNT = 32;
// Android cannot read a row of more than about 2 MB.
const MAX_SHARD_BYTES = 1_000_000;
// app.config.js sizes Android's database to hold this and the outbox.
export const MAX_CACHE_BYTES = SHARD_COUNT * MAX_SHARD_BYTES;
const KEY_PREFIX = 'reviewCache/';
// Rows of another version are discarded and fetched again.
const VERSION = 1;

const itemSchema = z.object({
  id: z.string(),
  lang: z.string(),
  kind: z.string(),
  category: z.string().nullable(),
  front: z.string(),
  back: z.string(),
  reason: z.string().nullable(),
  // Milliseconds since the epoch.
  dueTime: z.number(),
  nextIntervalDays: z.object({ gotIt: z.number(), again: z.number() }),
  changeNumber: z.number(),
});
const shardSchema = z.object({ version: z.literal(VERSION), items: z.array(itemSchema) });
const checkpointSchema = z.object({
  version: z.literal(VERSION),
  cursor: z.number().int().nonnegative(),
  uiLang: z.string(),
});

export const ALL_SHARD_INDEXES = [...Array(SHARD_COUNT).keys()];

const getShardKey = (userId, index) => `${KEY_PREFIX}${userId}/${index}`;
const getCheckpointKey = (userId) => `${KEY_PREFIX}${userId}/checkpoint`;

/** The last two hexadecimal digits of a UUID are uniformly distributed. */
export const getShardIndex = (itemId) => Number.parseInt(itemId.slice(-2), 16) % SHARD_COUNT;

/** Converts the API's `ReviewItemResponse` to the fields that the app keeps. */
export function toCachedItem(response) {
  return itemSchema.parse({ ...response, dueTime: Date.parse(response.dueAt) });
}

/** The checkpoint says that the shards hold every change up to its cursor. */
export function writeCheckpoint(userId, checkpoint) {
  const text = JSON.stringify({ version: VERSION, ...checkpoint });
  return AsyncStorage.setItem(getCheckpointKey(userId), text);
}

/** Never rejects: it follows a storage failure, and Review can continue from memory. */
export function deleteCheckpoint(userId) {
  return AsyncStorage.removeItem(getCheckpointKey(userId)).catch(() => {});
}

export const deleteCache = () => removeKeys(KEY_PREFIX);

/** Resolves to the items of the intact shards. `checkpoint` is null unless all are intact. */
export async function readCache(userId) {
  const shardKeys = ALL_SHARD_INDEXES.map((index) => getShardKey(userId, index));
  const [shards, [checkpoint]] = await Promise.all([
    readValues(shardKeys, shardSchema),
    readValues([getCheckpointKey(userId)], checkpointSchema),
  ]).catch(() => [[], []]);
  const items = shards.flatMap((shard) => shard?.items ?? []);
  if (checkpoint && shards.every(Boolean)) return { items, checkpoint };
  await deleteCheckpoint(userId);
  return { items, checkpoint: null };
}

/** Returns the items that fit in one shard, preferring those that are due first. */
function limitToShardSize(items) {
  const encoder = new TextEncoder();
  let byteCount = 0;
  return items
    .sort((first, second) => first.dueTime - second.dueTime)
    .filter((item) => {
      byteCount += encoder.encode(JSON.stringify(item)).length + ','.length;
      return byteCount <= MAX_SHARD_BYTES;
    });
}

/** Rewrites the shards at `shardIndexes` from `items`. Resolves to whether all their items fit. */
export async function writeShards(userId, items, shardIndexes) {
  const itemsByShard = new Map(shardIndexes.map((index) => [index, []]));
  items.forEach((item) => itemsByShard.get(getShardIndex(item.id))?.push(item));
  let isComplete = true;
  const rows = [...itemsByShard].map(([index, shardItems]) => {
    const storedItems = limitToShardSize(shardItems);
    isComplete &&= storedItems.length === shardItems.length;
    return [getShardKey(userId, index), JSON.stringify({ version: VERSION, items: storedItems })];
  });
  if (rows.length > 0) await AsyncStorage.multiSet(rows);
  return isComplete;
}
