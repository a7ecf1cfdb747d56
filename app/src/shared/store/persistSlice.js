import AsyncStorage from '@react-native-async-storage/async-storage';
import { createMigrate, persistReducer } from 'redux-persist';

import { signedOut } from './actions';

function shouldReset(scope, action) {
  if (scope === 'device' || !signedOut.match(action)) return false;
  return scope === 'account' || !action.payload?.isTokenInvalid;
}

/**
 * Stores the fields of `slice` that `schema` names. Stored state that fails `schema` after
 * migration is discarded, so it cannot stop start-up.
 *
 * @param {import('@reduxjs/toolkit').Slice} slice
 * @param {object} options
 * @param {number} options.version Increase it, and add a migration, when the stored shape changes.
 * @param {import('zod/v3').ZodObject} options.schema
 * @param {Record<number, (state: object) => object>} [options.migrations] Keyed by target version.
 *   A migration can be asynchronous.
 * @param {'account' | 'draft' | 'device'} [options.scope] An `account` slice is reset on sign-out.
 *   A `draft` slice outlives an invalid token, so its keys must contain the account's id, or the
 *   id of a server record that no other account can open. A `device` slice is never reset.
 */
export function persistSlice(slice, { version, schema, migrations = {}, scope = 'account' }) {
  // `createMigrate` passes each result to the next migration without awaiting it.
  const awaitingEntries = Object.entries(migrations).map(([targetVersion, migrateState]) => [
    targetVersion,
    async (state) => migrateState(await state),
  ]);
  const applyMigrations = createMigrate(Object.fromEntries(awaitingEntries));

  async function migrateAndValidate(storedState) {
    return schema.safeParse(await applyMigrations(storedState, version)).data;
  }

  function reduceState(state, action) {
    return slice.reducer(shouldReset(scope, action) ? undefined : state, action);
  }

  const config = {
    key: slice.name,
    version,
    storage: AsyncStorage,
    whitelist: Object.keys(schema.shape),
    migrate: migrateAndValidate,
    // The default gives up on a slow read after 5 s and then overwrites the stored state.
    timeout: 0,
  };
  return { reducerPath: slice.reducerPath, reducer: persistReducer(config, reduceState) };
}
