import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

import { api } from '../../shared/api';
import { persistSlice } from '../../shared/store';

const slice = createSlice({
  name: 'reminder',
  initialState: { isEnabled: false, hour: 19, minute: 0, targetMetDate: null },
  reducers: {
    reminderEnabled(state, { payload: { hour, minute } }) {
      Object.assign(state, { isEnabled: true, hour, minute });
    },
    reminderDisabled(state) {
      state.isEnabled = false;
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(api.endpoints.getHome.matchFulfilled, (state, { payload: { today } }) => {
      state.targetMetDate = today.isTargetMet ? today.date : null;
    });
  },
});

export const { reminderDisabled, reminderEnabled } = slice.actions;

export const selectReminder = (state) => state.reminder;

export const reminderSlice = persistSlice(slice, {
  version: 1,
  schema: z.object({
    isEnabled: z.boolean(),
    hour: z.number().int().min(0).max(23),
    minute: z.number().int().min(0).max(59),
    targetMetDate: z.string().date().nullable(),
  }),
});
