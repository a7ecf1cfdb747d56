export { lastDataSlice, useLastData } from './lastData';
export { RefreshError } from './RefreshError';
export { useTabData } from './useTabData';
