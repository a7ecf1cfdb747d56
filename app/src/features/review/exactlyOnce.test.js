import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildUser } from '../../../test/factories';
import {
  buildReviewItem,
  createFakeReviewServer,
  failWithNetworkError,
} from '../../../test/fakeReviewServer';
import { startStore, stopStore } from '../../../test/renderApp';
import { listKeys } from '../../shared/store';
import { gradeItem } from './outboxHandlers';
import { selectItems } from './selectors';

const SEED = 20_260_302;
const GRADE_COUNT = 1000;
const ITEM_COUNT = 50;

/** The Park–Miller generator. Returns numbers in (0, 1). */
function createRandom(seed) {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

const createPendingPromise = () => new Promise(() => {});

jest.setTimeout(300_000);

afterEach(() => jest.restoreAllMocks());

test('1,000 grades survive random disconnects, duplicates and restarts exactly once', async () => {
  const random = createRandom(SEED);
  jest.spyOn(Math, 'random').mockImplementation(random);
  const items = Array.from({ length: ITEM_COUNT }, (_, index) => buildReviewItem(index));
  const server = createFakeReviewServer(items);
  let { services, store } = await startStore({ user: buildUser() });
  await jest.advanceTimersByTimeAsync(100);

  const faultCounts = { lostRequest: 0, lostResponse: 0, duplicate: 0, serverError: 0, crash: 0 };
  let isOnline = true;
  let hasCrashed = false;

  function simulateCrash() {
    faultCounts.crash += 1;
    hasCrashed = true;
    stopStore();
    return createPendingPromise();
  }

  const faults = {
    lostRequest: failWithNetworkError,
    lostResponse: (respond) => respond() && failWithNetworkError(),
    duplicate: (respond) => respond() && respond(),
    serverError: () => [503, { code: 'service_unavailable' }],
  };
  server.transmit = (_request, respond) => {
    if (!isOnline) return failWithNetworkError();
    if (random() < 0.02) return respond() && simulateCrash();
    const faultName = Object.keys(faults).find(() => random() < 0.06);
    if (!faultName) return respond();
    faultCounts[faultName] += 1;
    return faults[faultName](respond);
  };
  // A crash after the server has answered and before the entry leaves the disk.
  const removeItem = AsyncStorage.removeItem.getMockImplementation();
  AsyncStorage.removeItem.mockImplementation((key) =>
    key.startsWith('outbox/') && random() < 0.02 ? simulateCrash() : removeItem(key),
  );

  async function advanceTime(durationMs) {
    await jest.advanceTimersByTimeAsync(durationMs);
    while (hasCrashed) {
      hasCrashed = false;
      ({ services, store } = await startStore({ services }));
      await jest.advanceTimersByTimeAsync(100);
    }
  }

  const expectedGrades = [];
  while (expectedGrades.length < GRADE_COUNT) {
    const item = selectItems(store.getState())[Math.floor(random() * ITEM_COUNT)];
    const grade = random() < 0.7 ? 'gotIt' : 'again';
    await store.dispatch(gradeItem(item, grade));
    expectedGrades.push({ itemId: item.id, grade });
    if (random() < 0.05) isOnline = !isOnline;
    if (random() < 0.02) simulateCrash();
    await advanceTime(random() * 3000);
  }
  isOnline = true;
  for (let minute = 0; minute < 600 && (await listKeys('outbox/')).length > 0; minute += 1) {
    await advanceTime(60_000);
  }

  expect(server.updates.map(({ itemId, grade }) => ({ itemId, grade }))).toEqual(expectedGrades);
  expect(await listKeys('outbox/')).toEqual([]);
  expect(Math.min(...Object.values(faultCounts))).toBeGreaterThan(30);
});
