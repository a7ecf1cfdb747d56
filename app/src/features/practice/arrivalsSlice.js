import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

import { persistSlice } from '../../shared/store';

/** The attempts whose feedback has arrived and has not been shown yet. */
const slice = createSlice({
  name: 'practiceArrivals',
  initialState: { titlesByAttemptId: {} },
  reducers: {
    feedbackArrived(state, { payload: attempt }) {
      state.titlesByAttemptId[attempt.id] = attempt.situation.title;
    },
    feedbackShown(state, { payload: attemptId }) {
      delete state.titlesByAttemptId[attemptId];
    },
  },
  selectors: { selectArrivals: (state) => state.titlesByAttemptId },
});

export const { feedbackArrived, feedbackShown } = slice.actions;
export const { selectArrivals } = slice.selectors;

export const practiceArrivalsSlice = persistSlice(slice, {
  version: 1,
  schema: z.object({ titlesByAttemptId: z.record(z.string(), z.string()) }),
});
