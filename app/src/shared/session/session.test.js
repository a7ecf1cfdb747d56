import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildHome, buildUser } from '../../../test/factories';
import {
  createSlowReply,
  flushUpdates,
  mockApi,
  renderApp,
  restartApp,
  TOKEN,
} from '../../../test/renderApp';
import { api } from '../api';
import { signedOut } from '../store';
import { signOut } from '.';

async function readStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

test('requests carry the stored token, which AsyncStorage never holds', async () => {
  await renderApp({ user: buildUser() });

  expect(mockApi.history.get[0].headers.Authorization).toBe(`Bearer ${TOKEN}`);
  expect(await readStorage()).not.toContain(TOKEN);
});

test('a 401 signs the user out', async () => {
  mockApi.onAny().reply(401, { code: 'invalid_token' });

  const { services } = await renderApp({ user: buildUser() });

  expect(screen).toHavePathname('/welcome');
  expect(await services.tokenStorage.readToken()).toBeNull();
});

test('a late 401 for an earlier token keeps the current session', async () => {
  let sendLateResponse;
  mockApi.onGet('/home').replyOnce(() => new Promise((resolve) => (sendLateResponse = resolve)));
  mockApi.onPost('/auth/login').reply(200, { token: 'new-token', user: buildUser() });
  const { services, store } = await renderApp({ user: buildUser() });
  await act(() => store.dispatch(api.endpoints.logIn.initiate({})));

  sendLateResponse([401, { code: 'invalid_token' }]);
  await flushUpdates();

  expect(await services.tokenStorage.readToken()).toBe('new-token');
});

test('a timeout shows "Needs connection" and keeps the token', async () => {
  mockApi.onAny().timeout();

  const { services } = await renderApp({ user: buildUser() });

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  expect(await services.tokenStorage.readToken()).toBe(TOKEN);
});

test('sign-out clears the device without waiting for the revocation', async () => {
  mockApi.onPost('/auth/logout').reply(createSlowReply(204, ''));
  const { services, store } = await renderApp({ user: buildUser() });

  act(() => {
    store.dispatch(signOut());
  });
  await flushUpdates();

  expect(await services.tokenStorage.readToken()).toBeNull();
  expect(mockApi.history.post[0].headers.Authorization).toBe(`Bearer ${TOKEN}`);
});

test('sign-out without a connection still clears the device', async () => {
  mockApi.onGet('/home').reply(200, buildHome());
  mockApi.onPost('/auth/logout').networkError();
  const { services, store } = await renderApp({ user: buildUser() });

  await act(() => store.dispatch(signOut()));
  await flushUpdates();

  expect(await services.tokenStorage.readToken()).toBeNull();
  expect(services.recordingStore.deleteAll).toHaveBeenCalled();
  expect(await readStorage()).not.toContain('mina@example.com');
  expect(api.endpoints.getHome.select()(store.getState()).isUninitialized).toBe(true);
});

test('a token that outlived a reinstall is discarded', async () => {
  const { services } = await renderApp({ user: buildUser() });
  await AsyncStorage.clear();

  await restartApp({ services });

  expect(screen).toHavePathname('/welcome');
  expect(await services.tokenStorage.readToken()).toBeNull();
});

test('a changed time zone is sent to the server once', async () => {
  const user = buildUser({ timeZone: 'Pacific/Auckland' });
  mockApi.onGet('/me').reply(200, user);
  mockApi.onPatch('/me').reply(({ data }) => [200, { ...user, ...JSON.parse(data) }]);

  await renderApp({ user });

  expect(mockApi.history.patch.map(({ data }) => JSON.parse(data))).toEqual([
    { uiLang: 'en', timeZone: 'Asia/Seoul' },
  ]);
});

test('the interface language outlives sign-out and a restart', async () => {
  const { services, store } = await renderApp({ url: '/settings', user: buildUser() });
  fireEvent.press(screen.getByRole('button', { name: /^App language/ }));
  fireEvent.press(screen.getByRole('radio', { name: '한국어' }));

  await act(async () => store.dispatch(signedOut()));
  await restartApp({ services });

  expect(screen.getByLabelText('시작하기')).toBeOnTheScreen();
});
