import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { PERSIST, persistStore, REHYDRATE } from 'redux-persist';

import { addReviewListeners } from '../features/review';
import { api } from '../shared/api';
import { addOutboxListeners } from '../shared/outbox';
import { addSessionListeners, restoreSession } from '../shared/session';
import { outboxHandlers } from './outboxHandlers';
import { selectDraftRecordingIds } from './selectDraftRecordingIds';
import { slices } from './slices';

// The development checks would traverse thousands of items on every action.
const LARGE_STATE_PATHS = ['outbox.entries', 'review.itemsById'];

/** Thunks, listeners and the API's base query receive `services` as their extra argument. */
export function createAppStore(services) {
  const listeners = createListenerMiddleware({ extra: services });
  addSessionListeners(listeners.startListening);
  addOutboxListeners(listeners.startListening, outboxHandlers, selectDraftRecordingIds);
  addReviewListeners(listeners.startListening);

  const store = configureStore({
    reducer: combineSlices(api, ...slices),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: { ignoredPaths: LARGE_STATE_PATHS },
        serializableCheck: {
          ignoredActions: [PERSIST, REHYDRATE],
          ignoredPaths: LARGE_STATE_PATHS,
        },
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
  persistStore(store, null, () => store.dispatch(restoreSession()));
  return store;
}
