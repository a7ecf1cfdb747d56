import { createAction } from '@reduxjs/toolkit';

/** Removes the token and all data of the account from the device. */
export const signedOut = createAction('session/signedOut');
