export { addEntry, removeEntry, waitForResponse } from './actions';
export { addOutboxListeners } from './listeners';
export {
  entryRefused,
  entrySent,
  outboxSlice,
  selectEntries,
  selectIsOutboxLoaded,
  selectIsSendingDelayed,
  selectPendingEntries,
} from './outboxSlice';
