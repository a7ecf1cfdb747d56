import { authSlice } from '../features/auth';
import { chatDraftsSlice, chatSlice } from '../features/chat';
import { missionsSlice } from '../features/missions';
import { onboardingSlice } from '../features/onboarding';
import { placementDraftSlice } from '../features/placement';
import { practiceArrivalsSlice, practiceDraftsSlice } from '../features/practice';
import { reminderSlice } from '../features/reminder';
import { reviewSlice } from '../features/review';
import { lastDataSlice } from '../shared/offline';
import { outboxSlice } from '../shared/outbox';
import { preferencesSlice, sessionSlice } from '../shared/session';

/** Every slice of the store. The outbox and Review store themselves; the others use `persistSlice`. */
export const slices = [
  authSlice,
  chatDraftsSlice,
  chatSlice,
  lastDataSlice,
  missionsSlice,
  onboardingSlice,
  outboxSlice,
  placementDraftSlice,
  practiceArrivalsSlice,
  practiceDraftsSlice,
  preferencesSlice,
  reminderSlice,
  reviewSlice,
  sessionSlice,
];
