import path from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { clearAllListeners } from '@reduxjs/toolkit';
import MockAdapter from 'axios-mock-adapter';
import { act, renderRouter, screen } from 'expo-router/testing-library';

import { AppProviders } from '../src/root/AppProviders';
import { createAppStore } from '../src/root/createAppStore';
import { httpClient } from '../src/shared/api/baseQuery';
import { createFakeCallDevice } from './fakeCallDevice';
import { DeviceTimePicker } from '../src/shared/services/DeviceTimePicker';
import { createFakeReminderScheduler } from './fakeReminderScheduler';

export const ROUTES_DIRECTORY = path.join(__dirname, '../src/app');
export const TOKEN = 'stored-token';

/** Answers the app's requests. A request without a handler gets 404. */
export const mockApi = new MockAdapter(httpClient);

const SLOW_REPLY_MS = 5000;

/** Returns a `mockApi` handler that answers after `SLOW_REPLY_MS`. */
export const createSlowReply = (status, body) => () =>
  new Promise((resolve) => setTimeout(() => resolve([status, body]), SLOW_REPLY_MS));

let runningStore = null;

/** Ends the outbox and sync loops of the last store, as the end of the process would. */
export function stopStore() {
  runningStore?.dispatch(clearAllListeners());
}

afterEach(() => {
  stopStore();
  mockApi.reset();
});

function createTestServices(initialToken) {
  let storedToken = initialToken;
  return {
    apiUrl: 'http://api.test',
    callDevice: createFakeCallDevice(),
    downloads: {
      downloadFile: jest.fn(async ({ fileName }) => ({ uri: `file:///cache/${fileName}` })),
      shareArchive: jest.fn(async () => {}),
      deleteAll: jest.fn(async () => {}),
    },
    openSystemSettings: jest.fn(),
    reminderScheduler: createFakeReminderScheduler(),
    TimePicker: DeviceTimePicker,
    tokenStorage: {
      readToken: async () => storedToken,
      writeToken: async (token) => (storedToken = token),
      deleteToken: async () => (storedToken = null),
    },
    recordingStore: {
      add: jest.fn(),
      getUri: jest.fn(),
      getUploadPart: jest.fn(),
      delete: jest.fn(),
      deleteAll: jest.fn(),
    },
  };
}

/** Runs the promises and timers that are due now: storage, requests and navigation. */
export function flushUpdates() {
  return act(() => jest.advanceTimersByTimeAsync(50));
}

export function waitForSlowReply() {
  return act(() => jest.advanceTimersByTimeAsync(SLOW_REPLY_MS));
}

/** Creates the real store under fake timers. With `user`, the device holds that user's session. */
export async function startStore({ user, services: serviceOverrides }) {
  stopStore();
  jest.useFakeTimers();
  if (user) {
    const storedSession = { user: JSON.stringify(user), _persist: '{"version":1}' };
    await AsyncStorage.setItem('persist:session', JSON.stringify(storedSession));
  }
  const services = { ...createTestServices(user ? TOKEN : null), ...serviceOverrides };
  runningStore = createAppStore(services);
  return { services, store: runningStore };
}

/** Renders the real routes at `url`. The other options are those of `startStore`. */
export async function renderApp({ url = '/', ...storeOptions } = {}) {
  const { services, store } = await startStore(storeOptions);
  renderRouter(ROUTES_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppProviders services={services} store={store}>
        {children}
      </AppProviders>
    ),
  });
  await flushUpdates();
  await flushUpdates();
  return { services, store };
}

/** Starts the app again on what it has stored. */
export async function restartApp({ services, url }) {
  await flushUpdates();
  screen.unmount();
  return renderApp({ services, url });
}
