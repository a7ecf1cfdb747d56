export { createId } from './createId';
export { useErrorMessage } from './errors';
export * from './generated/endpoints';
export { subscribeToDeviceEvents } from './subscribeToDeviceEvents';
