import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

import { api } from '../../shared/api';
import { persistSlice } from '../../shared/store';

const slice = createSlice({
  name: 'auth',
  initialState: { isAgeRefused: false },
  reducers: {},
  extraReducers(builder) {
    builder.addMatcher(api.endpoints.registerAccount.matchRejected, (state, { payload: error }) => {
      if (error?.code === 'adults_only') state.isAgeRefused = true;
    });
  },
  selectors: { selectIsAgeRefused: (state) => state.isAgeRefused },
});

export const { selectIsAgeRefused } = slice.selectors;

export const authSlice = persistSlice(slice, {
  version: 1,
  schema: z.object({ isAgeRefused: z.boolean() }),
  scope: 'device',
});
