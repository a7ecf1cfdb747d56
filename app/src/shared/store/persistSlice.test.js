import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSlice, legacy_createStore as createStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { z } from 'zod/v3';

import { persistSlice, signedOut } from '.';

const counterSlice = createSlice({
  name: 'counter',
  initialState: { count: 0, secret: null },
  reducers: { changed: (state, action) => ({ ...state, ...action.payload }) },
});

async function openStore(options) {
  const schema = z.object({ count: z.number() });
  const store = createStore(persistSlice(counterSlice, { version: 1, schema, ...options }).reducer);
  const persistor = await new Promise((resolve) => {
    const pendingPersistor = persistStore(store, null, () => resolve(pendingPersistor));
  });
  const dispatchAndFlush = (action) => {
    store.dispatch(action);
    return persistor.flush();
  };
  return { state: store.getState(), dispatchAndFlush };
}

async function storeState(state, options) {
  const { dispatchAndFlush } = await openStore(options);
  await dispatchAndFlush(counterSlice.actions.changed(state));
  return { dispatchAndFlush };
}

test('only the fields of the schema reach storage', async () => {
  await storeState({ count: 2, secret: 'token' });

  expect((await openStore()).state).toMatchObject({ count: 2, secret: null });
});

test('state that fails the schema is discarded', async () => {
  await storeState({ count: 'two' });

  expect((await openStore()).state.count).toBe(0);
});

test('unparsable storage is discarded', async () => {
  jest.spyOn(console, 'log').mockImplementation();
  await AsyncStorage.setItem('persist:counter', '{"count":');

  expect((await openStore()).state.count).toBe(0);
});

test('state of an earlier version is migrated', async () => {
  await storeState({ count: 2 });
  const migrations = { 2: (state) => ({ ...state, count: state.count * 10 }) };

  expect((await openStore({ version: 2, migrations })).state.count).toBe(20);
});

test('a migration receives the result of an asynchronous one', async () => {
  await storeState({ count: 2 });
  const migrations = {
    2: async (state) => ({ count: state.count * 10 }),
    3: (state) => ({ count: state.count + 1 }),
  };

  expect((await openStore({ version: 3, migrations })).state.count).toBe(21);
});

test.each([
  ['account', 0],
  ['device', 2],
])('sign-out leaves a slice of %s scope at %i', async (scope, expectedCount) => {
  const { dispatchAndFlush } = await storeState({ count: 2 }, { scope });

  await dispatchAndFlush(signedOut());

  expect((await openStore({ scope })).state.count).toBe(expectedCount);
});
