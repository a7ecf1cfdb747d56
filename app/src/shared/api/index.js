export { AI_REQUEST_TIMEOUT_MS } from './baseQuery';
export { createId } from './createId';
export { useErrorMessage } from './errors';
export * from './generated/endpoints';
export { subscribeToDeviceEvents } from './subscribeToDeviceEvents';
