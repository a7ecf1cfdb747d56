import { api, sendRequest } from '../api';
import { signedOut } from '../store';
import { isSignInAction, selectCurrentUser, sessionRestored } from './sessionSlice';

/** Resumes the stored session without a request, so the app starts offline. */
export const restoreSession = () => async (dispatch, getState, services) => {
  const token = await services.tokenStorage.readToken().catch(() => null);
  // The iOS keychain outlives a reinstall, so a token alone is not a session.
  const hasSession = token && selectCurrentUser(getState());
  dispatch(hasSession ? sessionRestored(token) : signedOut({ isTokenInvalid: true }));
};

/**
 * Clears the device at once, and revokes the token if the server is reachable. The request bypasses
 * the API cache, whose reset would abort it.
 */
export const signOut = () => async (dispatch, getState, extra) => {
  const request = { url: '/auth/logout', method: 'POST' };
  const revocation = sendRequest(request, { dispatch, getState, extra });
  dispatch(signedOut());
  await revocation;
};

/**
 * Deletes the account and clears the device. Resolves to `{error}` if the server did not confirm.
 * It bypasses the API cache: the closing socket ends the session first, which aborts a mutation.
 */
export const deleteAccount = () => async (dispatch, getState, extra) => {
  const request = { url: '/me', method: 'DELETE' };
  const { error } = await sendRequest(request, { dispatch, getState, extra });
  // 401 is also the answer to a retry after a lost response.
  if (!error || error.kind === 'unauthorized') dispatch(signedOut());
  return { error };
};

export function addSessionListeners(startListening) {
  startListening({
    matcher: isSignInAction,
    effect: ({ payload }, { extra: services }) => services.tokenStorage.writeToken(payload.token),
  });
  startListening({
    actionCreator: signedOut,
    effect: (_, { dispatch, extra: services }) => {
      dispatch(api.util.resetApiState());
      return Promise.all([services.tokenStorage.deleteToken(), services.downloads.deleteAll()]);
    },
  });
}
