import { api } from '../api';
import { signedOut } from '../store';
import { isSignInAction, selectCurrentUser, sessionRestored } from './sessionSlice';

/** Resumes the stored session without a request, so the app starts offline. */
export const restoreSession = () => async (dispatch, getState, services) => {
  const token = await services.tokenStorage.readToken().catch(() => null);
  // The iOS keychain outlives a reinstall, so a token alone is not a session.
  const hasSession = token && selectCurrentUser(getState());
  dispatch(hasSession ? sessionRestored(token) : signedOut({ isTokenInvalid: true }));
};

/** Revokes the token when the server is reachable, and clears the device in any case. */
export const signOut = () => async (dispatch) => {
  await dispatch(api.endpoints.logOut.initiate());
  dispatch(signedOut());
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
      return services.tokenStorage.deleteToken();
    },
  });
}
