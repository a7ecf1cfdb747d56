import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from 'expo-router/testing-library';

import { buildHome, buildUser } from '../../../test/factories';
import {
  DAY_MS,
  buildReviewItem,
  createFakeReviewServer,
  listRequestedCursors,
} from '../../../test/fakeReviewServer';
import { advanceTime } from '../../../test/practiceActions';
import { flushUpdates, mockApi, renderApp, restartApp } from '../../../test/renderApp';
import { gradeCard, renderReview } from '../../../test/reviewActions';
import { pressButton } from '../../../test/userActions';
import { api } from '../../shared/api';
import { signOut } from '../../shared/session';
import { listKeys } from '../../shared/store';

/** Grades the first of two cards without a connection. */
async function gradeOffline() {
  const app = await renderReview([buildReviewItem(1), buildReviewItem(2)]);
  app.server.disconnect();
  await gradeCard('Got it');
  return app;
}

async function expireToken(server) {
  server.transmit = () => [401, { code: 'invalid_token' }];
  await advanceTime(5000);
  server.connect();
}

async function signIn(store, user) {
  mockApi.onPost('/auth/login').reply(200, { token: `token-of-${user.id}`, user });
  await act(() => store.dispatch(api.endpoints.logIn.initiate({})));
  await advanceTime(5000);
}

