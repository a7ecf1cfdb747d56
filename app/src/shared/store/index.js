export { signedOut } from './actions';
export { persistSlice } from './persistSlice';
