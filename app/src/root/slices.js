import { authSlice } from '../features/auth';
import { onboardingSlice } from '../features/onboarding';
import { preferencesSlice, sessionSlice } from '../shared/session';

/** Every slice of the store, each created with `persistSlice`. */
export const slices = [authSlice, onboardingSlice, preferencesSlice, sessionSlice];
