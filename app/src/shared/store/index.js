export { signedOut } from './actions';
export { listKeys, readValues, removeKeys } from './jsonStorage';
export { persistSlice } from './persistSlice';
