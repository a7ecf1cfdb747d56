import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildUser } from '../../../test/factories';
import { buildReviewItem, createFakeReviewServer } from '../../../test/fakeReviewServer';
import { startStore } from '../../../test/renderApp';
import { readCache } from './cacheStorage';

const ANDROID_ROW_LIMIT_BYTES = 2_000_000;
const CACHE_LIMIT_BYTES = 4_100_000;
const ITEM_COUNT = 5000;

const CORRECTION = {
  kind: 'correction',
  category: 'form',
  front: '기차을 놓쳐서 다음 기차로 표를 바꾸고 싶어요.',
  back: '기차를 놓쳐서 다음 기차로 표를 바꾸고 싶어요.',
  reason: '기차 ends in a vowel, so it takes 를. Use 을 after a consonant: 표를, but 짐을.',
};
const LONGEST_CARD = { front: '가'.repeat(1000), back: '나'.repeat(1000) };

async function syncItems(count, fields) {
  const items = Array.from({ length: count }, (_, index) => buildReviewItem(index, fields));
  createFakeReviewServer(items).pageSize = ITEM_COUNT / 2;
  const { store } = await startStore({ user: buildUser() });
  await jest.advanceTimersByTimeAsync(1000);
  return store;
}

async function measureRows() {
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const byteCounts = rows.map((row) => Buffer.byteLength(row.join('')));
  return { largest: Math.max(...byteCounts), total: byteCounts.reduce((sum, each) => sum + each) };
}

// Redux's development checks warn when an action of this size takes them long.
jest.spyOn(console, 'warn').mockImplementation(() => {});

test.each([
  ['corrections', CORRECTION],
  ['cards of the maximum length', LONGEST_CARD],
])('5,000 %s stay inside the limits of Android', async (_, fields) => {
  await syncItems(ITEM_COUNT, fields);

  const { largest, total } = await measureRows();

  expect(largest).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
  expect(total).toBeLessThan(CACHE_LIMIT_BYTES);
});

test('5,000 corrections are all stored', async () => {
  await syncItems(ITEM_COUNT, CORRECTION);

  const { items, checkpoint } = await readCache('user-1');

  expect([items.length, checkpoint.cursor]).toEqual([ITEM_COUNT, ITEM_COUNT]);
});

test('a sync of several pages writes each shard once', async () => {
  AsyncStorage.multiSet.mockClear();

  await syncItems(ITEM_COUNT, CORRECTION);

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
  await startStore({ user: buildUser() });
  await jest.advanceTimersByTimeAsync(1000);

  const { items, checkpoint } = await readCache('user-1');

  expect([items.length, checkpoint.cursor]).toEqual([2, 2]);
});

test('items that do not fit stay in memory, and the next start fetches them again', async () => {
  const store = await syncItems(1000, LONGEST_CARD);

  const { checkpoint } = await readCache('user-1');

  expect(Object.keys(store.getState().review.itemsById)).toHaveLength(1000);
  expect(checkpoint).toBeNull();
});
