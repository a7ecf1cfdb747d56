export { AI_REQUEST_TIMEOUT_MS, sendRequest } from './baseQuery';
export { createId } from './createId';
export { downloadFile } from './downloadFile';
export { useErrorMessage } from './errors';
export * from './generated/endpoints';
export { CURSOR_PAGING } from './paging';
export { subscribeToDeviceEvents } from './subscribeToDeviceEvents';