test('before the first sync, Review needs a connection', async () => {
  createFakeReviewServer([]).disconnect();

  await renderApp({ url: '/review', user: buildUser() });

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

test('a card graded offline stays graded after a restart', async () => {
  const { services } = await gradeOffline();

  await restartApp({ services, url: '/review' });

  expect(screen.getByText('cue 2')).toBeOnTheScreen();
  expect(screen.getByText('1 of 1')).toBeOnTheScreen();
  expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();
});

test('a card that is due again before a sync offers the next day for both grades', async () => {
  const { server } = await renderReview([buildReviewItem(1)]);
  server.disconnect();
  await gradeCard('Got it');
  jest.setSystemTime(Date.now() + 3 * DAY_MS);

  await advanceTime(30_000);
  await pressButton('Show answer');

  expect(screen.getByRole('button', { name: 'Got it, tomorrow' })).toBeOnTheScreen();
});

test('retries back off to at most one a minute', async () => {
  await gradeOffline();

  await advanceTime(600_000);

  // Ten minutes hold 14 to 25 tries when delays double from 1-2 s and stop at 30-60 s.
  expect(mockApi.history.post.length).toBeGreaterThanOrEqual(14);
  expect(mockApi.history.post.length).toBeLessThanOrEqual(25);
});

test('a reconnect sends at once', async () => {
  const { server, store } = await gradeOffline();
  server.connect();

  await act(async () => store.dispatch(api.internalActions.onOnline()));
  await flushUpdates();

  expect(server.updates).toHaveLength(1);
});

test('a refused grade shows its reason and does not block the next', async () => {
  const { server } = await gradeOffline();
  await gradeCard('Again');
  server.deleteItem(buildReviewItem(1).id);
  server.connect();

  await advanceTime(5000);

  expect(screen.getByText('Your review of “answer 1” wasn’t saved')).toBeOnTheScreen();
  expect(screen.getByText('The phrase had already been deleted.')).toBeOnTheScreen();
  expect(server.updates).toMatchObject([{ itemId: buildReviewItem(2).id, grade: 'again' }]);
});

test('a restart fetches only the changes after the stored cursor', async () => {
  const { services } = await renderReview([buildReviewItem(1), buildReviewItem(2)]);
  mockApi.resetHistory();

  await restartApp({ services, url: '/review' });

  expect(new Set(listRequestedCursors())).toEqual(new Set([2]));
});

test('a change of interface language fetches every item again', async () => {
  const { store } = await renderReview([buildReviewItem(1)]);
  mockApi.onPatch('/me').reply(200, buildUser({ uiLang: 'ko' }));
  mockApi.resetHistory();

  await act(() => store.dispatch(api.endpoints.updateProfile.initiate({ uiLang: 'ko' })));
  await flushUpdates();

  expect(listRequestedCursors()).toContain(0);
});

test('a grade rewrites one shard of the cache', async () => {
  await renderReview(Array.from({ length: 100 }, (_, index) => buildReviewItem(index)));
  AsyncStorage.multiSet.mockClear();

  await gradeCard('Got it');

  const writtenKeys = AsyncStorage.multiSet.mock.calls.flatMap(([rows]) =>
    rows.map(([key]) => key),
  );
  expect(writtenKeys.filter((key) => key.startsWith('reviewCache/'))).toHaveLength(1);
});

test('a corrupt cache is fetched again and the outbox is still sent', async () => {
  const { server, services } = await gradeOffline();
  for (const key of await listKeys('reviewCache/')) {
    if (!key.endsWith('checkpoint')) await AsyncStorage.setItem(key, '{"version":1,"items":[{');
  }
  server.connect();

  await restartApp({ services, url: '/review' });

  expect(screen.getByText('cue 2')).toBeOnTheScreen();
  expect(server.updates).toHaveLength(1);
});

test('a cache that cannot be read is fetched again', async () => {
  const { services } = await renderReview([buildReviewItem(1)]);
  const multiGet = AsyncStorage.multiGet.getMockImplementation();
  AsyncStorage.multiGet.mockImplementation((keys) =>
    keys[0].startsWith('reviewCache/') ? Promise.reject(new Error('Row too big')) : multiGet(keys),
  );

  await restartApp({ services, url: '/review' });
  AsyncStorage.multiGet.mockImplementation(multiGet);

  expect(screen.getByText('cue 1')).toBeOnTheScreen();
});

test('a corrupt outbox entry does not affect the others', async () => {
  const { server, services } = await gradeOffline();
  await AsyncStorage.setItem('outbox/user-1/damaged', '{"version":1,');
  server.connect();

  await restartApp({ services, url: '/review' });

  expect(server.updates).toHaveLength(1);
});

test('Home shows its last data after a restart without a connection', async () => {
  mockApi.onGet('/home').reply(200, buildHome());
  const { server, services } = await renderReview([buildReviewItem(1)], '/');
  mockApi.onGet('/home').networkError();
  server.disconnect();

  await restartApp({ services });

  expect(screen.getByText('0/3')).toBeOnTheScreen();
  expect(screen.getByText('1 phrase to review')).toBeOnTheScreen();
});

test('signing out with unsent work says what will be lost', async () => {
  const { services } = await gradeOffline();
  await restartApp({ services, url: '/settings' });

  await pressButton('Sign out');

  expect(screen.getByText(/^1 change hasn’t been sent yet/)).toBeOnTheScreen();
});

test.each([
  ['succeeds', 204],
  ['finds the token invalid', 401],
])('a sign-out whose request %s deletes the outbox and the cache', async (_, status) => {
  const { store } = await gradeOffline();
  mockApi.onPost('/auth/logout').reply(status, '');

  await act(() => store.dispatch(signOut()));
  await flushUpdates();

  expect([...(await listKeys('outbox/')), ...(await listKeys('reviewCache/'))]).toEqual([]);
});

test('an expired token keeps the outbox for the same account', async () => {
  const { server, services } = await gradeOffline();
  await expireToken(server);
  const { store } = await restartApp({ services });
  expect(screen).toHavePathname('/welcome');

  await signIn(store, buildUser());

  expect(server.updates).toHaveLength(1);
});

test('another account neither sends nor deletes that outbox', async () => {
  const { server, store } = await gradeOffline();
  await expireToken(server);

  await signIn(store, buildUser({ id: 'user-2' }));
  const visibleEntries = store.getState().outbox.entries;
  await act(() => store.dispatch(signOut()));
  await flushUpdates();

  expect([visibleEntries, server.updates]).toEqual([[], []]);
  expect(await listKeys('outbox/user-1/')).toHaveLength(1);
});
