import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

import { LANGUAGES } from '../../shared/i18n';
import { persistSlice } from '../../shared/store';
import { DAILY_TARGET, GOALS, STEP_FIELDS } from './profileOptions';

const slice = createSlice({
  name: 'onboarding',
  initialState: {
    stepIndex: 0,
    answers: { targetLang: null, goal: null, dailyTarget: DAILY_TARGET.initial },
  },
  reducers: {
    answerChanged(state, { payload: { field, value } }) {
      state.answers[field] = value;
    },
    onboardingReopened(state, { payload: { targetLang, goal, dailyTarget } }) {
      state.stepIndex = 0;
      state.answers = { targetLang, goal, dailyTarget };
    },
    stepOpened(state, { payload: stepIndex }) {
      state.stepIndex = stepIndex;
    },
  },
});

export const { answerChanged, onboardingReopened, stepOpened } = slice.actions;
export const selectOnboarding = slice.selectSlice;

export const onboardingSlice = persistSlice(slice, {
  version: 1,
  schema: z.object({
    stepIndex: z.number().int().min(0).lt(STEP_FIELDS.length),
    answers: z.object({
      targetLang: z.enum(LANGUAGES).nullable(),
      goal: z.enum(GOALS).nullable(),
      dailyTarget: z.number().int().min(DAILY_TARGET.min).max(DAILY_TARGET.max),
    }),
  }),
});
