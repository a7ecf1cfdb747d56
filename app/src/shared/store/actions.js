import { createAction } from '@reduxjs/toolkit';

/**
 * Removes the token and all data of the account from the device. With `{isTokenInvalid: true}`,
 * the account's outbox and drafts stay on disk until it signs in again.
 */
export const signedOut = createAction('session/signedOut');
