export { lastDataSlice, useLastData } from './lastData';
