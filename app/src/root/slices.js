import { authSlice } from '../features/auth';
import { onboardingSlice } from '../features/onboarding';
import { placementDraftSlice } from '../features/placement';
import { practiceDraftsSlice } from '../features/practice';
import { lastDataSlice } from '../shared/offline';
import { preferencesSlice, sessionSlice } from '../shared/session';

/** Every slice of the store, each created with `persistSlice`. */
export const slices = [
  authSlice,
  lastDataSlice,
  onboardingSlice,
  placementDraftSlice,
  practiceDraftsSlice,
  preferencesSlice,
  sessionSlice,
];
