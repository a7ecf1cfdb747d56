export { AI_REQUEST_TIMEOUT_MS, sendRequest } from './baseQuery';
export { createId } from './createId';
export { downloadFile } from './downloadFile';
export { useErrorMessage } from './errors';
export * from './generated/endpoints';
export { subscribeToDeviceEvents } from './subscribeToDeviceEvents';
