import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { PERSIST, persistStore, REHYDRATE } from 'redux-persist';

import { api } from '../shared/api';
import { addSessionListeners, restoreSession } from '../shared/session';
import { slices } from './slices';

/** Thunks, listeners and the API's base query receive `services` as their extra argument. */
export function createAppStore(services) {
  const listeners = createListenerMiddleware({ extra: services });
  addSessionListeners(listeners.startListening);

  const store = configureStore({
    reducer: combineSlices(api, ...slices),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        serializableCheck: { ignoredActions: [PERSIST, REHYDRATE] },
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
  persistStore(store, null, () => store.dispatch(restoreSession()));
  return store;
}
