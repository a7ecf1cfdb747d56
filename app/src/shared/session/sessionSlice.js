import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { getStoredState } from 'redux-persist';
import { z } from 'zod/v3';

import { api } from '../api';
import { persistSlice, signedOut } from '../store';

const { endpoints } = api;

export const isSignInAction = isAnyOf(
  endpoints.registerAccount.matchFulfilled,
  endpoints.logIn.matchFulfilled,
  endpoints.confirmPasswordReset.matchFulfilled,
);
const isUserResponse = isAnyOf(
  endpoints.getProfile.matchFulfilled,
  endpoints.updateProfile.matchFulfilled,
);
// The responses that can follow a check's last answer.
const isPlacementResponse = isAnyOf(
  endpoints.getPlacement.matchFulfilled,
  endpoints.skipPlacementItem.matchFulfilled,
  endpoints.submitPlacementRecording.matchFulfilled,
);
const isMembershipResponse = isAnyOf(
  endpoints.getMembership.matchFulfilled,
  endpoints.verifyPurchase.matchFulfilled,
  endpoints.restorePurchases.matchFulfilled,
);

function applyPlacementResult(state, result) {
  if (result && state.user?.targetLang === result.lang) state.user.level = result.overallLevel;
}

const slice = createSlice({
  name: 'session',
  initialState: { isRestored: false, token: null, user: null },
  reducers: {
    sessionRestored(state, { payload: token }) {
      state.isRestored = true;
      state.token = token;
    },
  },
  extraReducers(builder) {
    builder
      .addCase(signedOut, (state) => {
        state.isRestored = true;
      })
      .addMatcher(isSignInAction, (state, { payload }) => {
        state.token = payload.token;
        state.user = payload.user;
      })
      .addMatcher(isUserResponse, (state, { payload: user }) => {
        if (state.user?.id === user.id) state.user = user;
      })
      .addMatcher(isMembershipResponse, (state, { payload: { userId, tier, premiumUntil } }) => {
        if (state.user?.id === userId) Object.assign(state.user, { tier, premiumUntil });
      })
      .addMatcher(endpoints.skipPlacement.matchFulfilled, (state, { payload: result }) => {
        applyPlacementResult(state, result);
      })
      .addMatcher(isPlacementResponse, (state, { payload: placement }) => {
        applyPlacementResult(state, placement.result);
      });
  },
  selectors: {
    selectCurrentUser: (state) => state.user,
    selectUserId: (state) => state.user?.id ?? null,
    selectIsSessionRestored: (state) => state.isRestored,
  },
});

export const { sessionRestored } = slice.actions;
export const { selectCurrentUser, selectIsSessionRestored, selectUserId } = slice.selectors;

/** Matches every action that starts or ends a session. */
export const isSessionChange = isAnyOf(sessionRestored, isSignInAction, signedOut);

// The token is absent from the schema because it is stored by `services.tokenStorage`.
export const sessionSlice = persistSlice(slice, {
  version: 1,
  schema: z.object({
    user: z.object({ id: z.string(), email: z.string() }).passthrough().nullable(),
  }),
});

/** For another slice's migration, which runs before the store has the user. */
export async function readStoredUserId() {
  const storedState = await getStoredState({ key: slice.name, storage: AsyncStorage });
  return storedState?.user?.id ?? null;
}
