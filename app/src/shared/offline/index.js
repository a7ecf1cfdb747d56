export { lastDataSlice } from './lastData';
export { RefreshError } from './RefreshError';
export { useRefresh } from './useRefresh';
export { useTabData } from './useTabData';
