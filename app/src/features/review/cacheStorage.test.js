import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildUser } from '../../../test/factories';
import {
  buildReviewItem,
  createFakeReviewServer,
  listRequestedCursors,
} from '../../../test/fakeReviewServer';
import { mockApi, startStore } from '../../../test/renderApp';
import { readCache } from './cacheStorage';

const ANDROID_ROW_LIMIT_BYTES = 2_000_000;

const CORRECTION = {
  kind: 'correction',
  category: 'form',
  front: '기차을 놓쳐서 다음 기차로 표를 바꾸고 싶어요.',
  back: '기차를 놓쳐서 다음 기차로 표를 바꾸고 싶어요.',
  reason: '기차 ends in a vowel, so it takes 를. Use 을 after a consonant: 표를, but 짐을.',
};
const LONGEST_CARD = { front: '가'.repeat(1000), back: '나'.repeat(1000) };

const buildItems = (count, fields) =>
  Array.from({ length: count }, (_, index) => buildReviewItem(index, fields));

/** 2.5 MB of items whose ids all select shard 0. The last is due first. */
const buildOverflowingItems = () =>
  Array.from({ length: 400 }, (_, index) =>
    buildReviewItem(index * 256, { ...LONGEST_CARD, dueAt: new Date(-index).toISOString() }),
  );

async function startAndSync() {
  const { store } = await startStore({ user: buildUser() });
  await jest.advanceTimersByTimeAsync(1000);
  return store;
}

async function syncItems(items) {
  const server = createFakeReviewServer(items);
  server.pageSize = items.length / 2;
  return { server, store: await startAndSync() };
}

// Redux's development checks warn when an action of this size takes them long.
jest.spyOn(console, 'warn').mockImplementation(() => {});

test('a start with 20,000 corrections fetches only the changes since the last', async () => {
  const { server } = await syncItems(buildItems(20_000, CORRECTION));
  server.putItem(buildReviewItem(1, { front: 'edited' }));
  server.deleteItem(buildReviewItem(2).id);
  mockApi.resetHistory();

  const { itemsById } = (await startAndSync()).getState().review;

  expect(listRequestedCursors()).toEqual([20_000]);
  expect(Object.keys(itemsById)).toHaveLength(19_999);
  expect(itemsById[buildReviewItem(1).id].front).toBe('edited');
});

test('a sync of several pages writes each shard once', async () => {
  AsyncStorage.multiSet.mockClear();

  await syncItems(buildItems(100));

  const keys = AsyncStorage.multiSet.mock.calls.flatMap(([rows]) => rows.map(([key]) => key));
  expect(keys.filter((key) => key === 'reviewCache/user-1/0')).toHaveLength(1);
});

test('a sync that loses its connection stores the pages that arrived', async () => {
  const server = createFakeReviewServer([1, 2, 3].map((index) => buildReviewItem(index)));
  server.pageSize = 2;
  server.transmit = (_request, respond) => {
    server.disconnect();
    return respond();
  };
  await startAndSync();

  const { items, checkpoint } = await readCache('user-1');

  expect([items.length, checkpoint.cursor]).toEqual([2, 2]);
});

test('a full shard keeps the items that are due first', async () => {
  const items = buildOverflowingItems();
  await syncItems(items);

  const storedIds = (await readCache('user-1')).items.map(({ id }) => id);

  expect(storedIds).toContain(items.at(-1).id);
  expect(storedIds).not.toContain(items[0].id);
});

test('a full shard stays inside the row limit of Android', async () => {
  await syncItems(buildOverflowingItems());

  const row = await AsyncStorage.getItem('reviewCache/user-1/0');

  expect(Buffer.byteLength(row)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
});

test('items that do not fit stay in memory, and the next start fetches them again', async () => {
  const { store } = await syncItems(buildOverflowingItems());

  const { checkpoint } = await readCache('user-1');

  expect(Object.keys(store.getState().review.itemsById)).toHaveLength(400);
  expect(checkpoint).toBeNull();
});
